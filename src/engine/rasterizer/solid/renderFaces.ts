import {
  computeDotProduct3,
  getVector3,
  normalizeVector3,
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
import { HALF_VECTOR, LIGHT_DIRECTION, SHADING } from '../../../core/rendering/solidShading';
import type { ImageSize } from '../../photos/RgbaImage';
import { computeDoubledArea, scanTriangle } from './scanTriangle';

export interface FaceBuffer extends ImageSize {
  /** The reciprocal depth of the nearest face; 0 where there is none. */
  readonly inverseDepths: Float32Array;
  /** That face's shade, 0–255. */
  readonly shades: Uint8ClampedArray;
}

interface ShadedPoint extends ProjectedPoint {
  readonly shade: number;
}

function shadeVertices(mesh: DisplayMesh, camera: OrbitCamera): ShadedPoint[] {
  const { right, up, backward } = computeCameraFrame(camera);
  const projectPoint = createProjector(camera);
  const { min, max } = mesh.bounds;
  return Array.from({ length: mesh.positions.length / 3 }, (_, index) => {
    const position = getVector3(mesh.positions, index);
    const normal = normalizeVector3(getVector3(mesh.normals, index));
    const viewNormal: Vector3 = [
      computeDotProduct3(normal, right),
      computeDotProduct3(normal, up),
      computeDotProduct3(normal, backward),
    ];
    const diffuse = (0.5 + 0.5 * computeDotProduct3(viewNormal, LIGHT_DIRECTION)) ** 2;
    const highlight = Math.max(0, computeDotProduct3(viewNormal, HALF_VECTOR)) ** SHADING.shininess;
    const relativeHeight = (position[2] - min[2]) / (max[2] - min[2] || 1);
    const viewX = computeDotProduct3(subtractVectors3(position, camera.target), right);
    const shade =
      diffuse * (SHADING.groundFactor + (1 - SHADING.groundFactor) * relativeHeight) -
      (SHADING.sideGradient * viewX) / camera.radius +
      SHADING.ambient +
      SHADING.specular * highlight;
    const { x, y, depth } = projectPoint(position);
    return { x, y, depth, shade: 255 * shade };
  });
}

/** Draws the front faces with a z-buffer and Gouraud shading. */
export function renderFaces(mesh: DisplayMesh, camera: OrbitCamera, size: ImageSize): FaceBuffer {
  const inverseDepths = new Float32Array(size.width * size.height);
  const shades = new Uint8ClampedArray(inverseDepths.length);
  const points = shadeVertices(mesh, camera);
  for (let triangle = 0; triangle < mesh.indices.length / 3; triangle++) {
    const [a, b, c] = getVector3(mesh.indices, triangle).map((index) => points[index]);
    if (computeDoubledArea(a, b, c) >= 0) {
      continue;
    }
    const [inverseA, inverseB, inverseC] = [1 / a.depth, 1 / b.depth, 1 / c.depth];
    scanTriangle([a, b, c], size, (pixelIndex, weightB, weightC) => {
      const weightA = 1 - weightB - weightC;
      const inverseDepth = weightA * inverseA + weightB * inverseB + weightC * inverseC;
      if (inverseDepth > inverseDepths[pixelIndex]) {
        inverseDepths[pixelIndex] = inverseDepth;
        shades[pixelIndex] = weightA * a.shade + weightB * b.shade + weightC * c.shade;
      }
    });
  }
  return { ...size, inverseDepths, shades };
}
