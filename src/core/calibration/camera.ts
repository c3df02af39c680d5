import {
  createTranslation,
  invertMatrix,
  mapDrawingToImage,
  mapImageToDrawing,
  multiplyMatrices,
  type Matrix3,
} from '../geometry/matrix3';
import { computeDistance, type ImagePoint, type Point } from '../geometry/point';
import type { PhotoInfo } from './calibration';

const FULL_FRAME_DIAGONAL_MM = 43.267;
/** The main camera of most phones. */
const TYPICAL_FOCAL_LENGTH_35_MM = 26;
/** EXIF rounds to whole millimetres, and close focus lengthens the lens. */
const STATED_FOCAL_LENGTH_RELATIVE_SIGMA = 0.02;
/** Covers main cameras from 23 to 28 mm, and moderate zoom. */
const ASSUMED_FOCAL_LENGTH_RELATIVE_SIGMA = 0.2;
const PRINCIPAL_POINT_SIGMA_PER_DIAGONAL = 0.004;
/** A photo without EXIF may also have been cropped. */
const ASSUMED_PRINCIPAL_POINT_SIGMA_PER_DIAGONAL = 0.02;
/** Cosine of the most oblique view of the table (80°), beyond which nothing can be measured. */
const MIN_VIEW_COSINE = 0.17;

export interface Lens {
  readonly focalLengthPx: number;
  readonly principalPoint: ImagePoint;
  /** k1: a ray at normalised radius r is imaged at r · (1 + k1 · r²). */
  readonly radialDistortion: number;
}

/**
 * A camera above the table, which is the surface that the part lies on. Table coordinates are in
 * mm, with the origin straight below the camera, x towards the photo's right and y towards its top.
 */
export interface Camera extends Lens {
  /** Height of the lens above the table. */
  readonly heightMm: number;
  /** The point straight below the camera, in focal lengths from the principal point, y down. */
  readonly nadir: Point;
}

export interface CameraModel extends Camera {
  /** Angle between the optical axis and the vertical. */
  readonly tiltRad: number;
  /** The camera after each independent error of one standard deviation. */
  readonly deviations: readonly Camera[];
}

/** What is known about the lens before any measurement. */
export interface LensPrior {
  readonly lens: Lens;
  readonly focalLengthRelativeSigma: number;
  readonly principalPointSigmaPx: number;
}

export function getLensPrior({ widthPx, heightPx, focalLength35Mm }: PhotoInfo): LensPrior {
  const diagonalPx = Math.hypot(widthPx, heightPx);
  const isStated = focalLength35Mm !== null && focalLength35Mm > 0;
  const equivalentMm = isStated ? focalLength35Mm : TYPICAL_FOCAL_LENGTH_35_MM;
  return {
    lens: {
      focalLengthPx: (equivalentMm * diagonalPx) / FULL_FRAME_DIAGONAL_MM,
      principalPoint: { xPx: widthPx / 2, yPx: heightPx / 2 },
      radialDistortion: 0,
    },
    focalLengthRelativeSigma: isStated
      ? STATED_FOCAL_LENGTH_RELATIVE_SIGMA
      : ASSUMED_FOCAL_LENGTH_RELATIVE_SIGMA,
    principalPointSigmaPx:
      diagonalPx *
      (isStated ? PRINCIPAL_POINT_SIGMA_PER_DIAGONAL : ASSUMED_PRINCIPAL_POINT_SIGMA_PER_DIAGONAL),
  };
}

function scaleRadius(lens: Lens, { xPx, yPx }: ImagePoint, coefficient: number): ImagePoint {
  const offsetX = xPx - lens.principalPoint.xPx;
  const offsetY = yPx - lens.principalPoint.yPx;
  const gain = (coefficient * (offsetX * offsetX + offsetY * offsetY)) / lens.focalLengthPx ** 2;
  return { xPx: xPx + offsetX * gain, yPx: yPx + offsetY * gain };
}

/** Returns where a pinhole would have imaged `point`, to first order in the distortion. */
export function removeDistortion(lens: Lens, point: ImagePoint): ImagePoint {
  return scaleRadius(lens, point, -lens.radialDistortion);
}

/**
 * Returns the homography from photo pixels to the horizontal plane at `heightMm` above the table.
 * It never mirrors. It omits lens distortion, so measure with `mapImageToPlane`, or apply
 * `removeDistortion` first. Without a camera, the result stays in pixels with y flipped.
 */
export function computeImageToPlane(camera: Camera | null, heightMm: number): Matrix3 {
  if (!camera) {
    return [1, 0, 0, 0, -1, 0, 0, 0, 1];
  }
  const { focalLengthPx, principalPoint, nadir } = camera;
  const norm = Math.hypot(nadir.x, nadir.y, 1);
  const [x, y, z] = [nadir.x / norm, nadir.y / norm, 1 / norm];
  const distanceMm = camera.heightMm - heightMm;
  // The rows are those of the smallest rotation that turns the nadir ray onto the optical axis.
  // prettier-ignore
  const rayToPlane: Matrix3 = [
    distanceMm * (1 - (x * x) / (1 + z)), (-distanceMm * x * y) / (1 + z), -distanceMm * x * focalLengthPx,
    (distanceMm * x * y) / (1 + z), -distanceMm * (1 - (y * y) / (1 + z)), distanceMm * y * focalLengthPx,
    x, y, z * focalLengthPx,
  ];
  return multiplyMatrices(
    rayToPlane,
    createTranslation({ x: -principalPoint.xPx, y: -principalPoint.yPx }),
  );
}

/** Tells whether the rays through `points` all meet the table, well below the horizon. */
export function isPossibleView(camera: Camera, points: readonly ImagePoint[]): boolean {
  const { focalLengthPx, principalPoint, nadir } = camera;
  return points.every(({ xPx, yPx }) => {
    const x = (xPx - principalPoint.xPx) / focalLengthPx;
    const y = (yPx - principalPoint.yPx) / focalLengthPx;
    return (
      x * nadir.x + y * nadir.y + 1 >
      MIN_VIEW_COSINE * Math.hypot(x, y, 1) * Math.hypot(nadir.x, nadir.y, 1)
    );
  });
}

/** Back-projects `point` onto the plane at `heightMm` above the table, lens distortion included. */
export function mapImageToPlane(camera: Camera, point: ImagePoint, heightMm: number): Point {
  return mapImageToDrawing(computeImageToPlane(camera, heightMm), removeDistortion(camera, point));
}

/** The inverse of `mapImageToPlane`. */
export function mapPlaneToImage(camera: Camera, point: Point, heightMm: number): ImagePoint {
  const planeToImage = invertMatrix(computeImageToPlane(camera, heightMm));
  return scaleRadius(camera, mapDrawingToImage(planeToImage, point), camera.radialDistortion);
}

/** Returns the standard deviation that the calibration adds to the distance between two points at `heightMm`. */
export function computeDistanceSigmaMm(
  model: CameraModel,
  [start, end]: readonly [ImagePoint, ImagePoint],
  heightMm: number,
): number {
  const measureDistance = (camera: Camera): number =>
    computeDistance(
      mapImageToPlane(camera, start, heightMm),
      mapImageToPlane(camera, end, heightMm),
    );
  const distanceMm = measureDistance(model);
  return Math.hypot(...model.deviations.map((camera) => measureDistance(camera) - distanceMm));
}
