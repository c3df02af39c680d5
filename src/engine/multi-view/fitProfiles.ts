import { computeBounds } from '../../core/geometry/bounds';
import { createScaling, createTranslation, multiplyMatrices } from '../../core/geometry/matrix3';
import { transformContour } from '../../core/geometry/transformContour';
import { fitContours } from '../contours/fit/fitContours';
import { createPolyline } from '../contours/Polyline';
import { GRID_SIDE } from './carveSilhouette';
import type { Profile } from './Profile';
import type { Silhouette } from './Silhouette';
import { squareProfiles } from './squareProfiles';
import { PLANE_AXES, type Plane } from './viewFrames';

/** Above the default of a single trace, because a silhouette carries the error of several. */
const SMOOTHING = 6;

/** Fits lines, arcs and circles to a silhouette in the unit square. The result spans 0 to `size`. */
function fitProfile(plane: Plane, silhouette: Silhouette, size: readonly number[]): Profile {
  const [width, height] = PLANE_AXES[plane].map((axis) => size[axis]);
  const polylines = silhouette.map((points) =>
    createPolyline(
      points.map(({ x, y }) => ({ x: x * width, y: y * height })),
      true,
    ),
  );
  const contours = fitContours(polylines, {
    smoothing: SMOOTHING,
    pixelSize: Math.max(width, height) / GRID_SIDE,
  });
  const bounds = computeBounds(contours);
  const matrix = multiplyMatrices(
    createScaling(width / bounds.width, height / bounds.height),
    createTranslation({ x: -bounds.minX, y: -bounds.minY }),
  );
  return { plane, contours: contours.map((contour) => transformContour(contour, matrix)) };
}

/** Returns the profiles of a solid of `size`, with flat faces and round holes. */
export function fitProfiles(
  silhouettes: ReadonlyMap<Plane, Silhouette>,
  size: readonly number[],
): Profile[] {
  return squareProfiles(
    [...silhouettes].map(([plane, silhouette]) => fitProfile(plane, silhouette, size)),
    size,
  );
}
