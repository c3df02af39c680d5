import { offsetPoint3, type Vector3 } from '../geometry/vector3';
import type { DimensionAnchor } from './Preset';

export const RIGHT: Vector3 = [1, 0, 0];
export const LEFT: Vector3 = [-1, 0, 0];
export const BACK: Vector3 = [0, 1, 0];
export const FRONT: Vector3 = [0, -1, 0];
export const UP: Vector3 = [0, 0, 1];

interface Placement {
  readonly outward: Vector3;
  readonly outlineDistanceMm?: number;
  readonly isOverall?: boolean;
}

/** Returns the dimension that runs from `start` in the unit `direction`. */
export function createLinearDimension(
  name: DimensionAnchor['name'],
  valueMm: number,
  { start, direction, ...placement }: Placement & { start: Vector3; direction: Vector3 },
): DimensionAnchor {
  const { outward, outlineDistanceMm = 0, isOverall = false } = placement;
  const end = offsetPoint3(start, direction, valueMm);
  return { name, kind: 'linear', valueMm, start, end, outward, outlineDistanceMm, isOverall };
}

/** Returns the dimension along x across the circle at `center`. */
export function createDiameterDimension(
  name: DimensionAnchor['name'],
  valueMm: number,
  { center, ...placement }: Placement & { center: Vector3 },
): DimensionAnchor {
  const start = offsetPoint3(center, LEFT, valueMm / 2);
  const dimension = createLinearDimension(name, valueMm, { start, direction: RIGHT, ...placement });
  return { ...dimension, kind: 'diameter' };
}
