import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useLayout } from '../theme';

/** Lays out paired buttons side by side, and stacks them with large text. */
export function ButtonRow({ children }: { readonly children: ReactNode }): ReactNode {
  const { isLargeText } = useLayout();
  return <View style={isLargeText ? styles.stack : styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stack: { gap: spacing.sm },
});
