import { transformPoint } from '../../../../core/geometry/matrix3';
import {
  addVectors,
  computeDistance,
  computeDotProduct,
  scaleVector,
  subtractVectors,
  type Point,
} from '../../../../core/geometry/point';
import type { RgbaImage } from '../../../photos/RgbaImage';
import { findCell } from '../../image/Raster';
import { sampleColors } from '../edgeProfile';
import { computeStrength, findSteps, STEP_REACH_PX } from '../findSteps';
import { CLEARANCE_PX, MIN_RESOLVED_WALL_PX, type PartView } from '../wallGeometry';

/** An edge confirms a point that it passes within this distance. */
const MAX_EDGE_DISTANCE_PX = 1.3;
const PROFILE_REACH_PX = STEP_REACH_PX + Math.ceil(MAX_EDGE_DISTANCE_PX);
const PROFILE_SAMPLE_COUNT = 2 * PROFILE_REACH_PX + 1;
/** The profiles of this many neighbours on each side are averaged, which cancels grain. */
const NEIGHBOR_COUNT = 2;
/** Either edge of a wall can lack contrast, so the fainter one has less weight. */
const FAINTER_EDGE_WEIGHT = 0.35;

/** Returns the unit normals of `points` that leave the part, which lies on their right. */
export function computeNormals(points: readonly Point[]): Point[] {
  return points.map((_, index) => {
    const previous = points[Math.max(0, index - 1)];
    const next = points[Math.min(points.length - 1, index + 1)];
    const distancePx = computeDistance(previous, next) || 1;
    return { x: (next.y - previous.y) / distancePx, y: (previous.x - next.x) / distancePx };
  });
}

/** Returns the strength (0–1) of the edge that passes each of `points` at right angles to its normal. */
function measureStrengths(
  image: RgbaImage,
  points: readonly Point[],
  normals: readonly Point[],
): number[] {
  const stride = PROFILE_SAMPLE_COUNT * 3;
  const profiles = new Float32Array(points.length * stride);
  points.forEach(({ x, y }, index) => {
    const { x: stepX, y: stepY } = normals[index];
    const xPx = x - PROFILE_REACH_PX * stepX;
    const yPx = y - PROFILE_REACH_PX * stepY;
    const line = { xPx, yPx, stepX, stepY, count: PROFILE_SAMPLE_COUNT };
    sampleColors(image, line, profiles, index * stride);
  });
  const colors = new Float32Array(stride);
  return points.map((_, index) => {
    const start = Math.max(0, index - NEIGHBOR_COUNT);
    const end = Math.min(points.length, index + NEIGHBOR_COUNT + 1);
    colors.fill(0);
    const weight = 1 / (end - start);
    for (let neighbor = start; neighbor < end; neighbor++) {
      for (let offset = 0; offset < stride; offset++) {
        colors[offset] += weight * profiles[neighbor * stride + offset];
      }
    }
    let maxContrast = 0;
    for (const { positionPx, contrast } of findSteps(colors, -PROFILE_REACH_PX)) {
      if (Math.abs(positionPx) <= MAX_EDGE_DISTANCE_PX) {
        maxContrast = Math.max(maxContrast, contrast);
      }
    }
    return computeStrength(maxContrast);
  });
}

/**
 * Returns how clearly (0–1) the photo shows the part's top edge at each of `points`, which follow a
 * boundary in photo pixels. Where the wall is in view, its bottom edge counts too.
 */
export function measureEdgeSupport(view: PartView, points: readonly Point[]): number[] {
  const { image, mask, topToBottom } = view;
  const normals = computeNormals(points);
  const bottoms = points.map((point) => transformPoint(topToBottom, point));
  const isPartAt = ({ x, y }: Point): boolean => mask.values[findCell(mask, x, y)] === 1;
  const isBottomVisible = bottoms.map(
    (bottom, index) =>
      computeDotProduct(subtractVectors(bottom, points[index]), normals[index]) >=
        MIN_RESOLVED_WALL_PX &&
      !isPartAt(addVectors(bottom, scaleVector(normals[index], CLEARANCE_PX))),
  );
  const bottomStrengths = isBottomVisible.includes(true)
    ? measureStrengths(image, bottoms, normals)
    : [];
  return measureStrengths(image, points, normals).map((topStrength, index) =>
    isBottomVisible[index]
      ? (1 - FAINTER_EDGE_WEIGHT) * Math.max(topStrength, bottomStrengths[index]) +
        FAINTER_EDGE_WEIGHT * Math.min(topStrength, bottomStrengths[index])
      : topStrength,
  );
}
