import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { VectorPath } from '../../../core/vector/vectorDocument';
import { useLayoutDirection } from '../../../i18n/useLayoutDirection';
import { spacing, useLayout } from '../../../ui/theme';
import type { OutlineEditorModel } from '../useOutlineEditor';
import { ContourTile, TILE_SIZE } from './ContourTile';

const CELL_WIDTH = TILE_SIZE + spacing.xs;

/** Every contour as a tile. The list is virtualised, because a noisy trace has thousands. */
export function ContourList({ editor }: { readonly editor: OutlineEditorModel }): ReactNode {
  const { t } = useLingui();
  const { panelPadding } = useLayout();
  const isRightToLeft = useLayoutDirection() === 'rtl';
  const { paths, drawing, cut, selection, setSelection } = editor;
  const listRef = useRef<FlatList<VectorPath>>(null);
  const [isMeasured, setIsMeasured] = useState(false);
  const selectedIndex = paths.findIndex(({ id }) => id === selection?.pathId);
  const drawingExtent = Math.max(drawing.bounds?.width ?? 0, drawing.bounds?.height ?? 0);

  useEffect(() => {
    if (isMeasured && selectedIndex >= 0) {
      listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
    }
  }, [isMeasured, selectedIndex]);

  function getTileLabel({ id, enabled }: VectorPath, number: number): string {
    if (!enabled) {
      return t`Contour ${number}, switched off`;
    }
    return cut.collapsedPathIds.has(id)
      ? t`Contour ${number}, too small for this kerf`
      : t`Contour ${number}`;
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      // FlatList computes offsets by I18nManager's direction, which is always left to right here.
      inverted={isRightToLeft}
      onLayout={() => setIsMeasured(true)}
      data={paths}
      showsHorizontalScrollIndicator={false}
      windowSize={3}
      getItemLayout={(_, index) => ({
        length: CELL_WIDTH,
        offset: panelPadding + CELL_WIDTH * index,
        index,
      })}
      style={{ marginHorizontal: -panelPadding, direction: 'ltr' }}
      contentContainerStyle={{ paddingHorizontal: panelPadding }}
      renderItem={({ item, index }) => (
        <View style={[styles.cell, isRightToLeft && styles.invertedCell]}>
          <ContourTile
            path={item}
            accessibilityLabel={getTileLabel(item, index + 1)}
            drawingExtent={drawingExtent}
            isSelected={index === selectedIndex}
            isCollapsed={item.enabled && cut.collapsedPathIds.has(item.id)}
            onPress={() => setSelection({ pathId: item.id, nodeIndex: null })}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cell: { width: CELL_WIDTH, alignItems: 'flex-start' },
  invertedCell: { alignItems: 'flex-end' },
});
