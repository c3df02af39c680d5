import type { Contour } from './contour';
import type { Vector3 } from './vector3';

/** The even-odd region of closed `contours` (either winding), from z = 0 up to `height`. */
export interface CsgExtrusion {
  readonly kind: 'extrude';
  readonly contours: readonly Contour[];
  readonly height: number;
}

/** A full turn about the z axis of a closed `contour` whose x is the radius (≥ 0) and y is z. */
interface CsgRevolution {
  readonly kind: 'revolve';
  readonly contour: Contour;
}

/** `subtract` removes every later operand from the first. There is at least one operand. */
export interface CsgBoolean {
  readonly kind: 'union' | 'subtract' | 'intersect';
  readonly operands: readonly CsgNode[];
}

/** A rigid motion: rotation about x, then y, then z, followed by the translation. */
export interface CsgTransform {
  readonly kind: 'transform';
  readonly rotationDeg: Vector3;
  readonly translation: Vector3;
  readonly child: CsgNode;
}

/** A constructive solid geometry tree in model space. It is plain JSON. */
export type CsgNode = CsgExtrusion | CsgRevolution | CsgBoolean | CsgTransform;

/** One printable object. The bodies of a model do not touch each other. */
export interface CsgBody {
  /** The object's name in exported files: ASCII letters, digits and underscores. */
  readonly name: string;
  readonly node: CsgNode;
}

/** Stands an extrusion upright: its contours' y becomes z, and it extends along −y. */
export const UPRIGHT_ROTATION_DEG: Vector3 = [90, 0, 0];

export function extrudeContours(contours: readonly Contour[], height: number): CsgNode {
  return { kind: 'extrude', contours, height };
}

export function revolveContour(contour: Contour): CsgNode {
  return { kind: 'revolve', contour };
}

export function uniteSolids(operands: readonly CsgNode[]): CsgNode {
  return { kind: 'union', operands };
}

export function intersectSolids(operands: readonly CsgNode[]): CsgNode {
  return { kind: 'intersect', operands };
}

export function subtractSolids(base: CsgNode, tools: readonly CsgNode[]): CsgNode {
  return tools.length === 0 ? base : { kind: 'subtract', operands: [base, ...tools] };
}

export function transformSolid(
  child: CsgNode,
  {
    rotationDeg = [0, 0, 0],
    translation = [0, 0, 0],
  }: Partial<Pick<CsgTransform, 'rotationDeg' | 'translation'>>,
): CsgNode {
  return { kind: 'transform', rotationDeg, translation, child };
}

export function countNodes(node: CsgNode): number {
  switch (node.kind) {
    case 'extrude':
    case 'revolve':
      return 1;
    case 'transform':
      return 1 + countNodes(node.child);
    default:
      return node.operands.reduce((sum, operand) => sum + countNodes(operand), 1);
  }
}
