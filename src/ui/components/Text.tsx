import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '../../core/rendering/colors';
import {
  MAX_FONT_SCALE,
  useTextStyle,
  useTheme,
  type FontWeight,
  type TextVariant,
} from '../theme';

/** The largest font scale of the text below it. A bar whose items share one row lowers it. */
export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE);

interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorToken;
  readonly weight?: FontWeight;
  readonly align?: 'start' | 'center';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align = 'start',
  style,
  ...nativeProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const textStyle = useTextStyle(variant, weight);
  const maxFontScale = use(MaxFontScaleContext);

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        textStyle,
        { color: colors[color] },
        align === 'center' && { textAlign: 'center' },
        style,
      ]}
      {...nativeProps}
    />
  );
}
