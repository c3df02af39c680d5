import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../theme';

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { readonly children: ReactNode }): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.group, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && [styles.divided, { borderColor: colors.border }]}>{row}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { overflow: 'hidden', borderWidth: 1, borderRadius: radius.card },
  divided: { borderTopWidth: 1 },
});
