import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, TOUCH_TARGET_SIZE, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly icon: IconComponent;
  readonly accessibilityLabel: string;
  readonly onPress: () => void;
  readonly variant?: 'floating' | 'muted' | 'plain';
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  readonly isDirectional?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'floating',
  isSelected,
  isDisabled = false,
  isDirectional,
}: IconButtonProps): ReactNode {
  const { colors, elevation } = useTheme();
  const enabledColor = isSelected ? 'accent' : 'text';

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'floating' && [elevation.control, { backgroundColor: colors.surface }],
        variant === 'muted' && { backgroundColor: colors.surfaceMuted },
        isSelected && { backgroundColor: colors.accentSubtle },
      ]}
    >
      <Icon
        icon={icon}
        color={isDisabled ? 'borderStrong' : enabledColor}
        isDirectional={isDirectional}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
