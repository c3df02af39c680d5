import { MAX_MESH_TRIANGLE_COUNT } from '../../../core/mesh/meshLimits';
import { EngineError } from '../../protocol/EngineError';

/** 1,000 km in millimetres. Only damaged data is larger. */
const MAX_COORDINATE = 1e9;

export function isValidCoordinate(coordinate: number): boolean {
  return Math.abs(coordinate) <= MAX_COORDINATE;
}

export function assertTriangleCount(triangleCount: number): void {
  if (triangleCount > MAX_MESH_TRIANGLE_COUNT) {
    throw new EngineError(
      'meshTooLarge',
      `triangleCount must be at most ${MAX_MESH_TRIANGLE_COUNT}, received ${triangleCount}`,
    );
  }
}
