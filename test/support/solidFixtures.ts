import {
  extrudeContours,
  transformSolid,
  type CsgBody,
  type CsgNode,
} from '../../src/core/geometry/csg';
import type { Vector3 } from '../../src/core/geometry/vector3';
import { createRectangle } from '../../src/core/presets/profiles';
import { measureMesh } from '../../src/engine/meshes/measureMesh';
import type { ConnectedMesh } from '../../src/engine/meshes/topology';
import type { SolidMetrics } from '../../src/engine/protocol/solidApi';
import { evaluateSolid } from '../../src/engine/solids/evaluateCsg';
import { EXPORT_TESSELLATION } from '../../src/engine/solids/tessellation';

/** Returns a box whose bottom face is centred on `translation`. */
export function createBox([width, depth, height]: Vector3, translation?: Vector3): CsgNode {
  return transformSolid(extrudeContours([createRectangle(width, depth)], height), { translation });
}

export function createBodies(node: CsgNode): CsgBody[] {
  return [{ name: 'part', node }];
}

export function evaluateNode(node: CsgNode): Promise<ConnectedMesh> {
  return evaluateSolid(createBodies(node), EXPORT_TESSELLATION);
}

export async function measureNode(node: CsgNode): Promise<SolidMetrics> {
  return measureMesh(await evaluateNode(node));
}
