import type { CrossSection, ManifoldToplevel } from 'manifold-3d';

import { computeSignedArea } from '../../core/geometry/area';
import { createPolygon, type Contour } from '../../core/geometry/contour';
import { computeNesting } from '../../core/geometry/nesting';
import { runWithHandles, type TrackHandle } from './handleScope';
import { convertToVectors, MIN_AREA_MM2, readPolygons, type Polygon } from './polygon';
import { findContactGroups, type ContactDistances } from './polygonContact';
import { EXPORT_TESSELLATION, tessellateContour } from './tessellation';

/** Opens each point of contact to twice this. It also shrinks the material there by as much. */
const INSET_MM = 0.005;
/** A file's float32 or decimal coordinates could merge nearer points. */
const MERGE_DISTANCE_MM = 0.001;
/** A mitred corner moves by up to twice the inset, so contours further apart stay apart. */
const CONTACT_DISTANCES_MM: ContactDistances = {
  withinPolygon: MERGE_DISTANCE_MM,
  betweenPolygons: 5 * INSET_MM,
};

/** From the largest down, a shape that lies mostly on the region is subtracted, and any other is added. */
function combineShapes(shapes: readonly CrossSection[], trackHandle: TrackHandle): CrossSection {
  return [...shapes]
    .sort((first, second) => second.area() - first.area())
    .reduce((region, shape) => {
      const isHole = trackHandle(region.intersect(shape)).area() > shape.area() / 2;
      return trackHandle(isHole ? region.subtract(shape) : region.add(shape));
    });
}

/** Returns the boundary of the combined `polygons`, moved outwards by `offsetMm`. */
function resolveGroup(
  polygons: readonly Polygon[],
  offsetMm: number,
  manifold: ManifoldToplevel,
): Contour[] {
  return runWithHandles((trackHandle) => {
    const shapes = polygons.map((points) =>
      trackHandle(manifold.CrossSection.nonZero([convertToVectors(points)])),
    );
    const region = trackHandle(combineShapes(shapes, trackHandle).offset(offsetMm, 'Miter'));
    return readPolygons(trackHandle(region.simplify(MERGE_DISTANCE_MM))).map(createPolygon);
  });
}

/**
 * Returns the even-odd region of the closed ones of `contours` as contours that neither cross nor
 * touch, so that its extrusion is manifold in every format. Each group of contours in contact is
 * combined by itself. A contour without contact keeps its arcs.
 */
export function resolveProfile(
  contours: readonly Contour[],
  manifold: ManifoldToplevel,
): Contour[] {
  const closedContours = contours.filter(({ closed }) => closed);
  const polygons = closedContours.map((contour) => tessellateContour(contour, EXPORT_TESSELLATION));
  const groups = findContactGroups(polygons, CONTACT_DISTANCES_MM);
  const indicesInContact = new Set(groups.flat());
  const freeContours = closedContours.filter(
    (contour, index) =>
      !indicesInContact.has(index) && Math.abs(computeSignedArea(contour)) > MIN_AREA_MM2,
  );
  const nesting = groups.length > 0 ? computeNesting(closedContours) : [];
  const resolvedContours = groups.flatMap((group) => {
    const isHole = Math.min(...group.map((index) => nesting[index].depth)) % 2 === 1;
    const groupPolygons = group.map((index) => polygons[index]);
    return resolveGroup(groupPolygons, isHole ? INSET_MM : -INSET_MM, manifold);
  });
  return [...freeContours, ...resolvedContours];
}
