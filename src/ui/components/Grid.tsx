import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

interface GridProps {
  readonly columnCount: number;
  readonly children: ReactNode;
}

/** Lays out a few children in columns of equal width. */
export function Grid({ columnCount, children }: GridProps): ReactNode {
  const cells = Children.toArray(children);
  const rowCount = cells.length === 0 ? 0 : Math.ceil(cells.length / columnCount);

  return (
    <View style={styles.grid}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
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
