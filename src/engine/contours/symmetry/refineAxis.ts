import { computeLineOffset, getDirection, type Line } from '../../../core/geometry/carrier';
import type { Segment } from '../../../core/geometry/contour';
import { snapToEdge } from '../../../core/geometry/editing/snap';
import { createReflection, transformPoint } from '../../../core/geometry/matrix3';
import {
  computeCrossProduct,
  computeDotProduct,
  createPolarPoint,
  subtractVectors,
  type Point,
} from '../../../core/geometry/point';
import type { EdgeSample } from '../../../core/geometry/sampleSegments';
import { computeTangentAngle, findNearestFraction } from '../../../core/geometry/segment';
import { createSegmentIndex } from '../../../core/geometry/segmentIndex';

/**
 * The outlier distance of each iteration, relative to the drawing's size. The first spans a bin of
 * the vote, and the last is a few times the error of a trace.
 */
const CUTOFF_RATIOS = [0.05, 0.035, 0.02, 0.012, 0.008, 0.005, 0.004, 0.004];
/** Keeps the step finite when the edges leave the axis free, as a circle does. */
const DAMPING = 1e-6;

export interface ScoredAxis {
  readonly axis: Line;
  /** From 0 to 1: the share of the edges whose mirror image lies on an edge. */
  readonly score: number;
}

/** The signed distance of a reflected sample from the nearest edge, and its derivatives. */
interface Match {
  readonly residual: number;
  readonly weight: number;
  readonly offsetSlope: number;
  readonly angleSlope: number;
}

type EdgeLookup = (point: Point) => readonly Segment[];

function matchSamples(
  axis: Line,
  samples: readonly EdgeSample[],
  getNearbyEdges: EdgeLookup,
  cutoff: number,
): Match[] {
  const reflection = createReflection(axis.origin, axis.angleRad);
  const direction = getDirection(axis);
  return samples.flatMap(({ point }) => {
    const image = transformPoint(reflection, point);
    const edge = snapToEdge(getNearbyEdges(image), image, cutoff);
    if (!edge) {
      return [];
    }
    const angleRad = computeTangentAngle(edge.segment, findNearestFraction(edge.segment, image));
    const tangent = { origin: edge.point, angleRad };
    const error = subtractVectors(image, edge.point);
    // A shift of the axis moves the image twice as far, and a rotation turns it twice as much.
    return {
      residual: computeLineOffset(tangent, image),
      weight: (1 - computeDotProduct(error, error) / cutoff ** 2) ** 2,
      offsetSlope: 2 * computeDotProduct(getDirection(tangent), direction),
      angleSlope: 2 * computeDotProduct(getDirection(tangent), subtractVectors(image, axis.origin)),
    };
  });
}

/** One Gauss–Newton step for the offset and the angle of `axis`. */
function stepAxis(axis: Line, matches: readonly Match[]): Line {
  const sumProducts = (first: keyof Match, second: keyof Match): number =>
    matches.reduce((sum, match) => sum + match.weight * match[first] * match[second], 0);
  const coupling = sumProducts('offsetSlope', 'angleSlope');
  const offsetColumn = { x: sumProducts('offsetSlope', 'offsetSlope') + DAMPING, y: coupling };
  const angleColumn = { x: coupling, y: sumProducts('angleSlope', 'angleSlope') + DAMPING };
  const gradient = {
    x: sumProducts('offsetSlope', 'residual'),
    y: sumProducts('angleSlope', 'residual'),
  };
  const determinant = computeCrossProduct(offsetColumn, angleColumn);
  const offsetStep = -computeCrossProduct(gradient, angleColumn) / determinant;
  const angleStepRad = -computeCrossProduct(offsetColumn, gradient) / determinant;
  return {
    origin: createPolarPoint(axis.origin, offsetStep, axis.angleRad + Math.PI / 2),
    angleRad: axis.angleRad + angleStepRad,
  };
}

/**
 * Returns the function that fits an axis to `segments` by iterative closest points with Tukey
 * weights, so that a broken region has no influence. `size` is the diagonal of their bounds.
 */
export function createAxisRefiner(
  segments: readonly Segment[],
  samples: readonly EdgeSample[],
  size: number,
): (axis: Line) => ScoredAxis {
  const index = createSegmentIndex(
    segments.map((segment) => ({ segment })),
    CUTOFF_RATIOS[0] * size,
  );
  const getNearbyEdges: EdgeLookup = (point) =>
    index.getEntries(point).map(({ segment }) => segment);

  return (initialAxis) => {
    let axis = initialAxis;
    let matches: Match[] = [];
    for (const cutoffRatio of CUTOFF_RATIOS) {
      matches = matchSamples(axis, samples, getNearbyEdges, cutoffRatio * size);
      axis = stepAxis(axis, matches);
    }
    return { axis, score: matches.reduce((sum, { weight }) => sum + weight, 0) / samples.length };
  };
}
