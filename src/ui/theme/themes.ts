import type { ViewStyle } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '../../core/rendering/colors';

export interface Theme {
  readonly scheme: ColorScheme;
  readonly colors: Colors;
  readonly elevation: Readonly<Record<'control' | 'panel' | 'menu', ViewStyle>>;
}

export const THEMES: Readonly<Record<ColorScheme, Theme>> = {
  light: {
    scheme: 'light',
    colors: COLORS.light,
    elevation: {
      control: { boxShadow: `0 0 0 1px ${COLORS.light.border}, 0 1px 3px #16181D14` },
      panel: { boxShadow: `0 0 0 1px ${COLORS.light.border}, 0 -4px 24px #16181D14` },
      menu: { boxShadow: '0 12px 40px #16181D38' },
    },
  },
  dark: {
    scheme: 'dark',
    colors: COLORS.dark,
    elevation: {
      control: { boxShadow: `0 0 0 1px ${COLORS.dark.border}` },
      panel: { boxShadow: `0 0 0 1px ${COLORS.dark.border}` },
      menu: { boxShadow: `0 0 0 1px ${COLORS.dark.border}, 0 12px 40px #00000099` },
    },
  },
};
