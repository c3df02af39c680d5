import { getSegments, type Contour, type Segment } from '../../../core/geometry/contour';
import { createPolarPoint, type Point } from '../../../core/geometry/point';
import {
  computeSegmentDistance,
  computeSegmentPoint,
  computeTangentAngle,
} from '../../../core/geometry/segment';
import { convertToPolyline } from './cavalierPolyline';

/** Largest accepted error of a cut path: far below any cutter's, and above the library's epsilons. */
const OFFSET_TOLERANCE_MM = 0.001;
const ROUNDING_TOLERANCE_MM = 1e-7;
const SAMPLE_FRACTIONS = [0, 0.25, 0.5, 0.75];

type ProximityTest = (point: Point, radiusMm: number) => boolean;

/** Returns a test of whether closed `contour` passes within a radius of a point, using an R-tree. */
function createProximityTest(contour: Contour): ProximityTest {
  const segments = getSegments(contour);
  const spatialIndex = convertToPolyline(contour).createAabbIndex();
  return (point, radiusMm) =>
    spatialIndex
      .query(point.x - radiusMm, point.y - radiusMm, point.x + radiusMm, point.y + radiusMm)
      .some((index) => computeSegmentDistance(segments[index], point) < radiusMm);
}

/** Returns the points at `distanceMm` to the right of `segment`. */
function sampleParallelCurve(segment: Segment, distanceMm: number): Point[] {
  return SAMPLE_FRACTIONS.map((fraction) =>
    createPolarPoint(
      computeSegmentPoint(segment, fraction),
      distanceMm,
      computeTangentAngle(segment, fraction) - Math.PI / 2,
    ),
  );
}

/**
 * Checks `results` against the definition of the offset of counter-clockwise `source` by
 * `distanceMm` (positive outwards), at samples of every segment: each result is closed and keeps
 * that distance, and each point of the parallel curve that keeps the distance lies on a result.
 */
export function isValidOffset(
  source: Contour,
  distanceMm: number,
  results: readonly Contour[],
): boolean {
  if (results.some(({ closed, vertices }) => !closed || vertices.length < 2)) {
    return false;
  }
  const radiusMm = Math.abs(distanceMm);
  const isNearSource = createProximityTest(source);
  const resultTests = results.map(createProximityTest);
  const keepsDistance = (point: Point): boolean =>
    isNearSource(point, radiusMm + OFFSET_TOLERANCE_MM) &&
    !isNearSource(point, radiusMm - OFFSET_TOLERANCE_MM);
  const isTrimmedOrOnResult = (point: Point): boolean =>
    resultTests.some((isNearResult) => isNearResult(point, OFFSET_TOLERANCE_MM)) ||
    isNearSource(point, radiusMm - ROUNDING_TOLERANCE_MM);
  return (
    results
      .flatMap(getSegments)
      .every((segment) => sampleParallelCurve(segment, 0).every(keepsDistance)) &&
    getSegments(source).every((segment) =>
      sampleParallelCurve(segment, distanceMm).every(isTrimmedOrOnResult),
    )
  );
}
