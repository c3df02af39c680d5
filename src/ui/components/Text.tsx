import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '../../core/rendering/colors';
import {
  MAX_FONT_SCALE,
  useTextStyle,
  useTheme,
  type FontWeight,
  type TextVariant,
} from '../theme';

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

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
