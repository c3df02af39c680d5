import { Canvas } from '@shopify/react-native-skia';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { useTheme } from '../theme';
import type { Dimension, DimensionGeometries } from './dimensions/dimension';
import { DimensionLabel } from './dimensions/DimensionLabel';
import { DimensionLine } from './dimensions/DimensionLine';
import {
  layoutDimension,
  type DimensionLayout,
  type DimensionLayouts,
} from './dimensions/layoutDimension';

interface DimensionedCanvasProps {
  readonly dimensions: readonly Dimension[];
  readonly geometries: DerivedValue<DimensionGeometries>;
  /** Skia layers below the dimensions. React context does not reach them. */
  readonly children?: ReactNode;
}

/** A transparent Skia canvas that fills its parent, with dimension lines and their labels on top. */
export function DimensionedCanvas({
  dimensions,
  geometries,
  children,
}: DimensionedCanvasProps): ReactNode {
  const { colors } = useTheme();
  const [labelWidths, setLabelWidths] = useState<Readonly<Record<string, number | undefined>>>({});
  const entries = dimensions.map(({ id, variant }) => ({ id, variant, width: labelWidths[id] }));
  const layouts = useDerivedValue<DimensionLayouts>(() => {
    const layoutsById: Record<string, DimensionLayout> = {};
    for (const { id, variant, width } of entries) {
      const geometry = geometries.get()[id];
      if (geometry && width !== undefined) {
        layoutsById[id] = layoutDimension(geometry, width, variant);
      }
    }
    return layoutsById;
  });
  const setLabelWidth = (id: string, width: number): void =>
    setLabelWidths((widths) => (widths[id] === width ? widths : { ...widths, [id]: width }));

  return (
    <View style={[styles.container, { direction: 'ltr' }]}>
      <Canvas style={styles.canvas}>
        {children}
        {dimensions.map((dimension) => (
          <DimensionLine
            key={dimension.id}
            dimension={dimension}
            layouts={layouts}
            colors={colors}
          />
        ))}
      </Canvas>
      {dimensions.map((dimension) => (
        <DimensionLabel
          key={dimension.id}
          dimension={dimension}
          layouts={layouts}
          onWidthChange={setLabelWidth}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  canvas: { flex: 1, pointerEvents: 'none' },
});
