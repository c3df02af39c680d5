import { getSegments, type Contour } from '../../../core/geometry/contour';
import { estimateHole } from '../../../core/geometry/hole';
import type { Point } from '../../../core/geometry/point';
import { computeSegmentPoint } from '../../../core/geometry/segment';
import type { VectorPath } from '../../../core/vector/vectorDocument';

/** What a tool can pick. `points` are nodes and hole centres, and `features` add the edges. */
export type StopFilter = 'nodes' | 'points' | 'features' | 'lines';

/** A feature of a contour. An edge is represented by its midpoint. */
export interface CursorStop {
  readonly kind: 'node' | 'edge' | 'center';
  /** Index of the node or of the segment. */
  readonly index: number;
  readonly point: Point;
}

export interface StopAddress {
  readonly pathIndex: number;
  /** Index into the result of `listStops`. */
  readonly stopIndex: number;
}

/** Returns the stops of `contour` in the order of travel. */
export function listStops(contour: Contour, filter: StopFilter): CursorStop[] {
  const hole = filter === 'points' || filter === 'features' ? estimateHole(contour) : null;
  if (hole) {
    return [{ kind: 'center', index: 0, point: hole.center }];
  }
  const segments = getSegments(contour);
  return contour.vertices.flatMap((vertex, index) => {
    const stops: CursorStop[] = filter === 'lines' ? [] : [{ kind: 'node', index, point: vertex }];
    const segment = segments.at(index);
    if (segment && (filter === 'features' || (filter === 'lines' && segment.bulge === 0))) {
      stops.push({ kind: 'edge', index, point: computeSegmentPoint(segment, 0.5) });
    }
    return stops;
  });
}

/**
 * Returns the nearest stop on the enabled paths after (1) or before (−1) `pathIndex`, wrapping
 * around, or null when no path has one.
 */
export function findStopOnAdjacentPath(
  paths: readonly VectorPath[],
  filter: StopFilter,
  pathIndex: number,
  direction: 1 | -1,
): StopAddress | null {
  for (let offset = 1; offset <= paths.length; offset++) {
    const nextIndex = (pathIndex + direction * offset + paths.length) % paths.length;
    const { enabled, contour } = paths[nextIndex];
    const stopCount = enabled ? listStops(contour, filter).length : 0;
    if (stopCount > 0) {
      return { pathIndex: nextIndex, stopIndex: direction === 1 ? 0 : stopCount - 1 };
    }
  }
  return null;
}

/** Returns the stop after (1) or before (−1) `address`, continuing through all enabled paths. */
export function findAdjacentStop(
  paths: readonly VectorPath[],
  filter: StopFilter,
  { pathIndex, stopIndex }: StopAddress,
  direction: 1 | -1,
): StopAddress | null {
  const nextIndex = stopIndex + direction;
  return nextIndex >= 0 && nextIndex < listStops(paths[pathIndex].contour, filter).length
    ? { pathIndex, stopIndex: nextIndex }
    : findStopOnAdjacentPath(paths, filter, pathIndex, direction);
}
