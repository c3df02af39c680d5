import { computeImageToPlane, type Camera } from '../../../core/calibration/camera';
import { clampValue } from '../../../core/clampValue';
import {
  invertMatrix,
  multiplyMatrices,
  transformPoint,
  type Matrix3,
} from '../../../core/geometry/matrix3';
import type { Point } from '../../../core/geometry/point';
import type { RgbaImage } from '../../photos/RgbaImage';
import { findCell, type PhotoRaster } from '../image/Raster';
import { getNormalLine, smoothCyclic, type EdgePath } from './EdgePath';
import { convertToIntensity, sampleColors } from './edgeProfile';

/** The top and bottom edges of a narrower wall blur into one. */
export const MIN_RESOLVED_WALL_PX = 3;
/** A wall receives less light than the top face. */
const WALL_INTENSITY_RATIO = 0.4;
/** A bottom edge is visible when the top face starts at least this far beyond it. */
export const CLEARANCE_PX = 3;
/** Distance from the boundary at which the colours of its two sides are read. */
const SIDE_DISTANCE_PX = 4;
/** The share changes slowly, so it is measured at every third point and then smoothed. */
const SHARE_INTERVAL = 3;
const SHARE_PASS_COUNT = 5;

/** How the camera sees an extruded part. */
export interface PartProjection {
  /** Maps a pixel onto the plane of the top face. */
  readonly imageToTop: Matrix3;
  /** Moves a pixel of the top face to the pixel of the table below it. */
  readonly topToBottom: Matrix3;
}

/** A photo of an extruded part, with the cells that the part covers. */
export interface PartView extends PartProjection {
  readonly image: RgbaImage;
  readonly mask: PhotoRaster;
  /** The cells in which the user painted the boundary, which must stay as it is. */
  readonly brushMask: PhotoRaster | null;
}

export function isPainted({ brushMask }: PartView, xPx: number, yPx: number): boolean {
  return brushMask !== null && brushMask.values[findCell(brushMask, xPx, yPx)] === 1;
}

/** The side wall below each point of a path. */
export interface Walls {
  /** From the top edge to the bottom edge in px: x0, y0, x1, y1, … */
  readonly vectors: Float64Array;
  /** Width along the path's normal in px. Negative where the part hides its wall. */
  readonly widthsPx: Float64Array;
}

/** Returns whether the mask covers the position `distancePx` along the normal from a shifted point. */
export function isCovered(
  mask: PhotoRaster,
  path: EdgePath,
  index: number,
  shift: Point,
  distancePx: number,
): boolean {
  const xPx = path.coordinates[index * 2] + shift.x + distancePx * path.normals[index * 2];
  const yPx = path.coordinates[index * 2 + 1] + shift.y + distancePx * path.normals[index * 2 + 1];
  return mask.values[findCell(mask, xPx, yPx)] === 1;
}

/** Returns whether the far side of a narrow gap hides the point at `shift` from point `index`. */
export function isHidden(mask: PhotoRaster, path: EdgePath, index: number, shift: Point): boolean {
  return isCovered(mask, path, index, shift, CLEARANCE_PX);
}

/** Returns `fraction` of the vector down the wall at point `index`. */
export function getWallVector({ vectors }: Walls, index: number, fraction: number = 1): Point {
  return { x: fraction * vectors[index * 2], y: fraction * vectors[index * 2 + 1] };
}

/** Without a `camera`, the part has no walls. */
export function computePartProjection(camera: Camera | null, thicknessMm: number): PartProjection {
  const imageToTop = computeImageToPlane(camera, thicknessMm);
  const tableToImage = invertMatrix(computeImageToPlane(camera, 0));
  return { imageToTop, topToBottom: multiplyMatrices(tableToImage, imageToTop) };
}

/**
 * Returns the share (0–1) of the contrast across `path` that a wall's bottom edge would have. A dark
 * part's wall looks like its top, and a light part's wall like a dark background. The outer colour
 * is read beyond a wall of `widthsPx`, or next to the path when that is null.
 */
export function computeBottomShares(
  { image, mask }: PartView,
  path: EdgePath,
  widthsPx: Float64Array | null,
): Float64Array {
  const colors = new Float32Array(6);
  const shares = new Float64Array(path.pointCount);
  for (let index = 0; index < path.pointCount; index++) {
    if (index % SHARE_INTERVAL !== 0) {
      shares[index] = shares[index - 1];
      continue;
    }
    const widthPx = Math.max(0, widthsPx?.[index] ?? 0);
    const line = getNormalLine(path, index, 2, 2 * SIDE_DISTANCE_PX + widthPx, widthPx / 2);
    const isGapNarrow = mask.values[findCell(mask, line.xPx + line.stepX, line.yPx + line.stepY)];
    sampleColors(
      image,
      isGapNarrow ? getNormalLine(path, index, 2, 2 * SIDE_DISTANCE_PX) : line,
      colors,
      0,
    );
    let product = 0;
    let squaredContrast = Number.EPSILON;
    for (let channel = 0; channel < 3; channel++) {
      const top = convertToIntensity(colors[channel]);
      const outside = convertToIntensity(colors[3 + channel]);
      product += (WALL_INTENSITY_RATIO * top - outside) * (top - outside);
      squaredContrast += (top - outside) * (top - outside);
    }
    shares[index] = clampValue(product / squaredContrast, 0, 1);
  }
  return smoothCyclic(shares, 1, SHARE_PASS_COUNT);
}

export function computeWalls(topToBottom: Matrix3, path: EdgePath): Walls {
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
