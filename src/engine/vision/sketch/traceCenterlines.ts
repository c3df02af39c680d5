import { computePolylineLength, type Polyline } from '../../contours/Polyline';
import type { RgbaImage } from '../../photos/RgbaImage';
import type { PhotoRaster } from '../image/Raster';
import { findStrokes } from './findStrokes';
import { refineCenterline } from './refineCenterline';

interface CenterlineOptions {
  /** 0–255. Cells of the ink map above it are ink. */
  readonly threshold: number;
  /** Strokes with less ink area are dropped. */
  readonly minAreaPx2: number;
}

/** Returns the sub-pixel centreline of each pen stroke in photo pixels (y down), longest first. */
export function traceCenterlines(
  image: RgbaImage,
  inkMap: PhotoRaster,
  { threshold, minAreaPx2 }: CenterlineOptions,
): Polyline[] {
  const { polylines, strokeWidthPx } = findStrokes(inkMap, threshold);
  return polylines
    .map((polyline) => ({ polyline, lengthPx: computePolylineLength(polyline) }))
    .filter(({ lengthPx }) => lengthPx * strokeWidthPx >= minAreaPx2)
    .sort((first, second) => second.lengthPx - first.lengthPx)
    .map(({ polyline }) => refineCenterline(image, polyline, strokeWidthPx));
}
