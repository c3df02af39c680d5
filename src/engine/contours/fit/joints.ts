import { computeDistance, interpolatePoints, type Point } from '../../../core/geometry/point';
import { getPoint } from '../Polyline';
import { computeConstraintCost, createMeetingConstraint } from './constraints';
import { advanceAnchor, computeTurnAngle, intersectCurves, moveAnchorNear } from './curve';
import { createRange, findNearestIndex, getRangeLength } from './Piece';
import type { Joint, Primitive } from './Primitive';

/** A breakpoint beside a small fillet shows a kink up to this size although the joint is tangent. */
const MAX_TANGENT_KINK_RAD = 0.7;
/** Tangency may add the error of this many samples at the uncertainty. */
const MAX_TANGENCY_COST_SAMPLES = 12;
/** A joint moves over at most this fraction of a primitive in one step, so none can vanish. */
const MAX_SLIDE_FRACTION = 0.45;
/** A corner lies within this many corner blurs of the samples. */
const MAX_CORNER_DISTANCE_BLURS = 3;
/** Below this turn, the intersection of two curves is too sensitive to their offsets. */
const MIN_CORNER_TURN_RAD = 0.1;

/** Returns the point nearest to `guess` at which the headings agree, or null when out of reach. */
function findTangentPoint(before: Primitive, after: Primitive, guess: Point): Point | null {
  const turnRad = computeTurnAngle(before.curve, after.curve, guess);
  const slidePx = turnRad / (before.curve.curvature - after.curve.curvature);
  const reachPx = MAX_SLIDE_FRACTION * getRangeLength((slidePx > 0 ? after : before).range);
  if (!(Math.abs(slidePx) <= reachPx)) {
    return null;
  }
  return interpolatePoints(
    advanceAnchor(moveAnchorNear(before.curve, guess), slidePx),
    advanceAnchor(moveAnchorNear(after.curve, guess), slidePx),
    0.5,
  );
}

function findCornerPoint(before: Primitive, after: Primitive): Point | null {
  const { samples, cornerBlurPx } = after.boundary;
  const breakpoint = getPoint(samples, after.range.start);
  const corner = intersectCurves(before.curve, after.curve, breakpoint);
  return corner && computeDistance(corner, breakpoint) <= MAX_CORNER_DISTANCE_BLURS * cornerBlurPx
    ? corner
    : null;
}

/** Joins two consecutive primitives, tangentially if `allowsTangency` and their samples permit it. */
export function createJoint(before: Primitive, after: Primitive, allowsTangency: boolean): Joint {
  const { samples, uncertaintyPx } = after.boundary;
  const breakpoint = getPoint(samples, after.range.start);
  const kinkRad = Math.abs(computeTurnAngle(before.curve, after.curve, breakpoint));
  const tangentPoint =
    allowsTangency && kinkRad < MAX_TANGENT_KINK_RAD
      ? findTangentPoint(before, after, breakpoint)
      : null;
  if (
    tangentPoint &&
    computeConstraintCost(createMeetingConstraint(before, after, tangentPoint)) <
      MAX_TANGENCY_COST_SAMPLES * uncertaintyPx ** 2
  ) {
    return { before, after, kind: 'tangent', point: tangentPoint };
  }
  const corner = kinkRad >= MIN_CORNER_TURN_RAD ? findCornerPoint(before, after) : null;
  return { before, after, kind: corner ? 'corner' : 'pinned', point: corner ?? breakpoint };
}

/** Moves `joint` to where its primitives now meet. */
export function relocateJoint(joint: Joint): void {
  const { before, after, kind, point } = joint;
  const target =
    kind === 'corner'
      ? findCornerPoint(before, after)
      : kind === 'tangent'
        ? findTangentPoint(before, after, point)
        : null;
  joint.point =
    target ??
    interpolatePoints(moveAnchorNear(before.curve, point), moveAnchorNear(after.curve, point), 0.5);
}

/** Gives the samples on each side of `joint` to the primitive on that side. */
export function reassignSamples({ before, after, point }: Joint): void {
  const { samples } = after.boundary;
  const beforeLength = getRangeLength(before.range);
  const afterLength = getRangeLength(after.range);
  const breakpoint = before.range.end;
  const reachPx = Math.ceil(2 * computeDistance(getPoint(samples, breakpoint), point));
  const searchRange = {
    start: breakpoint - Math.min(reachPx, Math.floor(MAX_SLIDE_FRACTION * beforeLength)),
    end: breakpoint + Math.min(reachPx, Math.floor(MAX_SLIDE_FRACTION * afterLength)),
  };
  const shift = findNearestIndex(samples, searchRange, point) - breakpoint;
  before.range = { start: before.range.start, end: breakpoint + shift };
  after.range = createRange(samples, after.range.start + shift, afterLength - shift);
}
