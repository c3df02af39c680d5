import { computeSignedArea } from '../../../core/geometry/area';
import { computeBounds, computePointBounds } from '../../../core/geometry/bounds';
import { recognizeCircle } from '../../../core/geometry/circle';
import { getSegments, type Contour } from '../../../core/geometry/contour';
import { flattenContour } from '../../../core/geometry/flatten';
import { createRotation, transformPoint } from '../../../core/geometry/matrix3';
import { computeDistance, type Point } from '../../../core/geometry/point';
import { computeSegmentLength } from '../../../core/geometry/segment';
import { wrapAngle } from './curve';

export const QUARTER_TURN_RAD = Math.PI / 2;
/** Lines within this angle vote for the same direction. */
const DIRECTION_WINDOW_RAD = (1 * Math.PI) / 180;
/** A direction is dominant when its lines make up this fraction of the total length. */
const MIN_DOMINANT_FRACTION = 0.2;
/** Candidates within these fractions of the best are tied, so that noise does not choose among them. */
const SUPPORT_TIE_FRACTION = 0.1;
const DISTANCE_TIE_FRACTION = 0.02;
const AREA_TIE_FRACTION = 0.005;
/** Circles that are closer than this fraction of the drawing's size do not define a direction. */
const MIN_PATTERN_SIZE_FRACTION = 0.1;
const FLATTENING_FRACTION = 0.0005;
const BOX_ANGLE_COUNT = 180;

interface Direction {
  /** Within 45° of the x axis. */
  readonly angleRad: number;
  readonly length: number;
}

function computeDirection(start: Point, end: Point): Direction {
  return {
    angleRad: wrapAngle(Math.atan2(end.y - start.y, end.x - start.x), QUARTER_TURN_RAD),
    length: computeDistance(start, end),
  };
}

function findSmallestAngle(anglesRad: readonly number[]): number {
  return anglesRad.reduce((best, angleRad) =>
    Math.abs(angleRad) < Math.abs(best) ? angleRad : best,
  );
}

/** Returns the direction of the longest line of the family with the most length, if it dominates. */
function findDominantLineAngle(contours: readonly Contour[], totalLength: number): number | null {
  const lines = contours
    .flatMap(getSegments)
    .filter(({ bulge }) => bulge === 0)
    .map(({ start, end }) => computeDirection(start, end))
    .sort((first, second) => second.length - first.length);
  const families: { readonly angleRad: number; length: number }[] = [];
  for (const line of lines) {
    const family = families.find(
      ({ angleRad }) =>
        Math.abs(wrapAngle(angleRad - line.angleRad, QUARTER_TURN_RAD)) <= DIRECTION_WINDOW_RAD,
    );
    if (family) {
      family.length += line.length;
    } else {
      families.push({ ...line });
    }
  }
  const maxLength = Math.max(0, ...families.map(({ length }) => length));
  if (maxLength < MIN_DOMINANT_FRACTION * totalLength) {
    return null;
  }
  const tied = families.filter(({ length }) => length >= (1 - SUPPORT_TIE_FRACTION) * maxLength);
  return findSmallestAngle(tied.map(({ angleRad }) => angleRad));
}

/** Returns the direction between the nearest of the most numerous equal circles: a hole pattern's pitch. */
function findHolePatternAngle(contours: readonly Contour[], size: number): number | null {
  const circles = contours.flatMap((contour) => recognizeCircle(contour) ?? []);
  const pattern = circles
    .map(({ radius }) =>
      circles.filter((other) => Math.abs(other.radius - radius) <= SUPPORT_TIE_FRACTION * radius),
    )
    .reduce((largest, group) => (group.length > largest.length ? group : largest), []);
  const members = pattern.length > 1 ? pattern : circles;
  const pitches = members
    .flatMap(({ center }, index) =>
      members.slice(index + 1).map((other) => computeDirection(center, other.center)),
    )
    .filter(({ length }) => length >= MIN_PATTERN_SIZE_FRACTION * size);
  if (pitches.length === 0) {
    return null;
  }
  const minLength = pitches.reduce((minimum, { length }) => Math.min(minimum, length), Infinity);
  const tied = pitches.filter(({ length }) => length <= (1 + DISTANCE_TIE_FRACTION) * minLength);
  return findSmallestAngle(tied.map(({ angleRad }) => angleRad));
}

/** Returns the direction of the minimum-area bounding box, searched in steps of half a degree. */
function findMinimumBoxAngle(contour: Contour, size: number): number {
  if (recognizeCircle(contour)) {
    return 0;
  }
  const points = flattenContour(contour, { tolerance: FLATTENING_FRACTION * size });
  const boxes = Array.from({ length: BOX_ANGLE_COUNT }, (_, index) => {
    const angleRad = (index / BOX_ANGLE_COUNT - 0.5) * QUARTER_TURN_RAD;
    const rotation = createRotation(-angleRad);
    const bounds = computePointBounds(points.map((point) => transformPoint(rotation, point)));
    return { angleRad, area: bounds.width * bounds.height };
  });
  const maxTiedArea = (1 + AREA_TIE_FRACTION) * Math.min(...boxes.map(({ area }) => area));
  const localMinima = boxes.filter(
    ({ area }, index) =>
      area <= maxTiedArea &&
      area <= boxes[(index + 1) % BOX_ANGLE_COUNT].area &&
      area <= boxes[(index + BOX_ANGLE_COUNT - 1) % BOX_ANGLE_COUNT].area,
  );
  return findSmallestAngle(localMinima.map(({ angleRad }) => angleRad));
}

/**
 * Returns the counter-clockwise rotation, at most 45°, that puts the dominant lines of `contours`
 * on the axes. Without such lines it aligns the hole pattern, or else the minimum-area box of the
 * largest contour. Returns 0 for an empty or rotationally symmetric drawing such as a washer.
 */
export function computeUprightRotation(contours: readonly Contour[]): number {
  const totalLength = contours
    .flatMap(getSegments)
    .reduce((sum, segment) => sum + computeSegmentLength(segment), 0);
  if (totalLength === 0) {
    return 0;
  }
  const { width, height } = computeBounds(contours);
  const size = Math.hypot(width, height);
  const largest = contours.reduce((best, contour) =>
    Math.abs(computeSignedArea(contour)) > Math.abs(computeSignedArea(best)) ? contour : best,
  );
  const angleRad =
    findDominantLineAngle(contours, totalLength) ??
    findHolePatternAngle(contours, size) ??
    findMinimumBoxAngle(largest, size);
  return 0 - angleRad;
}
