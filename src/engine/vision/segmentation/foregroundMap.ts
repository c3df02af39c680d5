import { labelComponents, visitCells } from '../image/labelComponents';
import { createPhotoRaster, type PhotoRaster } from '../image/Raster';
import type { ReducedImage } from '../image/reduceImage';
import { fitBackgroundModel } from './backgroundModel';
import { classifyRegions } from './classifyRegions';
import { computeEdgeMaps } from './edgeMaps';
import { estimateIllumination } from './illumination';
import { convertToLogColor } from './logColor';
import { buildRegionGraph, mergeRegions } from './RegionGraph';
import { rasterizeSearchArea, type SearchArea } from './searchArea';
import { findSuperpixels } from './superpixels';

export interface ForegroundMap extends PhotoRaster {
  readonly automaticThreshold: number;
}

export function createForegroundMap(
  reducedImage: ReducedImage,
  searchArea: SearchArea,
): ForegroundMap {
  const area = rasterizeSearchArea(reducedImage, searchArea);
  const image = convertToLogColor(reducedImage);
  const { gradients, steps } = computeEdgeMaps(image);
  const superpixels = findSuperpixels(image, gradients, area);
  const regions = mergeRegions(
    buildRegionGraph(superpixels, steps, image.width),
    [0.012, 0.02, 0.03, 0.04],
  );
  const illumination = estimateIllumination(image, area, superpixels);
  const { selection, scores } = classifyRegions({
    regions,
    cellCounts: superpixels.cellCounts,
    relativeColors: illumination.relativeColors,
    model: fitBackgroundModel(illumination),
  });
  const mask = createPhotoRaster(reducedImage);
  const map = createPhotoRaster(reducedImage);
  superpixels.labels.forEach((label, cell) => {
    if (label >= 0) {
      mask.values[cell] = selection[regions.labels[label]];
      map.values[cell] = mask.values[cell] * 128 + 63 * (1 + scores[label]);
    }
  });
  const parts = labelComponents(mask).filter(({ value }) => value);
  const maxCount = Math.max(0, ...parts.map(({ cellCount }) => cellCount));
  for (const part of parts.filter(({ cellCount }) => cellCount < maxCount * 0.05)) {
    visitCells(part, (cell) => {
      map.values[cell] -= 128;
    });
  }
  return { ...map, automaticThreshold: 127 };
}
