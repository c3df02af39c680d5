import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/components/Text';
import { spacing } from '../../ui/theme';

interface PanelTitleProps {
  readonly title: string;
  readonly detail: string;
}

/** The verdict or question that a tab is about. */
export function PanelTitle({ title, detail }: PanelTitleProps): ReactNode {
  return (
    <View accessible style={styles.block}>
      <Text variant="headline">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 2, paddingHorizontal: spacing.xxs },
});
