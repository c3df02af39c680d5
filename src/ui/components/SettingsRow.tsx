import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useLayout } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SettingsRowProps {
  readonly title: string;
  readonly detail?: string;
  readonly icon?: IconComponent;
  readonly value?: string;
  /** A switch, segmented control or button at the row's end. */
  readonly control?: ReactNode;
  /** Makes the row a link with a chevron. */
  readonly onPress?: () => void;
  /** Omits the chevron, for an `onPress` that acts at once instead of opening something. */
  readonly isAction?: boolean;
  /** Shows a spinner instead of the chevron, and ignores presses. */
  readonly isLoading?: boolean;
}

export function SettingsRow({
  title,
  detail,
  icon,
  value,
  control,
  onPress,
  isAction = false,
  isLoading = false,
}: SettingsRowProps): ReactNode {
  const { isLargeText } = useLayout();
  const content = (
    <>
      {icon && <Icon icon={icon} color="textSecondary" />}
      <View style={[styles.summary, !isLargeText && styles.wrappingSummary]}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </View>
        {value !== undefined && <Text color="textSecondary">{value}</Text>}
      </View>
      {control}
    </>
  );

  if (onPress === undefined) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={detail}
      aria-valuetext={value}
      aria-busy={isLoading}
      disabled={isLoading}
      feedback="row"
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {isLoading && <Spinner color="textSecondary" />}
      {!isLoading && !isAction && <Icon icon={ChevronRight} color="textSecondary" isDirectional />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    paddingVertical: spacing.xxs,
  },
  summary: { flex: 1, paddingVertical: spacing.xxs },
  // A value that does not fit beside the title moves below it.
  wrappingSummary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
});
