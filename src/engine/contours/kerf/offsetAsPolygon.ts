import { createPolygon, type Contour } from '../../../core/geometry/contour';
import { flattenContour } from '../../../core/geometry/flatten';
import { runWithHandles } from '../../solids/handleScope';
import { loadManifold } from '../../solids/manifoldModule';
import { convertToVectors, readPolygons } from '../../solids/polygon';

/** Chord error of the input and of the round joins. Smaller values give more vertices. */
const CHORD_TOLERANCE_MM = 0.002;
const MIN_JOIN_SEGMENT_COUNT = 16;
/** Removes the vertices that clipping leaves almost on a line. */
const SIMPLIFY_TOLERANCE_MM = 0.0005;

function computeJoinSegmentCount(radiusMm: number): number {
  const halfStepRad = Math.acos(Math.max(0, 1 - CHORD_TOLERANCE_MM / radiusMm));
  return Math.max(MIN_JOIN_SEGMENT_COUNT, Math.ceil(Math.PI / halfStepRad));
}

/**
 * Offsets the region that `contour` winds around, with Manifold's polygon offset. It accepts
 * self-intersections, but replaces arcs with lines. Pockets in the result are clockwise.
 */
export async function offsetAsPolygon(contour: Contour, distanceMm: number): Promise<Contour[]> {
  const manifold = await loadManifold();
  const points = convertToVectors(flattenContour(contour, { tolerance: CHORD_TOLERANCE_MM }));
  return runWithHandles((trackHandle) => {
    // Manifold fills only counter-clockwise loops, and a figure of eight has one of each winding.
    const forward = trackHandle(new manifold.CrossSection([points]));
    const backward = trackHandle(new manifold.CrossSection([[...points].reverse()]));
    const region = trackHandle(forward.add(backward));
    const segmentCount = computeJoinSegmentCount(Math.abs(distanceMm));
    const offset = trackHandle(region.offset(distanceMm, 'Round', undefined, segmentCount));
    return readPolygons(trackHandle(offset.simplify(SIMPLIFY_TOLERANCE_MM))).map(createPolygon);
  });
}
