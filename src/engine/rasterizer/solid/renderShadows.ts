import { getVector3, type Vector3 } from '../../../core/geometry/vector3';
import { createProjector, type OrbitCamera } from '../../../core/rendering/camera';
import type { DisplayMesh } from '../../../core/rendering/displayMesh';
import { SHADOWS } from '../../../core/rendering/solidShading';
import type { ImageSize } from '../../photos/RgbaImage';
import type { Coverage } from '../coverage';
import { scanTriangle } from './scanTriangle';

/** Faces below this fraction of the bounding radius make the contact shadow. */
const CONTACT_HEIGHT = 0.002;
/** Shadows fade over this fraction of the image width, so that the border does not cut them. */
const BORDER_FADE = 0.08;
/** Three box filters approximate a Gaussian; each has a radius of about one sigma. */
const BOX_PASS_COUNT = 3;

export interface Shadows {
  readonly cast: Coverage;
  readonly contact: Coverage;
}

/** Box-filters each row with a running sum, and returns the transposed image. */
function blurRowsAndTranspose(source: Coverage, width: number, radiusPx: number): Coverage {
  const height = source.length / width;
  const target = new Uint8ClampedArray(source.length);
  for (let row = 0; row < height; row++) {
    let sum = 0;
    for (let column = -radiusPx; column < width; column++) {
      sum += column + radiusPx < width ? source[row * width + column + radiusPx] : 0;
      sum -= column > radiusPx ? source[row * width + column - radiusPx - 1] : 0;
      if (column >= 0) {
        target[column * height + row] = sum / (2 * radiusPx + 1);
      }
    }
  }
  return target;
}

function fadeBorder(coverage: Coverage, { width, height }: ImageSize): void {
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const distancePx = Math.min(row, column, height - 1 - row, width - 1 - column);
      coverage[row * width + column] *= Math.min(1, distancePx / (BORDER_FADE * width));
    }
  }
}

/** Fills `triangles`, which lie on the ground, and blurs them by `sigmaMm` in that plane. */
function renderShadow(
  triangles: readonly Vector3[][],
  sigmaMm: number,
  camera: OrbitCamera,
  size: ImageSize,
): Coverage {
  const projectPoint = createProjector(camera);
  let coverage: Coverage = new Uint8ClampedArray(size.width * size.height);
  for (const triangle of triangles) {
    scanTriangle(triangle.map(projectPoint), size, (pixelIndex) => {
      coverage[pixelIndex] = 255;
    });
  }
  const radiusPx = (camera.radius * camera.focalLength) / projectPoint(camera.target).depth;
  const sigmaXPx = (sigmaMm / SHADOWS.referenceRadiusMm) * radiusPx;
  const sigmaYPx = sigmaXPx * Math.abs(Math.sin(camera.elevationRad));
  for (let pass = 0; pass < BOX_PASS_COUNT; pass++) {
    const transposed = blurRowsAndTranspose(coverage, size.width, Math.round(sigmaXPx));
    coverage = blurRowsAndTranspose(transposed, size.height, Math.round(sigmaYPx));
  }
  fadeBorder(coverage, size);
  return coverage;
}

export function renderShadows(mesh: DisplayMesh, camera: OrbitCamera, size: ImageSize): Shadows {
  const groundZ = mesh.bounds.min[2];
  const triangles = Array.from({ length: mesh.indices.length / 3 }, (_, triangle) =>
    getVector3(mesh.indices, triangle).map((index) => getVector3(mesh.positions, index)),
  );
  const flattenPoint = ([x, y, z]: Vector3): Vector3 => [
    x + SHADOWS.castOffset.x * (z - groundZ),
    y + SHADOWS.castOffset.y * (z - groundZ),
    groundZ,
  ];
  const flattened = triangles.map((triangle) => triangle.map(flattenPoint));
  const footprint = triangles.filter((triangle) =>
    triangle.every(([, , z]) => z - groundZ < CONTACT_HEIGHT * camera.radius),
  );
  return {
    cast: renderShadow(flattened, SHADOWS.castBlurSigmaMm, camera, size),
    contact: renderShadow(footprint, SHADOWS.contactBlurSigmaMm, camera, size),
  };
}
