import { computeDistance, interpolatePoints, type Point } from '../../../core/geometry/point';
import {
  createPolyline,
  getPoints,
  resamplePolyline,
  type Polyline,
} from '../../contours/Polyline';
import type { RgbaImage } from '../../photos/RgbaImage';
import { sampleBrightness } from './brightness';

/** Samples on each side of the skeleton in one profile across the stroke. */
const PROFILE_RADIUS = 9;
/** Half the length of a profile, in stroke widths. It has to reach the paper on both sides. */
const PROFILE_REACH_WIDTHS = 1.25;
const MIN_PROFILE_REACH_PX = 3;
/** A profile with less relative contrast lies in a gap of the stroke. */
const MIN_RIDGE_CONTRAST = 0.06;
/** Points for each stroke width along the centreline. */
const POINTS_PER_WIDTH = 3;

/** Returns the points `reach` steps before and after `index`, fewer near the end of an open stroke. */
function getNeighbors(
  points: readonly Point[],
  index: number,
  reach: number,
  closed: boolean,
): [Point, Point] {
  const count = points.length;
  return closed
    ? [points[(index + reach * (count - 1)) % count], points[(index + reach) % count]]
    : [points[Math.max(0, index - reach)], points[Math.min(count - 1, index + reach)]];
}

/** Applies a binomial filter along the stroke, and keeps the ends of an open one. */
function smoothPoints(points: readonly Point[], closed: boolean): Point[] {
  return points.map((point, index) => {
    const isEnd = !closed && (index === 0 || index === points.length - 1);
    const middle = interpolatePoints(...getNeighbors(points, index, 1, closed), 0.5);
    return isEnd ? point : interpolatePoints(point, middle, 0.5);
  });
}

/**
 * Returns the centroid of the dark ridge in the middle of `profile`, above half of its depth, in
 * samples from the middle. Returns null in a gap, and where the profile runs along another stroke.
 */
function locateRidge(profile: Float32Array): number | null {
  let darkestIndex = PROFILE_RADIUS;
  for (let index = PROFILE_RADIUS >> 1; index <= 1.5 * PROFILE_RADIUS; index++) {
    darkestIndex = profile[index] < profile[darkestIndex] ? index : darkestIndex;
  }
  const paperLevel = profile.reduce((maximum, level) => Math.max(maximum, level));
  const halfLevel = (paperLevel + profile[darkestIndex]) / 2;
  if (paperLevel - profile[darkestIndex] <= MIN_RIDGE_CONTRAST * paperLevel) {
    return null;
  }
  let firstIndex = darkestIndex;
  while (profile[firstIndex - 1] < halfLevel) {
    firstIndex--;
  }
  let weightSum = 0;
  let moment = 0;
  let index = firstIndex;
  for (; profile[index] < halfLevel; index++) {
    weightSum += halfLevel - profile[index];
    moment += (halfLevel - profile[index]) * (index - PROFILE_RADIUS);
  }
  return firstIndex > 0 && index < profile.length ? moment / weightSum : null;
}

/** Moves the skeleton line `stroke` to the middle of the ink in the full-resolution `image`. */
export function refineCenterline(
  image: RgbaImage,
  stroke: Polyline,
  strokeWidthPx: number,
): Polyline {
  const { closed } = stroke;
  const spacingPx = Math.max(1, strokeWidthPx / POINTS_PER_WIDTH);
  const points = smoothPoints(getPoints(resamplePolyline(stroke, spacingPx)), closed);
  const stepPx =
    Math.max(MIN_PROFILE_REACH_PX, PROFILE_REACH_WIDTHS * strokeWidthPx) / PROFILE_RADIUS;
  const profile = new Float32Array(2 * PROFILE_RADIUS + 1);
  const refinedPoints = points.map((point, index) => {
    const [previous, next] = getNeighbors(points, index, POINTS_PER_WIDTH, closed);
    const scale = stepPx / (computeDistance(previous, next) || 1);
    const stepX = (previous.y - next.y) * scale;
    const stepY = (next.x - previous.x) * scale;
    for (let step = -PROFILE_RADIUS; step <= PROFILE_RADIUS; step++) {
      const xPx = point.x + step * stepX;
      profile[step + PROFILE_RADIUS] = sampleBrightness(image, xPx, point.y + step * stepY);
    }
    const ridge = locateRidge(profile) ?? 0;
    return { x: point.x + ridge * stepX, y: point.y + ridge * stepY };
  });
  return createPolyline(smoothPoints(refinedPoints, closed), closed);
}
