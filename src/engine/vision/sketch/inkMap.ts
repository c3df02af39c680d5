import { createPhotoRaster, type PhotoRaster } from '../image/Raster';
import type { ReducedImage } from '../image/reduceImage';
import { rasterizeSearchArea, type SearchArea } from '../segmentation/searchArea';
import { getBrightness } from './brightness';
import { findPaper, type Paper } from './findPaper';
import { closeRaster } from './morphology';

/** Half the width of the widest stroke, relative to the photo's long side. Wider marks are objects. */
const MAX_STROKE_RADIUS_FRACTION = 0.02;
/** Ink is at least this much darker than the paper's own grain, on the map's scale. */
const MIN_INK_CONTRAST = 14;
/** Grain reaches this many times the distance from the paper's median to this quantile. */
const GRAIN_FACTOR = 4;
const GRAIN_QUANTILE = 0.8;
/** Position of the threshold between paper and typical ink. Lower keeps faint passages connected. */
const THRESHOLD_FRACTION = 1 / 3;
/** The smallest drawing has this many ink cells for each cell of the long side. */
const MIN_DRAWING_SIZE_FRACTION = 0.4;

/** How much darker each cell is than the paper around it: 0 for paper and 255 for black. */
export interface InkMap extends PhotoRaster {
  readonly automaticThreshold: number;
  readonly paper: Omit<Paper, 'mask'>;
}

/** Returns the first level from `minLevel` up that `fraction` of the cells in that range reach. */
function findQuantileLevel(histogram: Uint32Array, minLevel: number, fraction: number): number {
  const counts = histogram.subarray(minLevel);
  let remainingCount = fraction * counts.reduce((sum, count) => sum + count, 0);
  return (
    minLevel +
    Math.max(
      0,
      counts.findIndex((count) => (remainingCount -= count) <= 0),
    )
  );
}

function computeAutomaticThreshold(histogram: Uint32Array, minDrawingCellCount: number): number {
  // Strokes cover little of the paper, so the lower quantiles describe its grain.
  const paperLevel = findQuantileLevel(histogram, 0, 0.5);
  const grainLevel = findQuantileLevel(histogram, 0, GRAIN_QUANTILE);
  const minThreshold = Math.min(
    254,
    paperLevel + GRAIN_FACTOR * (grainLevel - paperLevel) + MIN_INK_CONTRAST,
  );
  // The darkest marks define the ink, however many cells a fainter ruling or grid covers.
  const markCellCount = histogram.subarray(minThreshold).reduce((sum, count) => sum + count, 0);
  const inkFraction = Math.min(0.5, minDrawingCellCount / markCellCount);
  const inkLevel = findQuantileLevel(histogram, minThreshold, 1 - inkFraction);
  return Math.max(
    minThreshold,
    Math.round(paperLevel + THRESHOLD_FRACTION * (inkLevel - paperLevel)),
  );
}

/**
 * Separates dark strokes from paper by a black top-hat transform. Dividing by the local paper
 * brightness makes a stroke equally strong in light and in shadow.
 */
export function createInkMap(image: ReducedImage, searchArea: SearchArea): InkMap {
  const brightness = createPhotoRaster(image);
  for (let cell = 0; cell < brightness.values.length; cell++) {
    brightness.values[cell] = getBrightness(image, cell);
  }
  const longSide = Math.max(image.width, image.height);
  const radius = Math.ceil(MAX_STROKE_RADIUS_FRACTION * longSide);
  const background = closeRaster(brightness, radius);
  const { mask, ...paper } = findPaper(background, rasterizeSearchArea(image, searchArea));

  const ink = createPhotoRaster(image);
  const histogram = new Uint32Array(256);
  for (let cell = 0; cell < ink.values.length; cell++) {
    if (mask.values[cell]) {
      ink.values[cell] = 255 * (1 - (brightness.values[cell] + 1) / (background.values[cell] + 1));
      histogram[ink.values[cell]]++;
    }
  }
  const automaticThreshold = computeAutomaticThreshold(
    histogram,
    MIN_DRAWING_SIZE_FRACTION * longSide,
  );
  return { ...ink, automaticThreshold, paper };
}
