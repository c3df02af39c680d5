import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';

import { computeBounds } from '../../core/geometry/bounds';
import type { Contour } from '../../core/geometry/contour';
import { findExtremes } from '../../core/geometry/extremes';
import type { Point } from '../../core/geometry/point';
import type { DrawingUnit } from '../../core/units';
import { useFormat } from '../../i18n/useFormat';
import { useTheme } from '../theme';
import { ContourLayer } from './ContourLayer';
import { DimensionedCanvas } from './DimensionedCanvas';
import { createOverallDimensions, useProjectedDimensions } from './dimensions/drawingDimensions';
import { RingLayer } from './RingLayer';
import { useViewport } from './useViewport';
import type { ScreenRect } from './viewTransform';

/** The top and side margins hold the dimension lines. */
const MARGINS = { top: 56, side: 56, bottom: 18 };

interface DimensionedDrawingProps {
  readonly contours: readonly Contour[];
  readonly faultPoints: readonly Point[];
  readonly unit: DrawingUnit;
  /** Must give the view a size. */
  readonly style: StyleProp<ViewStyle>;
}

/** A static drawing of `contours`, fitted to the view, with its overall width and height. */
export function DimensionedDrawing({
  contours,
  faultPoints,
  unit,
  style,
}: DimensionedDrawingProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatLength } = useFormat();
  const [frame, setFrame] = useState<ScreenRect | null>(null);
  const bounds = useMemo(() => computeBounds(contours), [contours]);
  const extremes = useMemo(() => findExtremes(contours), [contours]);
  const viewport = useViewport({ bounds, frame, yAxis: 'up' });
  const dimensions = extremes
    ? createOverallDimensions(extremes, (lengthMm) => formatLength(lengthMm, unit))
    : [];
  const geometries = useProjectedDimensions(viewport, dimensions);
  const width = formatLength(bounds.width, unit);
  const height = formatLength(bounds.height, unit);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setFrame({
      x: MARGINS.side,
      y: MARGINS.top,
      width: layout.width - 2 * MARGINS.side,
      height: layout.height - MARGINS.top - MARGINS.bottom,
    });

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t`Drawing, ${width} wide and ${height} high`}
      onLayout={handleLayout}
      style={style}
    >
      {frame && (
        <DimensionedCanvas dimensions={dimensions} geometries={geometries}>
          <ContourLayer
            viewport={viewport}
            contours={contours}
            color={colors.accent}
            widthPt={1.5}
            fillColor={colors.accentSubtle}
          />
          <RingLayer viewport={viewport} points={faultPoints} color={colors.danger} />
        </DimensionedCanvas>
      )}
    </View>
  );
}
