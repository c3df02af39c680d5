import { Children, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing, useLayout } from '../theme';
import { Grid } from './Grid';

const COLUMN_COUNT = { default: 3, largeText: 2 };

/** Lays out fields in equal columns, or in one scrolling row when a small phone cannot fit them. */
export function NumericFieldRow({ children }: { readonly children: ReactNode }): ReactNode {
  const { isSmallPhone, isLargeText, panelPadding } = useLayout();
  const fields = Children.toArray(children);

  if (isSmallPhone && fields.length > 2) {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -panelPadding }}
        contentContainerStyle={[styles.scrollingRow, { paddingHorizontal: panelPadding }]}
      >
        {Children.map(fields, (field) => (
          <View style={styles.scrollingCell}>{field}</View>
        ))}
      </ScrollView>
    );
  }

  const columnCount = Math.min(fields.length, COLUMN_COUNT[isLargeText ? 'largeText' : 'default']);
  return <Grid columnCount={columnCount}>{fields}</Grid>;
}

const styles = StyleSheet.create({
  scrollingRow: { flexGrow: 1, gap: spacing.xs },
  scrollingCell: { flexGrow: 1, minWidth: 88 },
});
