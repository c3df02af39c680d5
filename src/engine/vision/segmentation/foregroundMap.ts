import { clampValue } from '../../../core/clampValue';
import { computeQuantile } from '../../../core/statistics';
import { applyMajorityFilter } from '../image/majorityFilter';
import { paintPolygon } from '../image/paintRaster';
import { createPhotoRaster, type PhotoRaster } from '../image/Raster';
import type { ReducedImage } from '../image/reduceImage';
import { fitBackgroundModel } from './backgroundModel';
import { classifyRegions } from './classifyRegions';
import { removeBorderClutter, removePatternChips, removeRuler } from './clutter';
import { drawSamples } from './colorMixture';
import { describeScene, type Scene } from './describeScene';
import { computeContrast, getColor } from './logColor';
import { Regions } from './Regions';
import { rasterizeSearchArea, type SearchArea } from './searchArea';

/** The selected regions fill the upper half of the map's range, and the others the lower half. */
const AUTOMATIC_THRESHOLD = 127;
const SAMPLE_COUNT = 500;
/** The map spans the contrasts from this quantile of the background to this quantile of the part. */
const CONTRAST_QUANTILE = 0.95;
/** Keeps the scale finite when no part was found. */
const MIN_CONTRAST_RANGE = 0.05;

/** How clearly each cell belongs to a part, from 0 to 255. */
export interface ForegroundMap extends PhotoRaster {
  readonly automaticThreshold: number;
}

/** Returns each superpixel's contrast with the background, scaled to 0–127. */
function rankSuperpixels(scene: Scene, isSelected: Uint8Array): Uint8Array {
  const { relativeColors, backgroundWeights, superpixels } = scene;
  const getContrast = (index: number): number => computeContrast(getColor(relativeColors, index));
  const partWeights = superpixels.cellCounts.map((count, index) => count * isSelected[index]);
  const [minContrast, maxContrast] = [backgroundWeights, partWeights].map((weights) =>
    computeQuantile(drawSamples(weights, SAMPLE_COUNT).map(getContrast), CONTRAST_QUANTILE),
  );
  const range = Math.max(MIN_CONTRAST_RANGE, maxContrast - minContrast);
  return isSelected.map(
    (_, index) =>
      AUTOMATIC_THRESHOLD * clampValue((getContrast(index) - minContrast) / range, 0, 1),
  );
}

/** Adds the entry of `values` for each cell's superpixel to `target`. */
function addByLabel(target: Uint8Array, labels: Int32Array, values: Uint8Array): void {
  for (let cell = 0; cell < labels.length; cell++) {
    if (labels[cell] >= 0) {
      target[cell] += values[labels[cell]];
    }
  }
}

/** Turns `mask` in place into a map that gives it back at the automatic threshold. */
function convertToMap(mask: PhotoRaster): ForegroundMap {
  const { values } = mask;
  for (let cell = 0; cell < values.length; cell++) {
    values[cell] *= AUTOMATIC_THRESHOLD + 1;
  }
  return { ...mask, automaticThreshold: AUTOMATIC_THRESHOLD };
}

/**
 * Segments the parts in `searchArea`. Within the selection and outside it, cells are ranked by their
 * contrast, so a lower threshold adds shadows and faint objects, and a higher one drops faint regions.
 */
export function createForegroundMap(image: ReducedImage, searchArea: SearchArea): ForegroundMap {
  const area = rasterizeSearchArea(image, searchArea);
  const scene = describeScene(image, area);
  const regions = new Regions(scene, fitBackgroundModel(scene));
  const selection = classifyRegions(regions);
  const isSelected = new Uint8Array(regions.labels.length).map(
    (_, index) => selection[regions.labels[index]],
  );
  const mask = createPhotoRaster(image);
  addByLabel(mask.values, scene.superpixels.labels, isSelected);
  if (scene.isTextured) {
    applyMajorityFilter(mask);
    removePatternChips(mask);
  }
  removeBorderClutter(mask, area);
  if (searchArea.rulerLine) {
    removeRuler(mask, searchArea.rulerLine);
  }
  const map = convertToMap(mask);
  addByLabel(map.values, scene.superpixels.labels, rankSuperpixels(scene, isSelected));
  return map;
}

/** Returns the map of artwork that `renderAlpha` drew: its darkness, up to the image's edge. */
export function createCutoutMap(
  image: ReducedImage,
  { excludedPolygon }: SearchArea,
): ForegroundMap {
  const map = createPhotoRaster(image);
  for (let cell = 0; cell < map.values.length; cell++) {
    map.values[cell] = 255 - image.data[cell * 4];
  }
  paintPolygon(map, excludedPolygon ?? [], 0);
  return { ...map, automaticThreshold: AUTOMATIC_THRESHOLD };
}
