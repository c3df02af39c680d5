import { recognizeCircle } from '../../core/geometry/circle';
import type { Contour } from '../../core/geometry/contour';
import { flattenContour, type FlattenOptions } from '../../core/geometry/flatten';
import { createPolarPoint, type Point } from '../../core/geometry/point';
import { GEAR_ARC_TOLERANCE_MM } from '../../core/presets/gearProfile';

/** Largest distance between an exported mesh and the exact curve. */
const MAX_CURVE_DEVIATION_MM = 0.01;

export interface Tessellation extends Required<FlattenOptions> {
  /** A profile with more points than this is simplified until it has no more. */
  readonly maxProfilePointCount: number;
}

export const EXPORT_TESSELLATION: Tessellation = {
  // A gear's arcs already use part of the deviation.
  tolerance: MAX_CURVE_DEVIATION_MM - GEAR_ARC_TOLERANCE_MM,
  minCircleSegmentCount: 64,
  maxProfilePointCount: Infinity,
};

/** Returns a multiple of 4, so that the polygon has the bounds of the circle. */
export function countCircleSegments(radius: number, tessellation: Tessellation): number {
  const halfStepRad = Math.acos(Math.max(0, 1 - tessellation.tolerance / radius));
  return 4 * Math.ceil(Math.max(tessellation.minCircleSegmentCount, Math.PI / halfStepRad) / 4);
}

export function tessellateContour(contour: Contour, tessellation: Tessellation): Point[] {
  const circle = recognizeCircle(contour);
  if (!circle) {
    return flattenContour(contour, tessellation);
  }
  const segmentCount = countCircleSegments(circle.radius, tessellation);
  return Array.from({ length: segmentCount }, (_, index) =>
    createPolarPoint(circle.center, circle.radius, (2 * Math.PI * index) / segmentCount),
  );
}
