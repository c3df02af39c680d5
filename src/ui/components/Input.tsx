import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, useTextStyle, useTheme, type TextVariant } from '../theme';
import { fieldStyles } from './fieldStyles';

interface InputProps extends TextInputProps {
  readonly accessibilityLabel: string;
  readonly variant: TextVariant;
  readonly ref?: Ref<TextInput>;
}

/** A themed, borderless text input, for use inside a field's box. */
export function Input({ variant, style, ...inputProps }: InputProps): ReactNode {
  const { colors, scheme } = useTheme();
  // iOS draws a single-line input off centre when it has a line height.
  const textStyle = { ...useTextStyle(variant), lineHeight: undefined };

  return (
    <TextInput
      autoCorrect={false}
      cursorColor={colors.accent}
      // In landscape, Android would otherwise replace the screen with its own editor.
      disableFullscreenUI
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      // iOS tints the caret with this colour; Android draws the highlight without adding transparency.
      selectionColor={Platform.select({ ios: colors.accent, default: `${colors.accent}55` })}
      selectionHandleColor={colors.accent}
      style={[fieldStyles.input, textStyle, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}
