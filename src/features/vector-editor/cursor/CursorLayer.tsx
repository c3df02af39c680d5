import { Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { Point } from '../../../core/geometry/point';
import type { Colors } from '../../../core/rendering/colors';
import { formatCircle, formatCross } from '../../../ui/canvas/pathData';
import type { Viewport } from '../../../ui/canvas/useViewport';
import { mapToScreen } from '../../../ui/canvas/viewTransform';
import { BRUSH_RADIUS_PT } from '../canvas/useRegionTool';

const CROSS_SIZE_PT = 36;

interface CursorLayerProps {
  readonly viewport: Viewport;
  readonly colors: Colors;
  readonly point: Point;
}

/** A crosshair. Its ring has the size of the brush, so it shows what Add or Erase will change. */
export function CursorLayer({
  viewport: { transform },
  colors,
  point,
}: CursorLayerProps): ReactNode {
  const crosshair = useDerivedValue(() => {
    const center = mapToScreen(transform.get(), point);
    return formatCircle(center, BRUSH_RADIUS_PT) + formatCross(center, CROSS_SIZE_PT);
  });

  return (
    <>
      <Path path={crosshair} style="stroke" strokeWidth={4} color={colors.canvas} />
      <Path path={crosshair} style="stroke" strokeWidth={1.5} color={colors.text} />
    </>
  );
}
