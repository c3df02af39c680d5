import type { CrossSection, Manifold, ManifoldToplevel, Vec3 } from 'manifold-3d';

import { recognizeCircle } from '../../core/geometry/circle';
import type { Contour } from '../../core/geometry/contour';
import type { CsgBody, CsgBoolean, CsgExtrusion, CsgNode } from '../../core/geometry/csg';
import { connectMesh, type ConnectedMesh } from '../meshes/topology';
import { mergeMeshes, type NamedMesh, type TriangleMesh } from '../meshes/TriangleMesh';
import { EngineError } from '../protocol/EngineError';
import { buildPrism } from './buildPrism';
import { drillThroughHoles, type DrillTool } from './drilling/drillThroughHoles';
import { createToolFrame, MODEL_FRAME } from './drilling/toolFrame';
import { runWithHandles, type TrackHandle } from './handleScope';
import { intersectConvexPrisms } from './intersectConvexPrisms';
import { loadManifold } from './manifoldModule';
import { convertToVectors, readPolygons } from './polygon';
import {
  INITIAL_SIMPLIFICATION,
  SIMPLIFICATION_GROWTH,
  simplifyPolygons,
} from './simplifyPolygons';
import { countCircleSegments, tessellateContour, type Tessellation } from './tessellation';

/** Manifold's triangulation is quadratic in the number of holes, and as fast as `buildPrism` below this. */
const MIN_PRISM_CONTOUR_COUNT = 16;

const BOOLEAN_OPERATIONS = {
  union: 'union',
  subtract: 'difference',
  intersect: 'intersection',
} as const;

interface Evaluation {
  readonly manifold: ManifoldToplevel;
  readonly tessellation: Tessellation;
  readonly trackHandle: TrackHandle;
}

function buildProfile(contours: readonly Contour[], evaluation: Evaluation): CrossSection {
  const { manifold, tessellation, trackHandle } = evaluation;
  const polygons = contours.map((contour) =>
    convertToVectors(tessellateContour(contour, tessellation)),
  );
  let profile = trackHandle(manifold.CrossSection.evenOdd(polygons));
  const { min, max } = profile.bounds();
  let tolerance = Math.hypot(max[0] - min[0], max[1] - min[1]) * INITIAL_SIMPLIFICATION;
  while (profile.numVert() > tessellation.maxProfilePointCount) {
    profile = trackHandle(profile.simplify(tolerance));
    tolerance *= SIMPLIFICATION_GROWTH;
  }
  if (profile.isEmpty()) {
    throw new EngineError('solidEmpty', `A profile of ${contours.length} contours has no area`);
  }
  return profile;
}

function buildBoolean({ kind, operands }: CsgBoolean, evaluation: Evaluation): Manifold {
  const { manifold, trackHandle } = evaluation;
  const corners = kind === 'intersect' ? intersectConvexPrisms(operands) : null;
  if (corners) {
    return trackHandle(manifold.Manifold.hull(corners.map((corner): Vec3 => [...corner])));
  }
  const solids = operands.map((operand) => buildSolid(operand, evaluation));
  return trackHandle(manifold.Manifold[BOOLEAN_OPERATIONS[kind]](solids));
}

function buildSolid(node: CsgNode, evaluation: Evaluation): Manifold {
  const { tessellation, trackHandle } = evaluation;
  switch (node.kind) {
    case 'extrude':
      return trackHandle(buildProfile(node.contours, evaluation).extrude(node.height));
    case 'revolve': {
      const profile = buildProfile([node.contour], evaluation);
      const [radius] = profile.bounds().max;
      return trackHandle(profile.revolve(countCircleSegments(radius, tessellation)));
    }
    case 'transform': {
      const rotated = trackHandle(buildSolid(node.child, evaluation).rotate(node.rotationDeg));
      return trackHandle(rotated.translate(node.translation));
    }
    default:
      return buildBoolean(node, evaluation);
  }
}

function readMesh(solid: Manifold): TriangleMesh {
  if (solid.isEmpty()) {
    throw new EngineError('solidEmpty', 'A body has no volume');
  }
  const { vertProperties, triVerts } = solid.getMesh();
  return { positions: vertProperties, indices: triVerts };
}

/** Returns `node` as a drill when it is an extrusion under at most one transform. */
function createDrillTool(node: CsgNode, evaluation: Evaluation): DrillTool | null {
  const extrusion = node.kind === 'transform' ? node.child : node;
  if (extrusion.kind !== 'extrude') {
    return null;
  }
  const { contours } = extrusion;
  // One circle is a simple counter-clockwise polygon already.
  const isOneCircle = contours.length === 1 && recognizeCircle(contours[0]) !== null;
  return {
    polygons: isOneCircle
      ? [tessellateContour(contours[0], evaluation.tessellation)]
      : readPolygons(buildProfile(contours, evaluation)),
    height: extrusion.height,
    frame: node.kind === 'transform' ? createToolFrame(node) : MODEL_FRAME,
  };
}

/** Returns null when the contours of `node` cross or touch. */
function buildPrismMesh(node: CsgExtrusion, evaluation: Evaluation): TriangleMesh | null {
  const { tessellation } = evaluation;
  const polygons = node.contours.map((contour) => tessellateContour(contour, tessellation));
  return buildPrism(
    simplifyPolygons(polygons, tessellation.maxProfilePointCount) ??
      readPolygons(buildProfile(node.contours, evaluation)),
    node.height,
  );
}

/** When the last operation cuts through holes, drilling them is several times faster than a boolean. */
function buildMesh(node: CsgNode, evaluation: Evaluation): TriangleMesh {
  if (node.kind === 'extrude' && node.contours.length >= MIN_PRISM_CONTOUR_COUNT) {
    return buildPrismMesh(node, evaluation) ?? readMesh(buildSolid(node, evaluation));
  }
  if (node.kind !== 'subtract' || node.operands.length === 1) {
    return readMesh(buildSolid(node, evaluation));
  }
  const blank = buildSolid({ ...node, operands: node.operands.slice(0, -1) }, evaluation);
  const lastOperand = node.operands[node.operands.length - 1];
  const tool = createDrillTool(lastOperand, evaluation);
  const drilledMesh = tool && drillThroughHoles(blank.getMesh64(), tool);
  return (
    drilledMesh ??
    readMesh(evaluation.trackHandle(blank.subtract(buildSolid(lastOperand, evaluation))))
  );
}

/** Returns one mesh for each body. Rejects with `solidEmpty` when a body has no volume. */
export async function evaluateBodies(
  bodies: readonly CsgBody[],
  tessellation: Tessellation,
): Promise<NamedMesh[]> {
  const manifold = await loadManifold();
  return bodies.map(({ name, node }) => ({
    name,
    mesh: runWithHandles((trackHandle) => buildMesh(node, { manifold, tessellation, trackHandle })),
  }));
}

/** Returns all of `bodies` as one welded mesh. */
export async function evaluateSolid(
  bodies: readonly CsgBody[],
  tessellation: Tessellation,
): Promise<ConnectedMesh> {
  const namedMeshes = await evaluateBodies(bodies, tessellation);
  return connectMesh(mergeMeshes(namedMeshes.map(({ mesh }) => mesh)));
}
