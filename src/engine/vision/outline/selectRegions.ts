import type { ImagePoint } from '../../../core/geometry/point';
import type { RegionCorrection } from '../../../core/vector/traceSettings';
import {
  containsCell,
  labelComponents,
  paintComponent,
  type Component,
} from '../image/labelComponents';
import { paintStroke } from '../image/paintRaster';
import { createPhotoRaster, type PhotoRaster } from '../image/Raster';

/** Bounds the time and the size of the result on a noisy photo. The largest regions stay. */
const MAX_REGION_COUNT = 300;

export function thresholdMap(map: PhotoRaster, threshold: number): PhotoRaster {
  const mask = createPhotoRaster(map);
  for (let cell = 0; cell < map.values.length; cell++) {
    mask.values[cell] = map.values[cell] > threshold ? 1 : 0;
  }
  return mask;
}

export function removeSmallRegions(mask: PhotoRaster, minAreaPx2: number): Component[] {
  const components = labelComponents(mask).filter(({ value, parent }) => value || parent);
  const cellCounts = components.map(({ cellCount }) => cellCount).sort((a, b) => b - a);
  const minCellCount = Math.max(
    minAreaPx2 / mask.cellSizePx ** 2,
    (cellCounts[MAX_REGION_COUNT] ?? 0) + 1,
  );
  const small = components.filter(({ cellCount }) => cellCount < minCellCount);
  for (const component of small) {
    paintComponent(mask, component, 1 - component.value);
  }
  return small.length
    ? labelComponents(mask).filter(({ value, parent }) => value || parent)
    : components;
}
