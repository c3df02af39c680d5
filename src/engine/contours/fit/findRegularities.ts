import { computeDistance } from '../../../core/geometry/point';
import {
  createAlignmentConstraint,
  createConcentricConstraints,
  createEqualRadiusConstraint,
  type Constraint,
} from './constraints';
import { computeCenter, wrapAngle } from './curve';
import { getRangeLength } from './Piece';
import { isCircleChain, type Chain, type Primitive } from './Primitive';

/** The angular error that the calibration leaves in lines of any length. */
const CALIBRATION_ANGLE_ERROR_RAD = (0.15 * Math.PI) / 180;
/** The direction of a shorter line says too little about the design. */
const MIN_ALIGNED_LENGTH_UNCERTAINTIES = 30;
/** Averaging over a whole primitive removes the part of a rough edge's uncertainty above this. */
const MAX_AVERAGED_UNCERTAINTY_PX = 1;
/** The centre of an arc with less sweep is poorly determined. */
const MIN_CONCENTRIC_SWEEP_RAD = 1;
/** Drill sizes differ by more than this, so it bounds equalisation in a photo of low resolution. */
const MAX_RADIUS_DIFFERENCE_FRACTION = 0.04;

type PrimitivePair = readonly [leader: Primitive, follower: Primitive];

function getUncertainty({ boundary }: Primitive): number {
  return Math.min(boundary.uncertaintyPx, MAX_AVERAGED_UNCERTAINTY_PX);
}

/**
 * Leader clustering, longest primitive first: pairs each primitive with the first leader that it
 * matches. Comparing only with leaders keeps a series of small differences from adding up.
 */
function pairWithLeaders(
  primitives: readonly Primitive[],
  isMatch: (leader: Primitive, follower: Primitive) => boolean,
): PrimitivePair[] {
  const leaders: Primitive[] = [];
  const pairs: PrimitivePair[] = [];
  const longestFirst = [...primitives].sort(
    (first, second) => getRangeLength(second.range) - getRangeLength(first.range),
  );
  for (const primitive of longestFirst) {
    const leader = leaders.find((candidate) => isMatch(candidate, primitive));
    if (leader) {
      pairs.push([leader, primitive]);
    } else {
      leaders.push(primitive);
    }
  }
  return pairs;
}

function isAligned(leader: Primitive, follower: Primitive): boolean {
  const differenceRad = wrapAngle(leader.curve.headingRad - follower.curve.headingRad, Math.PI / 2);
  const fitErrorRad = (2 * getUncertainty(follower)) / getRangeLength(follower.range);
  return Math.abs(differenceRad) <= CALIBRATION_ANGLE_ERROR_RAD + fitErrorRad;
}

function isConcentric(leader: Primitive, follower: Primitive): boolean {
  const distancePx = computeDistance(computeCenter(leader.curve), computeCenter(follower.curve));
  return distancePx <= getUncertainty(leader) + getUncertainty(follower);
}

function hasEqualRadius(leader: Primitive, follower: Primitive): boolean {
  const radiusPx = 1 / Math.abs(leader.curve.curvature);
  const differencePx = Math.abs(radiusPx - 1 / Math.abs(follower.curve.curvature));
  return (
    differencePx <= Math.min(getUncertainty(follower), MAX_RADIUS_DIFFERENCE_FRACTION * radiusPx)
  );
}

/** Returns the parallel, perpendicular, concentric and equal relations that hold within the uncertainty. */
export function findRegularities(chains: readonly Chain[]): Constraint[] {
  const primitives = chains.flatMap((chain) => chain.primitives);
  const lines = primitives.filter(
    (primitive) =>
      primitive.curve.curvature === 0 &&
      getRangeLength(primitive.range) >=
        MIN_ALIGNED_LENGTH_UNCERTAINTIES * getUncertainty(primitive),
  );
  const arcs = primitives.filter(
    ({ curve, range }) =>
      Math.abs(curve.curvature) * getRangeLength(range) >= MIN_CONCENTRIC_SWEEP_RAD,
  );
  const circles = chains.filter(isCircleChain).map((chain) => chain.primitives[0]);
  return [
    ...pairWithLeaders(lines, isAligned).map((pair) => createAlignmentConstraint(...pair)),
    ...pairWithLeaders(arcs, isConcentric).flatMap((pair) => createConcentricConstraints(...pair)),
    ...pairWithLeaders(circles, hasEqualRadius).map((pair) => createEqualRadiusConstraint(...pair)),
  ];
}
