import type { CsgTransform } from '../../../core/geometry/csg';
import {
  computeDotProduct3,
  getVector3,
  offsetPoint3,
  subtractVectors3,
  type Vector3,
} from '../../../core/geometry/vector3';

/** The coordinate system in which a tool is an extrusion along z. */
export interface ToolFrame {
  readonly origin: Vector3;
  readonly axes: readonly Vector3[];
}

const UNIT_AXES: readonly Vector3[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

export const MODEL_FRAME: ToolFrame = { origin: [0, 0, 0], axes: UNIT_AXES };

function rotateAboutAxis(vector: Vector3, angleDeg: number, axis: number): Vector3 {
  const angleRad = (angleDeg * Math.PI) / 180;
  const first = (axis + 1) % 3;
  const second = (axis + 2) % 3;
  const rotated: [number, number, number] = [...vector];
  rotated[first] = vector[first] * Math.cos(angleRad) - vector[second] * Math.sin(angleRad);
  rotated[second] = vector[first] * Math.sin(angleRad) + vector[second] * Math.cos(angleRad);
  return rotated;
}

export function createToolFrame({ rotationDeg, translation }: CsgTransform): ToolFrame {
  return {
    origin: translation,
    axes: UNIT_AXES.map((axis) => rotationDeg.reduce(rotateAboutAxis, axis)),
  };
}

export function mapFromToolFrame({ origin, axes }: ToolFrame, point: Vector3): Vector3 {
  return axes.reduce((sum, axis, index) => offsetPoint3(sum, axis, point[index]), origin);
}

export function mapToToolFrame({ origin, axes }: ToolFrame, positions: Float64Array): Vector3[] {
  return Array.from({ length: positions.length / 3 }, (_, index) => {
    const offset = subtractVectors3(getVector3(positions, index), origin);
    return [
      computeDotProduct3(offset, axes[0]),
      computeDotProduct3(offset, axes[1]),
      computeDotProduct3(offset, axes[2]),
    ];
  });
}
