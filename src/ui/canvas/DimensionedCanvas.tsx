import { Canvas } from '@shopify/react-native-skia';
import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { useStableCallback } from '../components/useStableCallback';
import { useStableValue } from '../components/useStableValue';
import { useTheme } from '../theme';
import type { Dimension, DimensionGeometries } from './dimensions/dimension';
import { DimensionLabel } from './dimensions/DimensionLabel';
import { DimensionLine, type LineStyle } from './dimensions/DimensionLine';
import {
  layoutDimension,
  type DimensionLayout,
  type DimensionLayouts,
} from './dimensions/layoutDimension';

interface DimensionedCanvasProps {
  readonly dimensions: readonly Dimension[];
  readonly geometries: DerivedValue<DimensionGeometries>;
  /** True when `children` show a photo, which the lines must stand out from. */
  readonly isOverPhoto?: boolean;
  /** Skia layers below the dimensions. React context does not reach them. */
  readonly children?: ReactNode;
}

interface LineCanvasProps extends Pick<DimensionedCanvasProps, 'children'> {
  readonly lineStyles: readonly LineStyle[];
  readonly layouts: DerivedValue<DimensionLayouts>;
  readonly isOverPhoto: boolean;
}

const LineCanvas = memo(function LineCanvas({
  lineStyles,
  layouts,
  isOverPhoto,
  children,
}: LineCanvasProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Canvas style={styles.canvas}>
      {children}
      {lineStyles.map((lineStyle) => (
        <DimensionLine
          key={lineStyle.id}
          {...lineStyle}
          layouts={layouts}
          colors={colors}
          isOverPhoto={isOverPhoto}
        />
      ))}
    </Canvas>
  );
});

/** A transparent Skia canvas that fills its parent, with dimension lines and their labels on top. */
export function DimensionedCanvas({
  dimensions,
  geometries,
  isOverPhoto = false,
  children,
}: DimensionedCanvasProps): ReactNode {
  const [labelWidths, setLabelWidths] = useState<Readonly<Record<string, number | undefined>>>({});
  // A label's text changes throughout a drag, which must not rebuild the Skia tree.
  const lineStyles = useStableValue(dimensions.map(({ id, variant }) => ({ id, variant })));
  const entries = useMemo(
    () => lineStyles.map((lineStyle) => ({ ...lineStyle, width: labelWidths[lineStyle.id] })),
    [lineStyles, labelWidths],
  );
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
  const setLabelWidth = useCallback(
    (id: string, width: number) =>
      setLabelWidths((widths) => (widths[id] === width ? widths : { ...widths, [id]: width })),
    [],
  );
  const pressLabel = useStableCallback((id: string) =>
    dimensions.find((dimension) => dimension.id === id)?.onPress?.(),
  );

  return (
    <View style={[styles.container, { direction: 'ltr' }]}>
      <LineCanvas lineStyles={lineStyles} layouts={layouts} isOverPhoto={isOverPhoto}>
        {children}
      </LineCanvas>
      {dimensions.map(({ id, label, variant, accessibilityLabel, onPress }) => (
        <DimensionLabel
          key={id}
          id={id}
          label={label}
          variant={variant}
          accessibilityLabel={accessibilityLabel}
          layouts={layouts}
          onPress={onPress && pressLabel}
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
