import { Children, createContext, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing, useLayout } from '../theme';
import { useStableCallback } from './useStableCallback';

/** Scrolls the enclosing cell into view. Null outside a `ScrollingFieldRow`. */
export const FieldRevealContext = createContext<(() => void) | null>(null);

/** One row of fields across the whole panel, which keeps the selected field in view. */
export function ScrollingFieldRow({ children }: { readonly children: ReactNode }): ReactNode {
  const { width, panelPadding } = useLayout();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const viewportWidth = useRef(width);

  // The shortest scroll keeps a tapped field under the finger for the second tap.
  function revealCell(cell: LayoutRectangle): void {
    const minOffset = cell.x + cell.width + panelPadding - viewportWidth.current;
    const maxOffset = cell.x - panelPadding;
    const x = Math.min(maxOffset, Math.max(minOffset, scrollOffset.current));
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        viewportWidth.current = nativeEvent.layout.width;
      }}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.x;
      }}
      style={{ marginHorizontal: -panelPadding }}
      contentContainerStyle={[styles.row, { paddingHorizontal: panelPadding }]}
    >
      {Children.map(children, (field) => (
        <FieldCell onReveal={revealCell}>{field}</FieldCell>
      ))}
    </ScrollView>
  );
}

interface FieldCellProps {
  readonly onReveal: (cell: LayoutRectangle) => void;
  readonly children: ReactNode;
}

function FieldCell({ onReveal, children }: FieldCellProps): ReactNode {
  const layout = useRef<LayoutRectangle>(null);
  const isRevealPending = useRef(false);
  const revealField = useStableCallback(() => {
    isRevealPending.current = layout.current === null;
    if (layout.current) {
      onReveal(layout.current);
    }
  });

  return (
    <View
      onLayout={({ nativeEvent }) => {
        layout.current = nativeEvent.layout;
        if (isRevealPending.current) {
          revealField();
        }
      }}
      style={styles.cell}
    >
      <FieldRevealContext value={revealField}>{children}</FieldRevealContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: spacing.xs },
  cell: { flexGrow: 1, minWidth: 88 },
});
