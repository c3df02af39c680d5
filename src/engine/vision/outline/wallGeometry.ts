import { computeImageToPlane, type Camera } from '../../../core/calibration/camera';
import {
  IDENTITY_MATRIX,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
  type Matrix3,
} from '../../../core/geometry/matrix3';
import type { EdgePath } from './EdgePath';

/** Returns the homography that moves a pixel of the top face to the pixel of the table below it. */
export function computeTopToBottom(camera: Camera | null, thicknessMm: number): Matrix3 {
  return camera
    ? multiplyMatrices(
        invertMatrix(computeImageToPlane(camera, 0)),
        computeImageToPlane(camera, thicknessMm),
      )
    : IDENTITY_MATRIX;
}

/** The side wall below each point of a path. */
export interface Walls {
  /** From the top edge to the bottom edge in px: x0, y0, x1, y1, … */
  readonly vectors: Float64Array;
  /** Visible width along the path's normal in px. Negative where the part hides its wall. */
  readonly widthsPx: Float64Array;
}

export function computeWalls(path: EdgePath, topToBottom: Matrix3): Walls {
  const { pointCount, coordinates, normals } = path;
  const vectors = new Float64Array(pointCount * 2);
  const widthsPx = new Float64Array(pointCount);
  for (let index = 0; index < pointCount; index++) {
    const top = { x: coordinates[index * 2], y: coordinates[index * 2 + 1] };
    const bottom = transformPoint(topToBottom, top);
    vectors[index * 2] = bottom.x - top.x;
    vectors[index * 2 + 1] = bottom.y - top.y;
    widthsPx[index] =
      vectors[index * 2] * normals[index * 2] + vectors[index * 2 + 1] * normals[index * 2 + 1];
  }
  return { vectors, widthsPx };
}
