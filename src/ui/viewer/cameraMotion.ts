import { clampValue } from '../../core/clampValue';
import {
  computeBoundingRadius,
  getBoundsCenter3,
  getVector3,
  type Bounds3,
  type Vector3,
} from '../../core/geometry/vector3';
import {
  computeCameraFrame,
  createProjector,
  fitCamera,
  type CameraAngles,
  type OrbitCamera,
  type ScreenRectangle,
} from '../../core/rendering/camera';
import type { DisplayMesh } from '../../core/rendering/displayMesh';
import type { ScreenPoint } from '../canvas/viewTransform';

/** A drag across a phone turns the model by about half a revolution. */
export const ORBIT_RAD_PER_PT = 0.009;
const MAX_ELEVATION_RAD = Math.PI / 2;

/** What zoom to fit shows, and where. */
export interface Framing {
  readonly mesh: DisplayMesh;
  /** Further points that must be visible, such as the ends of dimension lines. */
  readonly extraPoints: readonly Vector3[];
  readonly area: ScreenRectangle;
  /** The angles of the first view, which zoom to fit returns to. */
  readonly homeAngles: CameraAngles;
}

/** Returns the camera that shows `bounds`, without moving the scene on the screen. */
export function retargetCamera(camera: OrbitCamera, bounds: Bounds3): OrbitCamera {
  const target = getBoundsCenter3(bounds);
  const radius = computeBoundingRadius(bounds);
  const { x: screenX, y: screenY } = createProjector(camera)(target);
  const focalLength = (camera.focalLength * radius) / camera.radius;
  return { ...camera, target, radius, focalLength, screenX, screenY };
}

/** Returns the two vertices that appear furthest apart along the screen axis `axis`. */
function findExtremePoints(
  { positions }: DisplayMesh,
  camera: OrbitCamera,
  axis: 'right' | 'up',
): Vector3[] {
  const { eye, backward, [axis]: direction } = computeCameraFrame(camera);
  const min = { slope: Infinity, index: 0 };
  const max = { slope: -Infinity, index: 0 };
  for (let index = 0; index < positions.length / 3; index++) {
    const x = positions[3 * index] - eye[0];
    const y = positions[3 * index + 1] - eye[1];
    const z = positions[3 * index + 2] - eye[2];
    const slope =
      (x * direction[0] + y * direction[1] + z * direction[2]) /
      (x * backward[0] + y * backward[1] + z * backward[2]);
    if (slope < min.slope) {
      min.slope = slope;
      min.index = index;
    }
    if (slope > max.slope) {
      max.slope = slope;
      max.index = index;
    }
  }
  return [getVector3(positions, min.index), getVector3(positions, max.index)];
}

export function computeFittedCamera(framing: Framing, angles: CameraAngles): OrbitCamera {
  const { mesh, extraPoints, area } = framing;
  const roughCamera = fitCamera(mesh.bounds, [mesh.bounds.min, mesh.bounds.max], area, angles);
  const points = [
    ...findExtremePoints(mesh, roughCamera, 'right'),
    ...findExtremePoints(mesh, roughCamera, 'up'),
    ...extraPoints,
  ];
  return fitCamera(mesh.bounds, points, area, angles);
}

/** Turns the model with a finger that moved by `change`. */
export function orbitCamera(camera: OrbitCamera, change: ScreenPoint): OrbitCamera {
  const elevationRad = camera.elevationRad + change.y * ORBIT_RAD_PER_PT;
  return {
    ...camera,
    azimuthRad: camera.azimuthRad - change.x * ORBIT_RAD_PER_PT,
    elevationRad: clampValue(elevationRad, -MAX_ELEVATION_RAD, MAX_ELEVATION_RAD),
  };
}

export function panCamera(camera: OrbitCamera, change: ScreenPoint): OrbitCamera {
  return { ...camera, screenX: camera.screenX + change.x, screenY: camera.screenY + change.y };
}

/** Scales the picture by `factor`, and keeps what is at `focus` in place. */
export function zoomCamera(camera: OrbitCamera, factor: number, focus: ScreenPoint): OrbitCamera {
  return {
    ...camera,
    focalLength: camera.focalLength * factor,
    screenX: focus.x + (camera.screenX - focus.x) * factor,
    screenY: focus.y + (camera.screenY - focus.y) * factor,
  };
}

/** Requires two cameras on the same model. The azimuth takes the shorter way round. */
export function interpolateCamera(
  start: OrbitCamera,
  end: OrbitCamera,
  fraction: number,
): OrbitCamera {
  const mixValues = (first: number, second: number): number => first + (second - first) * fraction;
  const turnCount = Math.round((start.azimuthRad - end.azimuthRad) / (2 * Math.PI));
  return {
    ...end,
    azimuthRad: mixValues(start.azimuthRad - 2 * Math.PI * turnCount, end.azimuthRad),
    elevationRad: mixValues(start.elevationRad, end.elevationRad),
    focalLength: mixValues(start.focalLength, end.focalLength),
    screenX: mixValues(start.screenX, end.screenX),
    screenY: mixValues(start.screenY, end.screenY),
  };
}
