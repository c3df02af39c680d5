import { computeDistance, interpolatePoints, type Point } from '../../../core/geometry/point';
import {
  computeDotProduct3,
  getVector3,
  subtractVectors3,
  type Vector3,
} from '../../../core/geometry/vector3';
import {
  computeCameraFrame,
  createProjector,
  type OrbitCamera,
  type ProjectedPoint,
} from '../../../core/rendering/camera';
import type { DisplayMesh } from '../../../core/rendering/displayMesh';
import type { FaceBuffer } from './renderFaces';

/** How far behind a face an edge stays visible. Less breaks concave edges; more shows hidden ones. */
const DEPTH_BIAS_PX = 2.5;

function listDrawnEdges(mesh: DisplayMesh, eye: Vector3): Vector3[][] {
  const listEdges = (points: Float32Array): Vector3[][] =>
    Array.from({ length: points.length / 6 }, (_, edge) => [
      getVector3(points, 2 * edge),
      getVector3(points, 2 * edge + 1),
    ]);
  const silhouettes = listEdges(mesh.smoothEdges).filter(([start], edge) => {
    const towardsEye = subtractVectors3(eye, start);
    const isFrontFacing = (side: number): boolean =>
      computeDotProduct3(getVector3(mesh.smoothEdgeNormals, 2 * edge + side), towardsEye) > 0;
    return isFrontFacing(0) !== isFrontFacing(1);
  });
  return [...listEdges(mesh.creaseEdges), ...silhouettes];
}

/** Returns the reciprocal depth of the farthest of the four pixels around `point`. */
function readFarthestInverseDepth({ width, inverseDepths }: FaceBuffer, { x, y }: Point): number {
  const index = Math.floor(y - 0.5) * width + Math.floor(x - 0.5);
  return Math.min(
    inverseDepths[index],
    inverseDepths[index + 1],
    inverseDepths[index + width],
    inverseDepths[index + width + 1],
  );
}

/** Splits an edge into steps of one pixel, and returns its runs of visible steps. */
function clipHiddenParts(
  [start, end]: readonly ProjectedPoint[],
  faces: FaceBuffer,
  focalLength: number,
): Point[][] {
  const stepCount = Math.ceil(computeDistance(start, end));
  const runs: Point[][] = [];
  let isPreviousVisible = false;
  for (let step = 0; step < stepCount; step++) {
    const fraction = (step + 0.5) / stepCount;
    const inverseDepth = (1 - fraction) / start.depth + fraction / end.depth;
    const isVisible =
      inverseDepth * (1 + DEPTH_BIAS_PX / focalLength) >=
      readFarthestInverseDepth(faces, interpolatePoints(start, end, fraction));
    if (isVisible) {
      if (!isPreviousVisible) {
        runs.push([interpolatePoints(start, end, step / stepCount)]);
      }
      runs[runs.length - 1][1] = interpolatePoints(start, end, (step + 1) / stepCount);
    }
    isPreviousVisible = isVisible;
  }
  return runs;
}

/** Returns the visible parts of the creases and silhouettes, as pairs of pixel positions in `faces`. */
export function findVisibleEdges(
  mesh: DisplayMesh,
  camera: OrbitCamera,
  faces: FaceBuffer,
): Point[][] {
  const projectPoint = createProjector(camera);
  return listDrawnEdges(mesh, computeCameraFrame(camera).eye).flatMap((edge) =>
    clipHiddenParts(edge.map(projectPoint), faces, camera.focalLength),
  );
}
