import { computeSignedArea } from '../../../core/geometry/area';
import { computeBounds, getBoundsCenter } from '../../../core/geometry/bounds';
import { computeLineOffset, type Line } from '../../../core/geometry/carrier';
import { getSegments, type Contour } from '../../../core/geometry/contour';
import { mirrorContour, reverseAxis } from '../../../core/geometry/editing/mirror';
import { computeNesting } from '../../../core/geometry/nesting';
import {
  computeDistance,
  createPolarPoint,
  interpolatePoints,
  type Point,
} from '../../../core/geometry/point';
import {
  computeTotalLength,
  sampleSegments,
  type EdgeSample,
} from '../../../core/geometry/sampleSegments';
import { createAxisRefiner, type ScoredAxis } from './refineAxis';

/** Voting is quadratic in this count. Fewer samples miss small features. */
const SAMPLE_COUNT = 360;
const ANGLE_BIN_RAD = Math.PI / 60;
/** Lengths are relative to the diagonal of the drawing's bounds. */
const OFFSET_BIN_RATIO = 0.025;
/** Two samples nearer than this give no reliable direction. */
const MIN_PAIR_DISTANCE_RATIO = 0.1;
const MAX_TANGENT_MISMATCH_RAD = (4 * Math.PI) / 180;
/** More candidates find an axis with few votes, and each costs a refinement. */
const CANDIDATE_COUNT = 24;
/** Share of the edges that must land on edges. A lower value accepts more damage, and accidents. */
const MIN_SCORE = 0.5;
const MAX_AXIS_COUNT = 4;
/** The holes of a perforated plate would slow the search and outvote its outline. */
const MAX_CONTOUR_COUNT = 60;
/** Covers the spread of equal holes in a trace. */
const EQUAL_LENGTH_RATIO = 1.1;

/** Hough transform: each pair of samples with mirrored tangents votes for its perpendicular bisector. */
function voteForAxes(samples: readonly EdgeSample[], center: Point, size: number): Line[] {
  const bins = new Map<string, { axis: Line; voteCount: number }>();
  samples.forEach((first, index) => {
    for (const second of samples.slice(index + 1)) {
      const chordRad = Math.atan2(second.point.y - first.point.y, second.point.x - first.point.x);
      const mismatch = Math.abs(Math.sin(first.tangentRad + second.tangentRad - 2 * chordRad));
      if (
        mismatch > MAX_TANGENT_MISMATCH_RAD ||
        computeDistance(first.point, second.point) < MIN_PAIR_DISTANCE_RATIO * size
      ) {
        continue;
      }
      const angleIndex = Math.round((chordRad + 1.5 * Math.PI) / ANGLE_BIN_RAD);
      const angleRad = (angleIndex % Math.round(Math.PI / ANGLE_BIN_RAD)) * ANGLE_BIN_RAD;
      const middle = interpolatePoints(first.point, second.point, 0.5);
      const offsetStep = OFFSET_BIN_RATIO * size;
      const offsetIndex = Math.round(
        computeLineOffset({ origin: center, angleRad }, middle) / offsetStep,
      );
      const key = `${angleRad} ${offsetIndex}`;
      const origin = createPolarPoint(center, offsetIndex * offsetStep, angleRad + Math.PI / 2);
      bins.set(key, { axis: { origin, angleRad }, voteCount: (bins.get(key)?.voteCount ?? 0) + 1 });
    }
  });
  return [...bins.values()]
    .sort((first, second) => second.voteCount - first.voteCount)
    .slice(0, CANDIDATE_COUNT)
    .map(({ axis }) => axis);
}

function removeDuplicates(bestFirst: readonly ScoredAxis[], size: number): Line[] {
  const axes: Line[] = [];
  for (const { axis } of bestFirst) {
    const isKnown = axes.some(
      (known) =>
        Math.abs(Math.sin(known.angleRad - axis.angleRad)) < ANGLE_BIN_RAD &&
        Math.abs(computeLineOffset(known, axis.origin)) < OFFSET_BIN_RATIO * size,
    );
    if (!isKnown) {
      axes.push(axis);
    }
  }
  return axes;
}

/** Returns the longest contours. A set of equal ones is kept or dropped whole, which keeps symmetry. */
function selectMainContours(contours: readonly Contour[]): readonly Contour[] {
  const lengths = contours.map((contour) => computeTotalLength(getSegments(contour)));
  const cutoffLength = [...lengths].sort((first, second) => second - first).at(MAX_CONTOUR_COUNT);
  return contours.filter((_, index) => lengths[index] > (cutoffLength ?? 0) * EQUAL_LENGTH_RATIO);
}

function computeMirroredArea(contours: readonly Contour[], axis: Line): number {
  const loops = contours
    .flatMap((contour) => mirrorContour(contour, axis))
    .filter(({ closed }) => closed);
  return computeNesting(loops).reduce(
    (area, { depth }, index) =>
      area + (depth === 0 ? Math.abs(computeSignedArea(loops[index])) : 0),
    0,
  );
}

/**
 * Returns the axes about which most of `allContours` is symmetric, best first. A break removes
 * material, so each axis is directed to have the side with the larger outline on its left.
 */
export function findSymmetryAxes(allContours: readonly Contour[]): Line[] {
  const contours = selectMainContours(allContours);
  const segments = contours.flatMap(getSegments);
  const bounds = computeBounds(contours);
  const size = Math.hypot(bounds.width, bounds.height);
  if (size === 0) {
    return [];
  }
  const samples = sampleSegments(segments, computeTotalLength(segments) / SAMPLE_COUNT);
  const scoredAxes = voteForAxes(samples, getBoundsCenter(bounds), size)
    .map(createAxisRefiner(segments, samples, size))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((first, second) => second.score - first.score);
  return removeDuplicates(scoredAxes, size)
    .slice(0, MAX_AXIS_COUNT)
    .map((axis) =>
      computeMirroredArea(contours, axis) >= computeMirroredArea(contours, reverseAxis(axis))
        ? axis
        : reverseAxis(axis),
    );
}
