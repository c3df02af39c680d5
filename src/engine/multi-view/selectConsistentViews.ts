import { computeDepthMap } from './depthMap';
import { DistanceField } from './DistanceField';
import { createInitialShape } from './estimateShape';
import type { Observation } from './Observation';
import { solveViewLayout } from './solveViewLayout';
import { normalizeSilhouette } from './Silhouette';
import { mapPlanes, VIEW_FRAMES } from './viewFrames';

/** Consistent views differ from the reconciled size by a few percent at most. */
const MAX_EXTENT_ERROR = 0.06;
/** The share of an outline that the other views may cut away. */
const MAX_UNCOVERED_FRACTION = 0.1;
/** Outlines are compared before their parallax is corrected, so each is widened by this share. */
const PARALLAX_ALLOWANCE = 0.07;
const GRID_SIDE = 32;

/** Returns the cells of the unit square that lie within `margin` of the stretched outline. */
function createMask({ silhouette }: Observation, margin: number): Uint8Array {
  const field = new DistanceField(normalizeSilhouette(silhouette), GRID_SIDE);
  return new Uint8Array(GRID_SIDE * GRID_SIDE).map((_, cell) => {
    const x = ((cell % GRID_SIDE) + 0.5) / GRID_SIDE;
    const y = (Math.floor(cell / GRID_SIDE) + 0.5) / GRID_SIDE;
    return Number(field.getDistance(x, y) < margin);
  });
}

/** Returns the largest share of an outline behind which the intersection of all views is empty. */
function measureUncoveredFraction(observations: readonly Observation[]): number {
  const masks = mapPlanes((plane) =>
    observations
      .filter(({ label }) => VIEW_FRAMES[label].plane === plane)
      .map((observation) => createMask(observation, PARALLAX_ALLOWANCE))
      .reduce(
        (common, mask) => common.map((value, cell) => value & mask[cell]),
        new Uint8Array(GRID_SIDE * GRID_SIDE).fill(1),
      ),
  );
  const fractions = observations.map((observation) => {
    const { plane } = VIEW_FRAMES[observation.label];
    const { starts } = computeDepthMap({ side: GRID_SIDE, values: masks }, plane, 0);
    const cells = [...createMask(observation, 0)].flatMap((value, cell) => (value ? [cell] : []));
    const uncovered = cells.filter((cell) => !masks[plane][cell] || Number.isNaN(starts[cell]));
    return uncovered.length / Math.max(1, cells.length);
  });
  return Math.max(...fractions);
}

/** Above 1, the views contradict each other. */
function measureConflict(observations: readonly Observation[], assumedDepth: number): number {
  const { maxExtentError } = solveViewLayout(
    observations,
    createInitialShape(observations),
    assumedDepth,
  );
  return Math.max(
    maxExtentError / MAX_EXTENT_ERROR,
    measureUncoveredFraction(observations) / MAX_UNCOVERED_FRACTION,
  );
}

/** Drops the view without which the rest agree best, until they agree. The front view always stays. */
export function selectConsistentViews(
  observations: readonly Observation[],
  assumedDepth: number,
): readonly Observation[] {
  if (observations.length === 1 || measureConflict(observations, assumedDepth) <= 1) {
    return observations;
  }
  const [best] = observations
    .filter(({ label }) => label !== 'front')
    .map((dropped) => observations.filter((observation) => observation !== dropped))
    .map((remaining) => ({ remaining, conflict: measureConflict(remaining, assumedDepth) }))
    .sort((first, second) => first.conflict - second.conflict);
  return selectConsistentViews(best.remaining, assumedDepth);
}
