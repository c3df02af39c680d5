import { computeBounds, type Bounds } from '../../../core/geometry/bounds';
import type { Matrix3 } from '../../../core/geometry/matrix3';
import type { VectorPath } from '../../../core/vector/vectorDocument';
import { computeDefaultKerfModes, setPathsEnabled, transformPaths } from './pathEdits';

/**
 * Smallest intersection over union of the bounding boxes of one contour in two traces. A lower
 * value follows larger changes, but can pass a choice on to a contour nested just inside.
 */
const MIN_OVERLAP = 0.6;
/** Gives the box of a straight open path an area. */
const BOUNDS_MARGIN_MM = 0.25;

function computeOverlap(first: Bounds, second: Bounds): number {
  const padLength = (length: number): number => Math.max(0, length + 2 * BOUNDS_MARGIN_MM);
  const computeArea = (width: number, height: number): number =>
    padLength(width) * padLength(height);
  const sharedArea = computeArea(
    Math.min(first.maxX, second.maxX) - Math.max(first.minX, second.minX),
    Math.min(first.maxY, second.maxY) - Math.max(first.minY, second.minY),
  );
  const totalArea =
    computeArea(first.width, first.height) + computeArea(second.width, second.height);
  return sharedArea / (totalArea - sharedArea);
}

/** Returns each of `previousPaths` that is found again, by the id of its match in `paths`. */
function matchPaths(
  previousPaths: readonly VectorPath[],
  paths: readonly VectorPath[],
): Map<string, VectorPath> {
  const candidates = paths.map((path) => ({ path, bounds: computeBounds([path.contour]) }));
  const matches = new Map<string, VectorPath>();
  for (const previousPath of previousPaths) {
    const previousBounds = computeBounds([previousPath.contour]);
    const [best] = candidates
      .filter(({ path }) => path.contour.closed === previousPath.contour.closed)
      .map(({ path, bounds }) => ({ id: path.id, overlap: computeOverlap(previousBounds, bounds) }))
      .filter(({ overlap }) => overlap >= MIN_OVERLAP)
      .sort((first, second) => second.overlap - first.overlap);
    if (best) {
      matches.set(best.id, previousPath);
    }
  }
  return matches;
}

/**
 * Copies the toggles and kerf sides that the user changed in `previousPaths` to the same contours
 * in the newly traced `paths`. `previousToCurrent` maps between their coordinate systems.
 */
export function carryOverChoices(
  previousPaths: readonly VectorPath[],
  paths: readonly VectorPath[],
  previousToCurrent: Matrix3,
): readonly VectorPath[] {
  const defaults = computeDefaultKerfModes(previousPaths);
  const changedPaths = previousPaths.filter(({ id, kerfMode }) => defaults.get(id) !== kerfMode);
  if (changedPaths.length === 0) {
    return paths;
  }
  const matches = matchPaths(transformPaths(changedPaths, previousToCurrent), paths);
  const disabledIds = [...matches].filter(([, { enabled }]) => !enabled).map(([id]) => id);
  return setPathsEnabled(paths, new Set(disabledIds), false).map((path) => ({
    ...path,
    kerfMode: (matches.get(path.id) ?? path).kerfMode,
  }));
}
