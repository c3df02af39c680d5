import type { Matrix3 } from '../../../core/geometry/matrix3';
import type { Polyline } from '../../contours/Polyline';
import type { RgbaImage } from '../../photos/RgbaImage';
import type { PhotoRaster } from '../image/Raster';
import { traceBoundary } from '../image/traceBoundary';
import { createEdgePath } from './EdgePath';
import { refineBoundary } from './refineEdges';
import { removeWalls } from './removeWalls';
import { removeSmallRegions } from './selectRegions';

export function traceTopFace(
  image: RgbaImage,
  mask: PhotoRaster,
  topToBottom: Matrix3,
  minAreaPx2: number,
): Polyline[] {
  const paths = removeSmallRegions(mask, minAreaPx2).map((component) =>
    createEdgePath(traceBoundary(mask, component), mask.cellSizePx * 0.8),
  );
  removeWalls(image, mask, paths, topToBottom);
  return removeSmallRegions(mask, minAreaPx2).map((component) => ({
    closed: true,
    coordinates: refineBoundary(
      image,
      traceBoundary(mask, component),
      topToBottom,
      mask.cellSizePx,
    ),
  }));
}
