import { computePointBounds, type Bounds } from '../../../core/geometry/bounds';
import type { Circle } from '../../../core/geometry/circle';
import type { Contour } from '../../../core/geometry/contour';
import { createContourCache } from '../../../core/geometry/ContourCache';
import { findExtremes, type Extremes } from '../../../core/geometry/extremes';
import type { VectorPath } from '../../../core/vector/vectorDocument';
import type { CutPath } from '../../../engine/protocol/vectorApi';

interface RoundHole {
  readonly pathId: string;
  readonly circle: Circle;
}

/** What the canvas draws and measures for a set of contours. */
export interface Drawing {
  readonly cutPaths: readonly CutPath[];
  readonly contours: readonly Contour[];
  readonly closedContours: readonly Contour[];
  /** Largest first. */
  readonly roundHoles: readonly RoundHole[];
  /** Null for an empty drawing, as is `bounds`. */
  readonly extremes: Extremes | null;
  readonly bounds: Bounds | null;
}

/** Returns the enabled paths with their roles, as they would be cut without kerf. */
export function classifyPaths(
  paths: readonly VectorPath[],
  cache = createContourCache(),
): CutPath[] {
  const enabledPaths = paths.filter(({ enabled }) => enabled);
  const nestings = cache.computeNesting(enabledPaths.map(({ contour }) => contour));
  return enabledPaths.map(({ id, contour }, index) => {
    const closedRole = nestings[index].depth % 2 === 0 ? 'outline' : 'hole';
    return { pathId: id, contour, role: contour.closed ? closedRole : 'open' };
  });
}

export function createDrawing(cutPaths: readonly CutPath[], cache = createContourCache()): Drawing {
  const contours = cutPaths.map(({ contour }) => contour);
  const extremes = findExtremes(contours, cache.getBounds);
  const roundHoles = cutPaths
    .filter(({ role }) => role === 'hole')
    .map(({ pathId, contour }) => ({ pathId, circle: cache.getCircle(contour) }))
    .filter((hole): hole is RoundHole => hole.circle !== null)
    .sort((first, second) => second.circle.radius - first.circle.radius);
  return {
    cutPaths,
    contours,
    closedContours: contours.filter(({ closed }) => closed),
    roundHoles,
    extremes,
    bounds: extremes && computePointBounds(Object.values(extremes)),
  };
}
