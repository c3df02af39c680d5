import { applyMajorityFilter } from '../image/majorityFilter';
import { createPhotoRaster, type PhotoRaster } from '../image/Raster';
import type { ReducedImage } from '../image/reduceImage';
import { fitBackgroundModel } from './backgroundModel';
import { classifyRegions } from './classifyRegions';
import { describeScene } from './describeScene';
import { Regions } from './Regions';
import { rasterizeSearchArea, type SearchArea } from './searchArea';

export interface ForegroundMap extends PhotoRaster {
  readonly automaticThreshold: number;
}

export function createForegroundMap(
  reducedImage: ReducedImage,
  searchArea: SearchArea,
): ForegroundMap {
  const scene = describeScene(reducedImage, rasterizeSearchArea(reducedImage, searchArea));
  const regions = new Regions(scene, fitBackgroundModel(scene));
  const { selection, scores } = classifyRegions(regions);
  const mask = createPhotoRaster(reducedImage);
  const map = createPhotoRaster(reducedImage);
  const { labels } = scene.superpixels;
  for (let cell = 0; cell < labels.length; cell++)
    if (labels[cell] >= 0) mask.values[cell] = selection[regions.labels[labels[cell]]];
  if (scene.highStep > 0.06) applyMajorityFilter(mask);
  for (let cell = 0; cell < labels.length; cell++)
    if (labels[cell] >= 0)
      map.values[cell] = mask.values[cell] * 128 + 63 * (1 + scores[labels[cell]]);
  return { ...map, automaticThreshold: 127 };
}
