import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

interface GridProps {
  readonly columnCount: number;
  /** Widens the children of an incomplete last row. */
  readonly fillsLastRow?: boolean;
  readonly children: ReactNode;
}

/** Lays out a few children in columns of equal width. */
export function Grid({ columnCount, fillsLastRow = false, children }: GridProps): ReactNode {
  const cells = Children.toArray(children);
  const rowCount = cells.length === 0 ? 0 : Math.ceil(cells.length / columnCount);
  const countColumns = (rowIndex: number): number =>
    fillsLastRow ? Math.min(columnCount, cells.length - rowIndex * columnCount) : columnCount;

  return (
    <View style={styles.grid}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: countColumns(rowIndex) }, (_column, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
});
