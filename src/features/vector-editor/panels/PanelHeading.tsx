import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/components/Text';
import { spacing, TOUCH_TARGET_SIZE, useLayout } from '../../../ui/theme';

interface PanelHeadingProps {
  readonly title: string;
  readonly detail: string;
  /** Controls at the end of the row. */
  readonly children?: ReactNode;
}

export function PanelHeading({ title, detail, children }: PanelHeadingProps): ReactNode {
  const { isLargeText } = useLayout();
  const detailText = (
    <Text variant="caption" color="textSecondary">
      {detail}
    </Text>
  );

  // Beside the controls, large text would leave the detail one word a line.
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <View accessible style={styles.texts}>
          <Text variant="bodyStrong" weight={600}>
            {title}
          </Text>
          {!isLargeText && detailText}
        </View>
        {children}
      </View>
      {isLargeText && detailText}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingStart: spacing.xxs },
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1, gap: 1 },
});
