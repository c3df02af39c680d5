import type { PartGuide } from '../../core/vector/partGuide';
import { computeHistogram, type PhotoAnalysis } from '../vision/analyzePhoto';
import {
  labelComponents,
  paintComponent,
  visitCells,
  type Component,
} from '../vision/image/labelComponents';
import { paintPolygon, paintStroke } from '../vision/image/paintRaster';
import { createPhotoRaster, type PhotoRaster } from '../vision/image/Raster';
import { thresholdMap } from '../vision/outline/selectRegions';
import { convertToLogColor } from '../vision/segmentation/logColor';
import { rasterizeSearchArea, WHOLE_PHOTO } from '../vision/segmentation/searchArea';
import { dilateRaster } from '../vision/sketch/morphology';
import { segmentGuidedPart, type GuideZones } from './segmentGuidedPart';

/** Margins around a guide, as shares of the square root of its area: its error, and its context. */
const REACH_SHARE = 0.12;
const CONTEXT_SHARE = 0.4;
/** The width of the rim, in the same measure. It must fit inside a gasket's wall. */
const RIM_SHARE = 0.04;
/** The automatic region is kept when this share of it is within reach, and it fills enough of the guide. */
const MIN_CONTAINED_SHARE = 0.98;
/** Low, because a guide often includes a hard shadow. A lower value accepts a fragment of the part. */
const MIN_FILLED_SHARE = 0.6;
/** A piece with a smaller share of the largest piece's area is clutter beside the part. */
const MIN_PIECE_SHARE = 0.15;

function countCells({ values }: PhotoRaster): number {
  return values.reduce((cellCount, value) => cellCount + value, 0);
}

function countCellsInside(component: Component, mask: PhotoRaster): number {
  let cellCount = 0;
  visitCells(component, (cell) => (cellCount += mask.values[cell]));
  return cellCount;
}

function createZones(grid: PhotoRaster, { outline }: PartGuide): GuideZones {
  const guide = createPhotoRaster(grid);
  paintPolygon(guide, outline, 1);
  const size = Math.sqrt(countCells(guide));
  const context = dilateRaster(guide, Math.ceil(CONTEXT_SHARE * size));
  rasterizeSearchArea(grid, WHOLE_PHOTO).values.forEach((value, cell) => {
    context.values[cell] &= value;
  });
  const rim = createPhotoRaster(grid);
  paintStroke(rim, outline, Math.ceil(RIM_SHARE * size) * grid.cellSizePx, 1);
  return { guide, rim, reach: dilateRaster(guide, Math.ceil(REACH_SHARE * size)), context };
}

/** Returns the regions of the automatic segmentation that make up the guided part, or null. */
function findAutomaticPart(
  components: readonly Component[],
  { guide, reach }: GuideZones,
): PhotoRaster | null {
  const pieces = components.filter(
    (component) =>
      component.value === 1 &&
      countCellsInside(component, reach) >= MIN_CONTAINED_SHARE * component.cellCount,
  );
  const holes = components.filter(({ parent }) => parent !== null && pieces.includes(parent));
  const filledCellCount = [...pieces, ...holes].reduce(
    (cellCount, component) => cellCount + countCellsInside(component, guide),
    0,
  );
  if (filledCellCount < MIN_FILLED_SHARE * countCells(guide)) {
    return null;
  }
  const mask = createPhotoRaster(guide);
  pieces.forEach((piece) => paintComponent(mask, piece, 1));
  return mask;
}

function listMainPieces(mask: PhotoRaster): Component[] {
  const pieces = labelComponents(mask).filter(({ value }) => value === 1);
  const maxCellCount = pieces.reduce((max, { cellCount }) => Math.max(max, cellCount), 0);
  return pieces.filter(({ cellCount }) => cellCount >= MIN_PIECE_SHARE * maxCellCount);
}

/**
 * Returns `analysis` with only the guided parts in its foreground. A part that the automatic
 * segmentation already separated is kept as it is, because that one also models shadows and walls.
 */
export function applyGuides(analysis: PhotoAnalysis, guides: readonly PartGuide[]): PhotoAnalysis {
  if (guides.length === 0 || analysis.subject !== 'part') {
    return analysis;
  }
  const { automaticThreshold, values: automaticValues } = analysis.map;
  const components = labelComponents(thresholdMap(analysis.map, automaticThreshold));
  const map = { ...createPhotoRaster(analysis.map), automaticThreshold };
  for (const guide of guides) {
    const zones = createZones(analysis.map, guide);
    const mask =
      findAutomaticPart(components, zones) ??
      segmentGuidedPart(convertToLogColor(analysis.reducedImage), zones);
    // A lower threshold still adds the faint regions near the part.
    zones.reach.values.forEach((isWithinReach, cell) => {
      const faintValue = isWithinReach * Math.min(automaticValues[cell], automaticThreshold);
      map.values[cell] = Math.max(map.values[cell], faintValue);
    });
    for (const piece of listMainPieces(mask)) {
      visitCells(piece, (cell) => {
        map.values[cell] = automaticValues[cell] > automaticThreshold ? automaticValues[cell] : 255;
      });
    }
  }
  return { ...analysis, map, histogram: computeHistogram(map) };
}
