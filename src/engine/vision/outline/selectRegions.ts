import { labelComponents, paintComponent, type Component } from '../image/labelComponents';
import { createPhotoRaster, type PhotoRaster } from '../image/Raster';

/** Bounds the time and the size of the result on a noisy photo. The largest regions stay. */
const MAX_REGION_COUNT = 3000;

/** Returns the mask of the cells of `map` above `threshold`. */
export function thresholdMap(map: PhotoRaster, threshold: number): PhotoRaster {
  const mask = createPhotoRaster(map);
  const source = map.values;
  const target = mask.values;
  // Most of a map is 0, so groups of four cells are skipped at once.
  const groups = new Int32Array(source.buffer, source.byteOffset, source.length >> 2);
  for (let group = 0; group * 4 < source.length; group++) {
    if (group === groups.length || groups[group] !== 0) {
      for (let cell = group * 4; cell < Math.min(source.length, group * 4 + 4); cell++) {
        target[cell] = source[cell] > threshold ? 1 : 0;
      }
    }
  }
  return mask;
}

/** Returns the parts and holes of `mask`. Each has one boundary. */
export function findRegions(mask: PhotoRaster): Component[] {
  return labelComponents(mask).filter(({ value, parent }) => value === 1 || parent !== null);
}

/** Erases the parts and fills the holes of `mask` below `minAreaPx2`. Returns those that remain. */
export function removeSmallRegions(mask: PhotoRaster, minAreaPx2: number): Component[] {
  const regions = findRegions(mask);
  const largeRegions = new Set(
    regions
      .filter(({ cellCount }) => cellCount * mask.cellSizePx ** 2 >= minAreaPx2)
      .sort((first, second) => second.cellCount - first.cellCount)
      .slice(0, MAX_REGION_COUNT),
  );
  const smallRegions = regions.filter((region) => !largeRegions.has(region));
  for (const region of smallRegions) {
    // Parents come first, so a region inside a removed one takes the value that its parent now has.
    paintComponent(mask, region, region.parent ? mask.values[region.parent.firstCell] : 0);
  }
  return smallRegions.length > 0 ? findRegions(mask) : regions;
}
