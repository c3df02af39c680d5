import { computeSignedArea } from '../../../core/geometry/area';
import { countSegments } from '../../../core/geometry/contour';
import { computeNesting } from '../../../core/geometry/nesting';
import type { KerfMode, VectorPath } from '../../../core/vector/vectorDocument';
import type { CutPath, CutPlan, CutRequest } from '../../protocol/vectorApi';
import { offsetContour } from './offsetContour';

const OFFSET_SIGNS: Record<KerfMode, number> = { outside: 1, inside: -1, none: 0 };

/** A contour and the number of cuts that surround it. */
interface NestedCut extends Omit<CutPath, 'role'> {
  readonly depth: number;
}

async function applyKerf(path: VectorPath, depth: number, kerfMm: number): Promise<NestedCut[]> {
  const distanceMm = (OFFSET_SIGNS[path.kerfMode] * kerfMm) / 2;
  if (distanceMm === 0) {
    return [{ pathId: path.id, contour: path.contour, depth }];
  }
  // A clockwise result is a pocket that the offset closed off inside its outer boundary.
  return (await offsetContour(path.contour, distanceMm)).map((contour) => ({
    pathId: path.id,
    contour,
    depth: computeSignedArea(contour) < 0 ? depth + 1 : depth,
  }));
}

/**
 * Offsets each enabled path by half of `kerfMm` and orders the cuts so that nothing is cut in a
 * piece that is already loose: open paths first, then closed paths from the innermost outwards.
 */
export async function computeCutPlan({ paths, kerfMm }: CutRequest): Promise<CutPlan> {
  if (!(kerfMm >= 0 && Number.isFinite(kerfMm))) {
    throw new RangeError(`kerfMm must be finite and not negative, received ${kerfMm}`);
  }
  const enabledPaths = paths.filter(
    ({ enabled, contour }) => enabled && countSegments(contour) > 0,
  );
  const closedPaths = enabledPaths.filter(({ contour }) => contour.closed);
  const nestings = computeNesting(closedPaths.map(({ contour }) => contour));
  const cutsByPath = await Promise.all(
    closedPaths.map((path, index) => applyKerf(path, nestings[index].depth, kerfMm)),
  );
  const openCutPaths = enabledPaths
    .filter(({ contour }) => !contour.closed)
    .map(({ id, contour }): CutPath => ({ pathId: id, role: 'open', contour }));
  const closedCutPaths = cutsByPath
    .flat()
    .sort((first, second) => second.depth - first.depth)
    .map(({ depth, ...cut }): CutPath => ({ ...cut, role: depth % 2 === 0 ? 'outline' : 'hole' }));
  return {
    cutPaths: [...openCutPaths, ...closedCutPaths],
    collapsedPathIds: closedPaths
      .filter((_, index) => cutsByPath[index].length === 0)
      .map(({ id }) => id),
  };
}
