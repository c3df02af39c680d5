import { memoizeByIdentity } from '../memoizeByIdentity';
import { computeContourBounds, type Bounds } from './bounds';
import { recognizeCircle, type Circle } from './circle';
import type { Contour } from './contour';
import { createIncrementalNesting, type NestingFunction } from './nesting';

/**
 * Measurements that an edit of one contour should not repeat for the others. Contours are
 * immutable, so no result depends on earlier calls.
 */
export interface ContourCache {
  readonly getBounds: (contour: Contour) => Bounds;
  readonly getCircle: (contour: Contour) => Circle | null;
  readonly computeNesting: NestingFunction;
}

export function createContourCache(): ContourCache {
  const getBounds = memoizeByIdentity(computeContourBounds);
  return {
    getBounds,
    getCircle: memoizeByIdentity(recognizeCircle),
    computeNesting: createIncrementalNesting(getBounds),
  };
}
