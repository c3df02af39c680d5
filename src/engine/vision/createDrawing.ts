import { computeImageToPlane, removeDistortion, type Camera } from '../../core/calibration/camera';
import { computeSignedArea } from '../../core/geometry/area';
import type { Contour } from '../../core/geometry/contour';
import {
  createRotation,
  mapImageToDrawing,
  multiplyMatrices,
  type Matrix3,
} from '../../core/geometry/matrix3';
import { transformContour } from '../../core/geometry/transformContour';
import { computeUprightRotation } from '../contours/fit/computeUprightRotation';
import { fitContours } from '../contours/fit/fitContours';
import { computePolylineLength, type Polyline } from '../contours/Polyline';

interface DrawingOptions {
  /** Null keeps the drawing in pixels. */
  readonly camera: Camera | null;
  /** Height of the traced edges above the table. */
  readonly heightMm: number;
  readonly smoothing: number;
  readonly isSketch: boolean;
}

export interface Drawing {
  /** Upright, largest first. */
  readonly contours: readonly Contour[];
  readonly imageToDrawing: Matrix3;
}

function projectPolyline(
  polyline: Polyline,
  camera: Camera | null,
  imageToPlane: Matrix3,
): Polyline {
  const coordinates = polyline.coordinates.slice();
  for (let offset = 0; offset < coordinates.length; offset += 2) {
    const point = { xPx: coordinates[offset], yPx: coordinates[offset + 1] };
    const { x, y } = mapImageToDrawing(
      imageToPlane,
      camera ? removeDistortion(camera, point) : point,
    );
    coordinates[offset] = x;
    coordinates[offset + 1] = y;
  }
  return { coordinates, closed: polyline.closed };
}

function sumLengths(polylines: readonly Polyline[]): number {
  return polylines.reduce((sum, polyline) => sum + computePolylineLength(polyline), 0);
}

/** Projects `photoPolylines` onto their plane, fits lines and arcs to them and turns them upright. */
export function createDrawing(
  photoPolylines: readonly Polyline[],
  { camera, heightMm, smoothing, isSketch }: DrawingOptions,
): Drawing {
  const imageToPlane = computeImageToPlane(camera, heightMm);
  const polylines = photoPolylines.map((polyline) =>
    projectPolyline(polyline, camera, imageToPlane),
  );
  const pixelSize = sumLengths(polylines) / sumLengths(photoPolylines) || 1;
  const fittedContours = fitContours(polylines, { smoothing, pixelSize, isSketch });
  const rotation = createRotation(computeUprightRotation(fittedContours));
  const contours = fittedContours
    .map((contour) => ({
      contour: transformContour(contour, rotation),
      area: contour.closed ? Math.abs(computeSignedArea(contour)) : 0,
    }))
    .sort((first, second) => second.area - first.area)
    .map(({ contour }) => contour);
  return { contours, imageToDrawing: multiplyMatrices(rotation, imageToPlane) };
}
