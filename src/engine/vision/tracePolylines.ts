import { createPolygon, getSegments } from '../../core/geometry/contour';
import type { Point } from '../../core/geometry/point';
import { computeSegmentDistance } from '../../core/geometry/segment';
import type { RegionCorrection, TraceSettings } from '../../core/vector/traceSettings';
import { getPoints, type Polyline } from '../contours/Polyline';
import type { PhotoAnalysis } from './analyzePhoto';
import { applyCorrections } from './outline/corrections';
import { removeSmallRegions, thresholdMap } from './outline/selectRegions';
import { traceTopFace } from './outline/traceTopFace';
import type { PartProjection } from './outline/wallGeometry';
import { BORDER_CELL_COUNT } from './segmentation/searchArea';
import { traceCenterlines } from './sketch/traceCenterlines';

/** A disc four cells across: about 1.3 mm in a typical photo. Smaller regions have no shape. */
const AUTOMATIC_MIN_CELL_COUNT = 12;
/** Edge refinement moves a point that lies on the search area's border by up to this many cells. */
const BORDER_TOLERANCE_CELLS = 2;

/** The settings that choose the regions, with their automatic values resolved. */
interface RegionSettings {
  readonly threshold: number;
  readonly minAreaPx2: number;
  readonly corrections: readonly RegionCorrection[];
}

export function resolveRegionSettings(
  { map }: PhotoAnalysis,
  settings: TraceSettings,
): RegionSettings {
  return {
    threshold: settings.threshold ?? map.automaticThreshold,
    minAreaPx2: settings.minAreaPx2 ?? AUTOMATIC_MIN_CELL_COUNT * map.cellSizePx ** 2,
    corrections: settings.corrections,
  };
}

/**
 * Returns the closed sub-pixel boundaries of the parts and their holes, in photo pixels. They follow
 * the top face, which is the whole silhouette when `projection` has no walls.
 */
export function traceSilhouettes(
  { image, reducedImage, map }: PhotoAnalysis,
  { threshold, minAreaPx2, corrections }: RegionSettings,
  projection: PartProjection,
): Polyline[] {
  const mask = thresholdMap(map, threshold);
  const regions = removeSmallRegions(mask, minAreaPx2);
  const brushMask = applyCorrections(
    { mask, map, image: reducedImage, hasHoles: true },
    corrections,
  );
  // A region that the user kept or painted stays, even below a large minimum area.
  const sliverAreaPx2 = Math.min(minAreaPx2, AUTOMATIC_MIN_CELL_COUNT * map.cellSizePx ** 2);
  const correctedRegions =
    corrections.length > 0 ? removeSmallRegions(mask, sliverAreaPx2) : regions;
  return traceTopFace({ ...projection, image, mask, brushMask }, correctedRegions, sliverAreaPx2);
}

/** Returns the centrelines of the pen strokes, in photo pixels. */
export function traceStrokes(
  { image, reducedImage, map }: PhotoAnalysis,
  settings: RegionSettings,
): Polyline[] {
  const { threshold, corrections } = settings;
  if (corrections.length === 0) {
    return traceCenterlines(image, map, settings);
  }
  const mask = thresholdMap(map, threshold);
  applyCorrections({ mask, map, image: reducedImage, hasHoles: false }, corrections);
  const values = map.values.map((value, cell) =>
    mask.values[cell] === Number(value > threshold) ? value : 255 * mask.values[cell],
  );
  return traceCenterlines(image, { ...map, values }, settings);
}

/** Returns whether an outline reaches the edge of the photo or of its sheet, and may be cut off. */
export function touchesBorder(
  { map, searchArea }: PhotoAnalysis,
  polylines: readonly Polyline[],
): boolean {
  const marginPx = (BORDER_CELL_COUNT + BORDER_TOLERANCE_CELLS) * map.cellSizePx;
  const maxXPx = map.width * map.cellSizePx - marginPx;
  const maxYPx = map.height * map.cellSizePx - marginPx;
  const sheetCorners = (searchArea.includedPolygon ?? []).map(({ xPx, yPx }) => ({
    x: xPx,
    y: yPx,
  }));
  const sheetSides = getSegments(createPolygon(sheetCorners));
  const isOnBorder = (point: Point): boolean =>
    Math.min(point.x, point.y) < marginPx ||
    point.x > maxXPx ||
    point.y > maxYPx ||
    sheetSides.some(
      (side) => computeSegmentDistance(side, point) < BORDER_TOLERANCE_CELLS * map.cellSizePx,
    );
  return polylines.some((polyline) => getPoints(polyline).some(isOnBorder));
}
