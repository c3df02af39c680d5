import type { Contour } from '../geometry/contour';
import { createContourCache } from '../geometry/ContourCache';
import type { KerfMode, VectorPath } from './vectorDocument';

/** Returns the kerf side that keeps a part at size: outside for outlines and islands, inside for holes. */
export function getDefaultKerfMode(contour: Contour, depth: number): KerfMode {
  if (!contour.closed) {
    return 'none';
  }
  return depth % 2 === 0 ? 'outside' : 'inside';
}

export function formatPathId(pathNumber: number): string {
  return `path-${pathNumber}`;
}

/** Returns the number above that of every id in `paths`. */
export function getNextPathNumber(paths: readonly VectorPath[]): number {
  return paths.reduce((next, { id }) => Math.max(next, Number(/\d*$/.exec(id)?.[0]) + 1), 1);
}

/** Returns one enabled path for each of `contours`, in the same order, with its default kerf side. */
export function createVectorPaths(
  contours: readonly Contour[],
  cache = createContourCache(),
): VectorPath[] {
  return cache.computeNesting(contours).map(({ depth }, index) => ({
    id: formatPathId(index + 1),
    contour: contours[index],
    enabled: true,
    kerfMode: getDefaultKerfMode(contours[index], depth),
  }));
}
