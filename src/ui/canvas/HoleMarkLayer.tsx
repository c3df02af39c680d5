import { Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { Circle } from '../../core/geometry/circle';
import { EMPTY_PATH_DATA, formatCross } from './pathData';
import type { Viewport } from './useViewport';
import { mapToScreen } from './viewTransform';

const CROSS_SIZE_PT = 7;
/** A cross would fill a smaller hole. */
const MIN_RADIUS_PT = 5;

interface HoleMarkLayerProps {
  readonly viewport: Viewport;
  readonly holes: readonly Circle[];
  readonly color: string;
}

/** Skia layer with a centre cross in each round hole. */
export function HoleMarkLayer({ viewport, holes, color }: HoleMarkLayerProps): ReactNode {
  const { transform } = viewport;
  const crosses = useDerivedValue(() => {
    const currentTransform = transform.get();
    let pathData = EMPTY_PATH_DATA;
    for (const { center, radius } of holes) {
      if (radius * currentTransform.scale >= MIN_RADIUS_PT) {
        pathData += formatCross(mapToScreen(currentTransform, center), CROSS_SIZE_PT);
      }
    }
    return pathData;
  });
  return <Path path={crosses} style="stroke" strokeWidth={0.75} color={color} />;
}
