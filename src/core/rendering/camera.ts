import { computePointBounds, getBoundsCenter } from '../geometry/bounds';
import {
  computeBoundingRadius,
  computeDotProduct3,
  getBoundsCenter3,
  offsetPoint3,
  subtractVectors3,
  type Bounds3,
  type Vector3,
} from '../geometry/vector3';

/** Distance from the eye to the target, in bounding radii. */
const EYE_DISTANCE = 7;
/** Half of the depth range, in bounding radii. It includes the ground grid and suits 16-bit depth. */
const DEPTH_EXTENT = 3.5;

export interface CameraAngles {
  /** 0 looks at the front (−y side); a positive angle moves the eye towards +x. */
  readonly azimuthRad: number;
  readonly elevationRad: number;
}

export const DEFAULT_CAMERA_ANGLES: CameraAngles = {
  azimuthRad: (32 * Math.PI) / 180,
  elevationRad: (30 * Math.PI) / 180,
};

/**
 * A z-up perspective camera at a fixed distance from its target. Screen coordinates have y down.
 * Zooming scales `focalLength`, and panning moves `screenX` and `screenY`.
 */
export interface OrbitCamera extends CameraAngles {
  readonly target: Vector3;
  /** The model's bounding radius. */
  readonly radius: number;
  /** In screen units. */
  readonly focalLength: number;
  /** Where `target` appears. */
  readonly screenX: number;
  readonly screenY: number;
}

/** The eye position and the view-space axes; `backward` points from the target to the eye. */
interface CameraFrame {
  readonly eye: Vector3;
  readonly right: Vector3;
  readonly up: Vector3;
  readonly backward: Vector3;
}

export interface ProjectedPoint {
  readonly x: number;
  readonly y: number;
  /** Distance from the eye along the view axis. */
  readonly depth: number;
}

export interface ScreenRectangle {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

export function computeCameraFrame(camera: OrbitCamera): CameraFrame {
  const sinAzimuth = Math.sin(camera.azimuthRad);
  const cosAzimuth = Math.cos(camera.azimuthRad);
  const sinElevation = Math.sin(camera.elevationRad);
  const cosElevation = Math.cos(camera.elevationRad);
  const backward: Vector3 = [sinAzimuth * cosElevation, -cosAzimuth * cosElevation, sinElevation];
  return {
    eye: offsetPoint3(camera.target, backward, EYE_DISTANCE * camera.radius),
    right: [cosAzimuth, sinAzimuth, 0],
    up: [-sinAzimuth * sinElevation, cosAzimuth * sinElevation, cosElevation],
    backward,
  };
}

/** Returns the function that maps model points to the screen. */
export function createProjector(camera: OrbitCamera): (point: Vector3) => ProjectedPoint {
  const { eye, right, up, backward } = computeCameraFrame(camera);
  return (point) => {
    const offset = subtractVectors3(point, eye);
    const depth = -computeDotProduct3(offset, backward);
    return {
      x: camera.screenX + (camera.focalLength * computeDotProduct3(offset, right)) / depth,
      y: camera.screenY - (camera.focalLength * computeDotProduct3(offset, up)) / depth,
      depth,
    };
  };
}

/** Returns the camera on `bounds` that centres `points` in `area` at the largest size that fits. */
export function fitCamera(
  bounds: Bounds3,
  points: readonly Vector3[],
  area: ScreenRectangle,
  { azimuthRad, elevationRad }: CameraAngles = DEFAULT_CAMERA_ANGLES,
): OrbitCamera {
  const unitCamera: OrbitCamera = {
    azimuthRad,
    elevationRad,
    target: getBoundsCenter3(bounds),
    radius: computeBoundingRadius(bounds),
    focalLength: 1,
    screenX: 0,
    screenY: 0,
  };
  const extent = computePointBounds(points.map(createProjector(unitCamera)));
  const center = getBoundsCenter(extent);
  const focalLength = Math.min(area.width / extent.width, area.height / extent.height);
  return {
    ...unitCamera,
    focalLength,
    screenX: area.x + area.width / 2 - focalLength * center.x,
    screenY: area.y + area.height / 2 - focalLength * center.y,
  };
}

/** Returns the column-major 4 × 4 matrix from model space to view space. */
export function computeViewMatrix(camera: OrbitCamera): number[] {
  const { eye, right, up, backward } = computeCameraFrame(camera);
  const axes = [right, up, backward];
  return [
    ...[0, 1, 2].flatMap((column) => [...axes.map((axis) => axis[column]), 0]),
    ...axes.map((axis) => -computeDotProduct3(axis, eye)),
    1,
  ];
}

/** Returns the column-major 4 × 4 matrix from view space to the clip space of a viewport. */
export function computeProjectionMatrix(
  { radius, focalLength, screenX, screenY }: OrbitCamera,
  { width, height }: Pick<ScreenRectangle, 'width' | 'height'>,
): number[] {
  const near = (EYE_DISTANCE - DEPTH_EXTENT) * radius;
  const far = (EYE_DISTANCE + DEPTH_EXTENT) * radius;
  return [
    [(2 * focalLength) / width, 0, 0, 0],
    [0, (2 * focalLength) / height, 0, 0],
    [1 - (2 * screenX) / width, (2 * screenY) / height - 1, (near + far) / (near - far), -1],
    [0, 0, (2 * near * far) / (near - far), 0],
  ].flat();
}
