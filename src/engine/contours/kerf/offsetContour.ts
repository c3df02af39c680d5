import type { Polyline } from 'cavalier-contours-js';

import { computeSignedArea, orientCounterClockwise } from '../../../core/geometry/area';
import { recognizeCircle } from '../../../core/geometry/circle';
import { createCircle, type Contour } from '../../../core/geometry/contour';
import { convertToContour, convertToPolyline } from './cavalierPolyline';
import { offsetAsPolygon } from './offsetAsPolygon';
import { isValidOffset } from './verifyOffset';

/** A smaller loop is a pierce, not a cut: a circle of this area is 0.011 mm across. */
const MIN_LOOP_AREA_MM2 = 1e-4;
/** Joins at almost tangent nodes are shorter than this, and would only stall a controller. */
const MIN_SEGMENT_LENGTH_MM = 0.0005;

/** Leaves `polyline` unchanged if merging its short segments would make it cross itself. */
function removeShortSegments(polyline: Polyline): Polyline {
  const merged = polyline.removeRepeatPos(MIN_SEGMENT_LENGTH_MM);
  return merged && !merged.scanForSelfIntersect() ? merged : polyline;
}

/** Returns the offset of counter-clockwise `contour` with its arcs, or null if it cannot be verified. */
function offsetWithArcs(contour: Contour, distanceMm: number): Contour[] | null {
  try {
    const polyline = removeShortSegments(convertToPolyline(contour));
    if (polyline.scanForSelfIntersect()) {
      return null;
    }
    // The library's positive direction is inwards.
    const polylines = polyline.parallelOffset(-distanceMm).map(removeShortSegments);
    const results = polylines.map(convertToContour);
    const isValid =
      isValidOffset(convertToContour(polyline), distanceMm, results) &&
      !polylines.some((result) => result.scanForSelfIntersect());
    return isValid ? results : null;
  } catch {
    // The library throws when one of its internal assertions fails, which is one more invalid result.
    return null;
  }
}

async function computeOffsetLoops(contour: Contour, distanceMm: number): Promise<Contour[]> {
  const circle = recognizeCircle(contour);
  if (circle) {
    return [createCircle(circle.center, Math.max(0, circle.radius + distanceMm))];
  }
  const source = orientCounterClockwise(contour);
  return offsetWithArcs(source, distanceMm) ?? offsetAsPolygon(source, distanceMm);
}

/**
 * Returns the path of the centre of a round tool that runs `distanceMm` outside (positive) or inside
 * (negative) closed `contour`, in either winding. The tool turns on an arc around each corner that
 * it passes on the outside: the part's corner stays sharp, and no mitre reaches into a neighbour.
 *
 * Boundaries are counter-clockwise and pockets clockwise. The result is empty when `contour` collapses.
 */
export async function offsetContour(contour: Contour, distanceMm: number): Promise<Contour[]> {
  const loops = await computeOffsetLoops(contour, distanceMm);
  return loops.filter((loop) => Math.abs(computeSignedArea(loop)) >= MIN_LOOP_AREA_MM2);
}
