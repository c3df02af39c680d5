import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/components/Text';
import { spacing, TOUCH_TARGET_SIZE } from '../../../ui/theme';

interface PanelHeadingProps {
  readonly title: string;
  readonly detail: string;
  /** Controls at the end of the row. */
  readonly children?: ReactNode;
}

export function PanelHeading({ title, detail, children }: PanelHeadingProps): ReactNode {
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <Text variant="bodyStrong" weight={600}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.xxs,
  },
  texts: { flex: 1, gap: 1 },
});
