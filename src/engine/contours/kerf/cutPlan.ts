import { computeSignedArea, orientCounterClockwise } from '../../../core/geometry/area';
import { countSegments, reverseContour, type Contour } from '../../../core/geometry/contour';
import { createContourCache } from '../../../core/geometry/ContourCache';
import { createIncrementalCrossings } from '../../../core/geometry/incrementalCrossings';
import type { Point } from '../../../core/geometry/point';
import { isPartReshaped, type CutRequest, type CutSettings } from '../../../core/vector/cutRequest';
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

/** What becomes of one closed path. It has no `cuts` when the kerf collapses it. */
interface PathPlan {
  readonly drawnCut: NestedCut;
  readonly settingsKey: string;
  readonly finishedCuts: readonly NestedCut[];
  readonly cuts: readonly NestedCut[];
}

/** The parts of a `CutPlan`, each computed on demand. */
interface LazyCutPlan {
  readonly listCutPaths: () => CutPath[];
  readonly listFinishedPaths: () => CutPath[];
  readonly findFaults: () => Pick<CutPlan, 'collapsedPathIds' | 'crossings'>;
  readonly findUnreachableEdges: () => Contour[];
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
  { fitClearanceMm = 0, router }: CutSettings,
): Promise<NestedCut[]> {
  const fittedCuts = await offsetCuts(cuts, ({ depth }) => (depth === 0 ? -fitClearanceMm : 0));
  return router?.hasDogbones
    ? fittedCuts.map((cut) => ({
        ...cut,
        contour: addDogbones(orientWasteLeft(cut), router.bitDiameterMm),
      }))
    : fittedCuts;
}

function findToolConflicts(cuts: readonly NestedCut[], { kerfMm, router }: CutSettings): Contour[] {
  if (router) {
    return findUnreachableEdges(cuts.map(orientWasteLeft), router.bitDiameterMm, 'allContours');
  }
  const offsetContours = cuts.filter(({ kerfMode }) => kerfMode !== 'none').map(orientWasteLeft);
  return kerfMm > 0 ? findUnreachableEdges(offsetContours, kerfMm, 'otherContours') : [];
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

async function planPath(
  drawnCut: NestedCut,
  settings: CutSettings,
  settingsKey: string,
): Promise<PathPlan> {
  const finishedCuts = await finishCuts([drawnCut], settings);
  const cuts = await offsetCuts(
    finishedCuts,
    ({ kerfMode }) => (OFFSET_SIGNS[kerfMode] * settings.kerfMm) / 2,
  );
  return { drawnCut, settingsKey, finishedCuts, cuts };
}

function isPlanFor(plan: PathPlan, drawnCut: NestedCut, settingsKey: string): boolean {
  return (
    plan.settingsKey === settingsKey &&
    plan.drawnCut.pathId === drawnCut.pathId &&
    plan.drawnCut.kerfMode === drawnCut.kerfMode &&
    plan.drawnCut.depth === drawnCut.depth
  );
}

/** Returns a planner that reuses its work for each contour that it has seen, by identity. */
export function createCutPlanner(): (request: CutRequest) => Promise<LazyCutPlan> {
  const { computeNesting, getBounds } = createContourCache();
  const findDrawnCrossings = createIncrementalCrossings(CROSSING_TOLERANCE_MM, getBounds);
  const findFinishedCrossings = createIncrementalCrossings(CROSSING_TOLERANCE_MM, getBounds);
  const knownPlans = new WeakMap<Contour, PathPlan>();

  async function planPaths(
    closedPaths: CutRequest['paths'],
    settings: CutSettings,
  ): Promise<PathPlan[]> {
    const settingsKey = JSON.stringify([settings.kerfMm, settings.fitClearanceMm, settings.router]);
    const nestings = computeNesting(closedPaths.map(({ contour }) => contour));
    const plans: PathPlan[] = [];
    for (const [index, { id, contour, kerfMode }] of closedPaths.entries()) {
      const drawnCut = { pathId: id, contour, kerfMode, depth: nestings[index].depth };
      let plan = knownPlans.get(contour);
      if (!plan || !isPlanFor(plan, drawnCut, settingsKey)) {
        plan = await planPath(drawnCut, settings, settingsKey);
        knownPlans.set(contour, plan);
      }
      plans.push(plan);
    }
    return plans;
  }

  return async (request) => {
    assertLength('kerfMm', request.kerfMm);
    assertLength('fitClearanceMm', request.fitClearanceMm ?? 0);
    const enabledPaths = request.paths.filter(
      ({ enabled, contour }) => enabled && countSegments(contour) > 0,
    );
    const openCutPaths = enabledPaths
      .filter(({ contour }) => !contour.closed)
      .map(({ id, contour }): CutPath => ({ pathId: id, role: 'open', contour }));
    const closedPaths = enabledPaths.filter(({ contour }) => contour.closed);
    const plans = await planPaths(closedPaths, request);
    const remainingCuts = plans
      .filter(({ cuts }) => cuts.length > 0)
      .flatMap(({ finishedCuts }) => finishedCuts);
    const listPaths = (stage: 'cuts' | 'finishedCuts'): CutPath[] => [
      ...openCutPaths,
      ...orderInnermostFirst(plans.flatMap((plan) => plan[stage])),
    ];

    function findCrossings(): Point[] {
      const drawnCrossings = findDrawnCrossings(closedPaths.map(({ contour }) => contour));
      // A dogbone or a clearance can break through a thin wall.
      return drawnCrossings.length === 0 && isPartReshaped(request)
        ? findFinishedCrossings(remainingCuts.map(({ contour }) => contour))
        : drawnCrossings;
    }

    return {
      listCutPaths: () => listPaths('cuts'),
      listFinishedPaths: () => listPaths('finishedCuts'),
      findFaults: () => ({
        collapsedPathIds: plans
          .filter(({ cuts }) => cuts.length === 0)
          .map(({ drawnCut }) => drawnCut.pathId),
        crossings: findCrossings(),
      }),
      findUnreachableEdges: () => findToolConflicts(remainingCuts, request),
    };
  };
}

/**
 * Offsets each enabled path by half of `kerfMm` and orders the cuts so that nothing is cut in a
 * piece that is already loose: open paths first, then closed paths from the innermost outwards.
 */
export async function computeCutPlan(request: CutRequest): Promise<CutPlan> {
  const plan = await createCutPlanner()(request);
  return {
    ...plan.findFaults(),
    cutPaths: plan.listCutPaths(),
    finishedPaths: plan.listFinishedPaths(),
    unreachableEdges: plan.findUnreachableEdges(),
  };
}

/** Returns the `cutPaths` of `computeCutPlan`, without searching for faults. */
export async function computeCutPaths(request: CutRequest): Promise<CutPath[]> {
  return (await createCutPlanner()(request)).listCutPaths();
}
