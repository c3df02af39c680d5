import { computeSignedArea, orientCounterClockwise } from '../../../core/geometry/area';
import {
  countSegments,
  getSegments,
  reverseContour,
  type Contour,
} from '../../../core/geometry/contour';
import { findSegmentCrossings } from '../../../core/geometry/findCrossings';
import { computeNesting } from '../../../core/geometry/nesting';
import type { Point } from '../../../core/geometry/point';
import type { CutRequest } from '../../../core/vector/cutRequest';
import type { KerfMode } from '../../../core/vector/vectorDocument';
import type { CutPath, CutPlan } from '../../protocol/vectorApi';
import { addDogbones } from './dogbones';
import { offsetContour } from './offsetContour';
import { findUnreachableEdges } from './unreachableEdges';

const OFFSET_SIGNS: Record<KerfMode, number> = { outside: 1, inside: -1, none: 0 };
/** Chord error of the crossing test. A smaller value finds shallower crossings of arcs. */
const CROSSING_TOLERANCE_MM = 0.005;

/** A closed contour and the number of cuts that surround it. */
interface NestedCut extends Omit<CutPath, 'role'> {
  readonly depth: number;
  readonly kerfMode: KerfMode;
}

async function offsetCut(cut: NestedCut, distanceMm: number): Promise<NestedCut[]> {
  if (distanceMm === 0) {
    return [cut];
  }
  // A clockwise result is a pocket that the offset closed off inside its outer boundary.
  return (await offsetContour(cut.contour, distanceMm)).map((contour) => ({
    ...cut,
    contour,
    depth: computeSignedArea(contour) < 0 ? cut.depth + 1 : cut.depth,
  }));
}

async function offsetCuts(
  cuts: readonly NestedCut[],
  getDistanceMm: (cut: NestedCut) => number,
): Promise<NestedCut[]> {
  return (await Promise.all(cuts.map((cut) => offsetCut(cut, getDistanceMm(cut))))).flat();
}

/** Directs a contour so that the tool is on its left. Without a kerf side, the nesting decides. */
function orientWasteLeft({ contour, depth, kerfMode }: NestedCut): Contour {
  const isToolInside = kerfMode === 'none' ? depth % 2 === 1 : kerfMode === 'inside';
  const counterClockwise = orientCounterClockwise(contour);
  return isToolInside ? counterClockwise : reverseContour(counterClockwise);
}

/** Applies the fit clearance and the dogbones, which shape the part itself. */
async function finishCuts(
  cuts: readonly NestedCut[],
  { fitClearanceMm = 0, router }: CutRequest,
): Promise<NestedCut[]> {
  const fittedCuts = await offsetCuts(cuts, ({ depth }) => (depth === 0 ? -fitClearanceMm : 0));
  return router?.hasDogbones
    ? fittedCuts.map((cut) => ({
        ...cut,
        contour: addDogbones(orientWasteLeft(cut), router.bitDiameterMm),
      }))
    : fittedCuts;
}

function findToolConflicts(cuts: readonly NestedCut[], { kerfMm, router }: CutRequest): Contour[] {
  if (router) {
    return findUnreachableEdges(cuts.map(orientWasteLeft), router.bitDiameterMm, 'allContours');
  }
  const offsetContours = cuts.filter(({ kerfMode }) => kerfMode !== 'none').map(orientWasteLeft);
  return kerfMm > 0 ? findUnreachableEdges(offsetContours, kerfMm, 'otherContours') : [];
}

function findCutCrossings(cuts: readonly NestedCut[]): Point[] {
  const segments = cuts.flatMap(({ contour }) => getSegments(contour));
  return findSegmentCrossings(segments, CROSSING_TOLERANCE_MM).map(({ point }) => point);
}

function orderInnermostFirst(cuts: readonly NestedCut[]): CutPath[] {
  return [...cuts]
    .sort((first, second) => second.depth - first.depth)
    .map(({ pathId, contour, depth }) => ({
      pathId,
      contour,
      role: depth % 2 === 0 ? 'outline' : 'hole',
    }));
}

function assertLength(name: string, lengthMm: number): void {
  if (!(lengthMm >= 0 && Number.isFinite(lengthMm))) {
    throw new RangeError(`${name} must be finite and not negative, received ${lengthMm}`);
  }
}

/**
 * Offsets each enabled path by half of `kerfMm` and orders the cuts so that nothing is cut in a
 * piece that is already loose: open paths first, then closed paths from the innermost outwards.
 */
export async function computeCutPlan(request: CutRequest): Promise<CutPlan> {
  const { paths, kerfMm, fitClearanceMm = 0 } = request;
  assertLength('kerfMm', kerfMm);
  assertLength('fitClearanceMm', fitClearanceMm);
  const enabledPaths = paths.filter(
    ({ enabled, contour }) => enabled && countSegments(contour) > 0,
  );
  const openCutPaths = enabledPaths
    .filter(({ contour }) => !contour.closed)
    .map(({ id, contour }): CutPath => ({ pathId: id, role: 'open', contour }));
  const closedPaths = enabledPaths.filter(({ contour }) => contour.closed);
  const closedContours = closedPaths.map(({ contour }) => contour);
  const drawnCuts = computeNesting(closedContours).map(({ depth }, index): NestedCut => {
    const { id, contour, kerfMode } = closedPaths[index];
    return { pathId: id, contour, kerfMode, depth };
  });
  const finishedCuts = await finishCuts(drawnCuts, request);
  const cuts = await offsetCuts(
    finishedCuts,
    ({ kerfMode }) => (OFFSET_SIGNS[kerfMode] * kerfMm) / 2,
  );
  const cutPathIds = new Set(cuts.map(({ pathId }) => pathId));
  const remainingCuts = finishedCuts.filter(({ pathId }) => cutPathIds.has(pathId));
  const drawnCrossings = findCutCrossings(drawnCuts);
  const isReshaped = fitClearanceMm > 0 || request.router?.hasDogbones === true;
  return {
    cutPaths: [...openCutPaths, ...orderInnermostFirst(cuts)],
    collapsedPathIds: closedPaths.map(({ id }) => id).filter((id) => !cutPathIds.has(id)),
    finishedPaths: [...openCutPaths, ...orderInnermostFirst(finishedCuts)],
    // A dogbone or a clearance can break through a thin wall.
    crossings:
      drawnCrossings.length === 0 && isReshaped ? findCutCrossings(remainingCuts) : drawnCrossings,
    unreachableEdges: findToolConflicts(remainingCuts, request),
  };
}
