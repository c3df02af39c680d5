import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LARGE_TEXT_FONT_SCALE, radius, spacing, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  readonly label: string;
  readonly tone: 'accent' | 'success' | 'warning' | 'danger';
  readonly icon?: IconComponent;
  readonly size?: 'small' | 'large';
}

export function Badge({ label, tone, icon, size = 'small' }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const isLarge = size === 'large';

  return (
    <View
      testID="badge"
      style={[styles.badge, isLarge && styles.large, { backgroundColor: colors[`${tone}Subtle`] }]}
    >
      {icon && <Icon icon={icon} color={tone} size={isLarge ? 16 : 14} strokeWidth={2} />}
      <Text
        variant={isLarge ? 'dimension' : 'label'}
        weight={600}
        color={tone}
        maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.badge,
  },
  large: { minHeight: 28, gap: spacing.xs, paddingEnd: 10 },
  label: { flexShrink: 1 },
});
