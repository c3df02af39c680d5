import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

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
  /** For text in any script, such as a project's name. It is truncated at its own end. */
  readonly hasOwnDirection?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align = 'start',
  hasOwnDirection = false,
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
        hasOwnDirection && styles.ownDirection,
        style,
      ]}
      {...nativeProps}
    />
  );
}

const styles = StyleSheet.create({
  // The box stays on the layout's leading edge, whichever way its text runs.
  ownDirection: { writingDirection: 'auto', alignSelf: 'flex-start', maxWidth: '100%' },
});
