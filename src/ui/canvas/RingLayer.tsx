import { Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { Point } from '../../core/geometry/point';
import { EMPTY_PATH_DATA, formatCircle } from './pathData';
import type { Viewport } from './useViewport';
import { mapToScreen } from './viewTransform';

export const RING_RADIUS_PT = 9;
/** Bounds the work of one frame. */
const MAX_RING_COUNT = 200;

interface RingLayerProps {
  readonly viewport: Viewport;
  readonly points: readonly Point[];
  readonly color: string;
}

/** Skia layer that marks points with a dot in a ring. */
export function RingLayer({ viewport: { transform }, points, color }: RingLayerProps): ReactNode {
  const markedPoints = points.slice(0, MAX_RING_COUNT);
  const rings = useDerivedValue(() => {
    let pathData = EMPTY_PATH_DATA;
    for (const point of markedPoints) {
      const center = mapToScreen(transform.get(), point);
      pathData += formatCircle(center, RING_RADIUS_PT) + formatCircle(center, 1);
    }
    return pathData;
  });
  return <Path path={rings} style="stroke" strokeWidth={2} color={color} />;
}
