import {
  assembleWire,
  basicFaceExtrusion,
  cast,
  getOC,
  makeCircle,
  makeCompound,
  makeFace,
  makeLine,
  makeThreePointArc,
  revolution,
  Vector,
  type Edge,
  type Face,
  type Shape3D,
  type SimplePoint,
  type Wire,
} from 'replicad';

import { orientCounterClockwise } from '../../../../core/geometry/area';
import { recognizeCircle } from '../../../../core/geometry/circle';
import {
  getSegments,
  reverseContour,
  type Contour,
  type Segment,
} from '../../../../core/geometry/contour';
import type { CsgBoolean, CsgNode, CsgTransform } from '../../../../core/geometry/csg';
import { computeNesting } from '../../../../core/geometry/nesting';
import { computeDistance, type Point } from '../../../../core/geometry/point';
import { computeArc, computeSegmentPoint } from '../../../../core/geometry/segment';

/** OpenCascade's confusion tolerance: it cannot make a shorter edge. */
const MIN_EDGE_LENGTH_MM = 1e-7;

/** Adjacent faces and edges of a boolean's result merge when their directions differ by less. */
const MERGE_ANGLE_RAD = 1e-3;

const BOOLEAN_CLASS_NAMES = {
  union: 'BRepAlgoAPI_Fuse',
  subtract: 'BRepAlgoAPI_Cut',
  intersect: 'BRepAlgoAPI_Common',
} as const;

const ORIGIN: SimplePoint = [0, 0, 0];
const AXES: readonly SimplePoint[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

function convertPoint({ x, y }: Point): SimplePoint {
  return [x, y, 0];
}

function buildEdge(segment: Segment): Edge {
  const start = convertPoint(segment.start);
  const end = convertPoint(segment.end);
  return computeArc(segment)
    ? makeThreePointArc(start, convertPoint(computeSegmentPoint(segment, 0.5)), end)
    : makeLine(start, end);
}

/** A circle becomes one edge, so that its extrusion is one cylindrical face. */
function buildWire(contour: Contour, isHole: boolean): Wire {
  const circle = recognizeCircle(contour);
  if (circle) {
    const normal: SimplePoint = [0, 0, isHole ? -1 : 1];
    return assembleWire([makeCircle(circle.radius, convertPoint(circle.center), normal)]);
  }
  const counterClockwise = orientCounterClockwise(contour);
  const segments = getSegments(isHole ? reverseContour(counterClockwise) : counterClockwise);
  return assembleWire(
    segments
      .filter(({ start, end }) => computeDistance(start, end) > MIN_EDGE_LENGTH_MM)
      .map(buildEdge),
  );
}

/** Returns one face for each outline or island of the even-odd region, with its holes. */
function buildFaces(contours: readonly Contour[]): Face[] {
  const nesting = computeNesting(contours);
  return contours.flatMap((outline, outlineIndex) => {
    if (nesting[outlineIndex].depth % 2 === 1) {
      return [];
    }
    const holes = contours.filter((_, index) => nesting[index].parentIndex === outlineIndex);
    return makeFace(
      buildWire(outline, false),
      holes.map((hole) => buildWire(hole, true)),
    );
  });
}

function moveShape(shape: Shape3D, { rotationDeg, translation }: CsgTransform): Shape3D {
  const rotated = rotationDeg.reduce(
    (result, angleDeg, axis) =>
      angleDeg === 0 ? result : result.rotate(angleDeg, ORIGIN, AXES[axis]),
    shape,
  );
  return rotated.translate(...translation);
}

/** The constructor runs the operation. Replicad's `cut`, `fuse` and `intersect` then run it again. */
function combineShapes(kind: CsgBoolean['kind'], first: Shape3D, second: Shape3D): Shape3D {
  const operation = new (getOC()[BOOLEAN_CLASS_NAMES[kind]])(first.wrapped, second.wrapped);
  operation.SimplifyResult(true, true, MERGE_ANGLE_RAD);
  return cast(operation.Shape()).asShape3D();
}

function buildOperation(node: CsgNode, buildOperand: (operand: CsgNode) => Shape3D): Shape3D {
  switch (node.kind) {
    case 'extrude': {
      const prisms = buildFaces(node.contours).map((face) =>
        basicFaceExtrusion(face, new Vector([0, 0, node.height])),
      );
      return prisms.length === 1 ? prisms[0] : makeCompound(prisms).asShape3D();
    }
    case 'revolve':
      return revolution(buildFaces([node.contour])[0].rotate(90, ORIGIN, AXES[0]));
    case 'transform':
      return moveShape(buildOperand(node.child), node);
    default:
      return node.operands
        .map(buildOperand)
        .reduce((result, shape) => combineShapes(node.kind, result, shape));
  }
}

/**
 * Evaluates `node` as a boundary representation with analytic faces. Its contours must not cross.
 * Handles are not deleted: the Worker that runs OpenCascade ends after one export.
 */
export function buildShape(node: CsgNode, onNodeBuilt: () => void): Shape3D {
  const shape = buildOperation(node, (operand) => buildShape(operand, onNodeBuilt));
  onNodeBuilt();
  return shape;
}
