import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../../core/rendering/colors';
import { spacing } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  readonly icon?: IconComponent;
  readonly iconColor?: ColorToken;
  readonly title: string;
  readonly titleVariant?: 'title' | 'headline';
  readonly message?: string;
  readonly action?: ReactNode;
}

export function EmptyState({
  icon,
  iconColor = 'textSecondary',
  title,
  titleVariant = 'title',
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} color={iconColor} size={36} strokeWidth={1.5} />
        </View>
      )}
      <Text role="heading" variant={titleVariant} align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action ? <View style={message !== undefined && styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
  },
  icon: { paddingBottom: spacing.md },
  action: { minWidth: 180, paddingTop: spacing.lg },
});
