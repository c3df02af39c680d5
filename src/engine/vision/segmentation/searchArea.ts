import type { Quadrilateral, Reference } from '../../../core/calibration/calibration';
import { computeSideVectors, createQuadrilateral } from '../../../core/calibration/quadrilateral';
import { computeSignedArea } from '../../../core/geometry/area';
import { createPolygon } from '../../../core/geometry/contour';
import { computeCrossProduct, type ImagePoint } from '../../../core/geometry/point';
import { paintPolygon } from '../image/paintRaster';
import { createPhotoRaster, type PhotoRaster } from '../image/Raster';

/** The edge filters need this many cells on each side. */
export const BORDER_CELL_COUNT = 2;

/** Where a part can be. Both polygons are in photo pixels. */
export interface SearchArea {
  /** The sheet or frame that the part lies on, or null for the whole photo. */
  readonly includedPolygon: readonly ImagePoint[] | null;
  /** The reference beside the part. */
  readonly excludedPolygon: readonly ImagePoint[] | null;
  /** The ends of a line that may lie on a ruler. */
  readonly rulerLine?: readonly ImagePoint[];
}

export const WHOLE_PHOTO: SearchArea = { includedPolygon: null, excludedPolygon: null };

/** Moves each side of the convex `corners` outwards by `distancePx`, or inwards when negative. */
function offsetQuadrilateral(corners: Quadrilateral, distancePx: number): Quadrilateral {
  const directions = computeSideVectors(corners).map(({ x, y }) => {
    const length = Math.hypot(x, y);
    return { x: x / length, y: y / length };
  });
  return createQuadrilateral((index) => {
    const incoming = directions[(index + 3) % 4];
    const outgoing = directions[index];
    const reach = distancePx / Math.abs(computeCrossProduct(incoming, outgoing));
    return {
      xPx: corners[index].xPx + reach * (incoming.x - outgoing.x),
      yPx: corners[index].yPx + reach * (incoming.y - outgoing.y),
    };
  });
}

/** Returns the mask of the cells of `grid` that lie in the search area. */
export function rasterizeSearchArea(
  grid: Omit<PhotoRaster, 'values'>,
  { includedPolygon, excludedPolygon }: SearchArea,
): PhotoRaster {
  const mask = createPhotoRaster(grid, includedPolygon ? 0 : 1);
  if (includedPolygon) {
    paintPolygon(mask, includedPolygon, 1);
  }
  if (excludedPolygon) {
    paintPolygon(mask, excludedPolygon, 0);
  }
  const { width, height, values } = mask;
  values.fill(0, 0, BORDER_CELL_COUNT * width);
  values.fill(0, Math.max(0, height - BORDER_CELL_COUNT) * width);
  for (let y = 1; y < height; y++) {
    values.fill(0, y * width - BORDER_CELL_COUNT, y * width + BORDER_CELL_COUNT);
  }
  return mask;
}

/** Clears a sheet's curled edge and the error of user-placed corners, in cells. */
const INSIDE_MARGIN_CELLS = 6;
/** Clears the side wall of a reference, in cells. A part may lie this close to it. */
const OUTSIDE_MARGIN_CELLS = 4;
/** A typed rectangle that covers more of the photo probably lies under the part, not beside it. */
const MIN_FRAME_AREA_FRACTION = 0.2;

/** Returns the areas in which the part can be, most probable first. */
export function listSearchAreas(
  reference: Reference,
  { width, height, cellSizePx }: Omit<PhotoRaster, 'values'>,
): SearchArea[] {
  if (reference.method === 'none') {
    return [WHOLE_PHOTO];
  }
  if (reference.method === 'ruler') {
    return [{ ...WHOLE_PHOTO, rulerLine: reference.endpoints }];
  }
  const { corners } = reference;
  const includedPolygon = offsetQuadrilateral(corners, -INSIDE_MARGIN_CELLS * cellSizePx);
  const excludedPolygon = offsetQuadrilateral(corners, OUTSIDE_MARGIN_CELLS * cellSizePx);
  const inside = { ...WHOLE_PHOTO, includedPolygon };
  const outside = { ...WHOLE_PHOTO, excludedPolygon };
  if (reference.method !== 'rectangle') {
    return [reference.method === 'paper' ? inside : outside];
  }
  const polygon = createPolygon(corners.map(({ xPx, yPx }) => ({ x: xPx, y: yPx })));
  const areaFraction = Math.abs(computeSignedArea(polygon)) / (width * height * cellSizePx ** 2);
  return areaFraction > MIN_FRAME_AREA_FRACTION ? [inside, outside] : [outside, inside];
}
