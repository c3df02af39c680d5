import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../i18n/useFormat';
import { spacing, typography } from '../theme';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface ProgressStatusProps {
  readonly title: string;
  readonly detail?: string;
  /** 0–1, or null when the remaining work is unknown. */
  readonly progress: number | null;
  readonly onCancel?: () => void;
}

/** The busy state of a panel. */
export function ProgressStatus({
  title,
  detail,
  progress,
  onCancel,
}: ProgressStatusProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  useAnnouncement(title);

  return (
    <View style={styles.status}>
      <View style={styles.row}>
        <View style={styles.stretch}>
          <Text variant="headline">{title}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </View>
        {onCancel && <Button variant="secondary" isCompact label={t`Cancel`} onPress={onCancel} />}
      </View>
      <View style={styles.row}>
        <View style={styles.stretch}>
          <ProgressBar accessibilityLabel={title} progress={progress} />
        </View>
        {progress !== null && <Text variant="bodyStrong">{format.formatPercent(progress)}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.lg, paddingStart: spacing.xxs, paddingVertical: spacing.xs },
  row: {
    minHeight: typography.body.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  stretch: { flex: 1 },
});
