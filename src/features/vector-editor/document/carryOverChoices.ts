import type { Bounds } from '../../../core/geometry/bounds';
import type { ContourCache } from '../../../core/geometry/ContourCache';
import type { VectorPath } from '../../../core/vector/vectorDocument';
import { computeDefaultKerfModes, setPathsEnabled } from './pathEdits';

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
  { getBounds }: ContourCache,
): Map<string, VectorPath> {
  const candidates = paths.map((path) => ({ path, bounds: getBounds(path.contour) }));
  const matches = new Map<string, VectorPath>();
  for (const previousPath of previousPaths) {
    const previousBounds = getBounds(previousPath.contour);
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

/** Returns the `paths` that the user switched off or gave another kerf side. */
export function selectChosenPaths(paths: readonly VectorPath[], cache: ContourCache): VectorPath[] {
  const defaults = computeDefaultKerfModes(paths, cache);
  return paths.filter(({ id, kerfMode }) => defaults.get(id) !== kerfMode);
}

/**
 * Copies the toggles and kerf sides of `chosenPaths` to the same contours in the newly traced
 * `paths`. Both must be in one coordinate system.
 */
export function carryOverChoices(
  chosenPaths: readonly VectorPath[],
  paths: readonly VectorPath[],
  cache: ContourCache,
): readonly VectorPath[] {
  if (chosenPaths.length === 0) {
    return paths;
  }
  const matches = matchPaths(chosenPaths, paths, cache);
  const disabledIds = [...matches].filter(([, { enabled }]) => !enabled).map(([id]) => id);
  return setPathsEnabled(paths, new Set(disabledIds), false, cache).map((path) => ({
    ...path,
    kerfMode: (matches.get(path.id) ?? path).kerfMode,
  }));
}
