import { scaleVector, type Point } from '../../../core/geometry/point';
import { getVector3, type Vector3 } from '../../../core/geometry/vector3';
import { createProjector, type OrbitCamera } from '../../../core/rendering/camera';
import type { DisplayMesh } from '../../../core/rendering/displayMesh';
import { SHADOWS } from '../../../core/rendering/solidShading';
import type { ImageSize } from '../../photos/RgbaImage';
import type { Coverage } from '../coverage';
import { enlargeCoverage } from './enlargeCoverage';
import { scanTriangle } from './scanTriangle';

/** Faces below this fraction of the bounding radius make the contact shadow. */
const CONTACT_HEIGHT = 0.002;
/** Shadows fade over this fraction of the image width, so that the border does not cut them. */
const BORDER_FADE = 0.08;
/** Three box filters approximate a Gaussian; each has a radius of about one sigma. */
const BOX_PASS_COUNT = 3;
/** A shadow is blurred, so it is computed at this width at most, and enlarged. More only costs time. */
const MAX_SHADOW_WIDTH_PX = 520;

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

/** Fills the triangles whose three corners have a position, and blurs them. */
function renderShadow(
  indices: DisplayMesh['indices'],
  positions: readonly (Point | null)[],
  sigmaPx: Point,
  size: ImageSize,
): Coverage {
  let coverage: Coverage = new Uint8ClampedArray(size.width * size.height);
  const coverPixel = (pixelIndex: number): void => {
    coverage[pixelIndex] = 255;
  };
  for (let offset = 0; offset < indices.length; offset += 3) {
    const a = positions[indices[offset]];
    const b = positions[indices[offset + 1]];
    const c = positions[indices[offset + 2]];
    if (a && b && c) {
      scanTriangle([a, b, c], size, coverPixel);
    }
  }
  for (let pass = 0; pass < BOX_PASS_COUNT; pass++) {
    const transposed = blurRowsAndTranspose(coverage, size.width, Math.round(sigmaPx.x));
    coverage = blurRowsAndTranspose(transposed, size.height, Math.round(sigmaPx.y));
  }
  fadeBorder(coverage, size);
  return coverage;
}

export function renderShadows(mesh: DisplayMesh, camera: OrbitCamera, size: ImageSize): Shadows {
  const factor = Math.ceil(size.width / MAX_SHADOW_WIDTH_PX);
  const reducedSize = {
    width: Math.ceil(size.width / factor),
    height: Math.ceil(size.height / factor),
  };
  const projectPoint = createProjector(camera);
  const radiusPx =
    (camera.radius * camera.focalLength) / projectPoint(camera.target).depth / factor;

  /** `mapToGround` gives a vertex's point in the shadow, and `sigmaMm` is the blur in that plane. */
  function renderGroundShadow(
    mapToGround: (vertex: Vector3) => Vector3 | null,
    sigmaMm: number,
  ): Coverage {
    const positions = Array.from({ length: mesh.positions.length / 3 }, (_, index) => {
      const groundPoint = mapToGround(getVector3(mesh.positions, index));
      return groundPoint && scaleVector(projectPoint(groundPoint), 1 / factor);
    });
    const sigmaXPx = (sigmaMm / SHADOWS.referenceRadiusMm) * radiusPx;
    const sigmaPx = { x: sigmaXPx, y: sigmaXPx * Math.abs(Math.sin(camera.elevationRad)) };
    const coverage = renderShadow(mesh.indices, positions, sigmaPx, reducedSize);
    return enlargeCoverage(coverage, reducedSize, size);
  }

  const groundZ = mesh.bounds.min[2];
  const flattenPoint = ([x, y, z]: Vector3): Vector3 => [
    x + SHADOWS.castOffset.x * (z - groundZ),
    y + SHADOWS.castOffset.y * (z - groundZ),
    groundZ,
  ];
  const selectContactPoint = (vertex: Vector3): Vector3 | null =>
    vertex[2] - groundZ < CONTACT_HEIGHT * camera.radius ? vertex : null;
  return {
    cast: renderGroundShadow(flattenPoint, SHADOWS.castBlurSigmaMm),
    contact: renderGroundShadow(selectContactPoint, SHADOWS.contactBlurSigmaMm),
  };
}
