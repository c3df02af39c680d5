import type { ViewLabel } from '../../core/mesh/views';

/** 0 is x (width), 1 is y (depth) and 2 is z (height). */
export type Axis = 0 | 1 | 2;
export const AXES: readonly Axis[] = [0, 1, 2];

/** A coordinate plane, named by the axis along which it is seen. Opposite views share one. */
export type Plane = Axis;

/** For each plane, the model axes that are its x and y. */
export const PLANE_AXES: Record<Plane, readonly [Axis, Axis]> = {
  0: [1, 2],
  1: [0, 2],
  2: [0, 1],
};

interface ViewFrame {
  readonly plane: Plane;
  /** The photo's right is the negative direction of the plane's x. */
  readonly isMirrored: boolean;
  /** The side that faces the camera is at the lower end of the viewing axis. */
  readonly isNearSideLow: boolean;
}

export const VIEW_FRAMES: Record<ViewLabel, ViewFrame> = {
  front: { plane: 1, isMirrored: false, isNearSideLow: true },
  back: { plane: 1, isMirrored: true, isNearSideLow: false },
  left: { plane: 0, isMirrored: true, isNearSideLow: true },
  right: { plane: 0, isMirrored: false, isNearSideLow: false },
  top: { plane: 2, isMirrored: false, isNearSideLow: false },
};

/** Returns the plane that contains two different axes. */
export function getPlaneOfAxes(first: Axis, second: Axis): Plane {
  return AXES[3 - first - second];
}

export function mapPlanes<Value>(computeValue: (plane: Plane) => Value): Record<Plane, Value> {
  return { 0: computeValue(0), 1: computeValue(1), 2: computeValue(2) };
}
