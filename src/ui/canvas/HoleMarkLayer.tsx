import { Path } from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { Circle } from '../../core/geometry/circle';
import { EMPTY_PATH_DATA, formatCross } from './pathData';
import type { Viewport } from './useViewport';
import { mapToScreen } from './viewTransform';

const CROSS_SIZE_PT = 7;
/** A cross would fill a smaller hole. */
const MIN_RADIUS_PT = 5;
/** Bounds the work of one frame. */
const MAX_MARK_COUNT = 200;

interface HoleMarkLayerProps {
  readonly viewport: Viewport;
  /** Most important first. */
  readonly holes: readonly { readonly circle: Circle }[];
  readonly color: string;
}

/** Skia layer with a centre cross in each round hole. */
export function HoleMarkLayer({ viewport, holes, color }: HoleMarkLayerProps): ReactNode {
  const { transform } = viewport;
  const circles = useMemo(
    () => holes.slice(0, MAX_MARK_COUNT).map(({ circle }) => circle),
    [holes],
  );
  const crosses = useDerivedValue(() => {
    const currentTransform = transform.get();
    let pathData = EMPTY_PATH_DATA;
    for (const { center, radius } of circles) {
      if (radius * currentTransform.scale >= MIN_RADIUS_PT) {
        pathData += formatCross(mapToScreen(currentTransform, center), CROSS_SIZE_PT);
      }
    }
    return pathData;
  });
  return <Path path={crosses} style="stroke" strokeWidth={0.75} color={color} />;
}
