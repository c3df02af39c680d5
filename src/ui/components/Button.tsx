import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '../../core/rendering/colors';
import { radius, spacing, TOUCH_TARGET_SIZE, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BUTTON_HEIGHT = 52;

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

const VARIANT_COLORS: Readonly<Record<ButtonVariant, { fill?: ColorToken; content: ColorToken }>> =
  {
    primary: { fill: 'accent', content: 'onAccent' },
    secondary: { fill: 'surfaceMuted', content: 'text' },
    text: { content: 'accent' },
    destructive: { fill: 'danger', content: 'surface' },
  };

interface ButtonProps {
  /** Visible text, which is also the accessibility label. */
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly icon?: IconComponent;
  readonly isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isLoading?: boolean;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  const contentColor = isDisabled ? 'borderStrong' : content;

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      feedback={fill === undefined ? 'fade' : 'shade'}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill !== undefined && { backgroundColor: colors[isDisabled ? 'surfaceMuted' : fill] },
        style,
      ]}
    >
      {isLoading ? (
        <Spinner color={contentColor} />
      ) : (
        icon && <Icon icon={icon} color={contentColor} />
      )}
      <Text
        variant={isCompact ? 'buttonCompact' : 'button'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  compact: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.xxs,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
