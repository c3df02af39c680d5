import {
  getBoundsSize3,
  getVector3,
  normalizeVector3,
  offsetPoint3,
  subtractVectors3,
  type Bounds3,
  type Vector3,
} from '../../core/geometry/vector3';
import type { PrintGeometry, ShellSurface } from '../../core/print/printGeometry';
import type { SolidMetrics } from '../protocol/solidApi';
import { createExitFinder, type ExitFinder } from './castRay';
import { isConvex } from './dihedral';
import type { ConnectedMesh } from './topology';
import { getNextHalfEdge, getTriangleIndex } from './TriangleMesh';

/** More rays resolve smaller thin features; each costs one pass over the triangles. */
const THICKNESS_SAMPLE_COUNT = 47;
/** Two walls of the thickest print settings fit in this, so larger thicknesses are equivalent. */
const MAX_THICKNESS_MM = 25;
/** More bands locate a change of cross-section better, and lengthen each preview. */
const BAND_COUNT = 16;
/** Steps of the R2 low-discrepancy sequence, which spreads the samples inside their triangles. */
const R2_STEPS = [0.7548776662, 0.569840291];

/** Keeps the components of a face normal along which one kind of shell grows. */
type AxisMask = Vector3;
const HORIZONTAL_AXES: AxisMask = [1, 1, 0];
const VERTICAL_AXIS: AxisMask = [0, 0, 1];

function sampleTriangle(mesh: ConnectedMesh, triangle: number, sampleIndex: number): Vector3 {
  const [a, b, c] = getVector3(mesh.indices, triangle).map((index) =>
    getVector3(mesh.positions, index),
  );
  const [u, v] = R2_STEPS.map((step) => (0.5 + step * sampleIndex) % 1);
  const pointOnEdge = offsetPoint3(b, subtractVectors3(c, b), v);
  return offsetPoint3(a, subtractVectors3(pointOnEdge, a), Math.sqrt(u));
}

/** Measures thickness by systematic sampling, in proportion to each face's projected area. */
function measureShellSurface(
  mesh: ConnectedMesh,
  [maskX, maskY, maskZ]: AxisMask,
  findExitDistance: ExitFinder,
): ShellSurface {
  const { normals, areas } = mesh.faces;
  const projectedAreas = areas.map(
    (area, triangle) =>
      area *
      Math.sqrt(
        maskX * normals[3 * triangle] ** 2 +
          maskY * normals[3 * triangle + 1] ** 2 +
          maskZ * normals[3 * triangle + 2] ** 2,
      ),
  );
  const areaMm2 = projectedAreas.reduce((sum, area) => sum + area, 0);
  const areaPerSampleMm2 = areaMm2 / THICKNESS_SAMPLE_COUNT;
  const thicknessSamplesMm: number[] = [];
  let cumulativeAreaMm2 = 0;
  projectedAreas.forEach((area, triangle) => {
    cumulativeAreaMm2 += area;
    while ((thicknessSamplesMm.length + 0.5) * areaPerSampleMm2 < cumulativeAreaMm2) {
      const [x, y, z] = getVector3(normals, triangle);
      const inward = normalizeVector3([-x * maskX, -y * maskY, -z * maskZ]);
      const origin = sampleTriangle(mesh, triangle, thicknessSamplesMm.length);
      thicknessSamplesMm.push(findExitDistance(origin, inward));
    }
  });
  return { areaMm2, thicknessSamplesMm };
}

/** Weights each convex edge by the change in the normal's z: 1 between a side and a top. */
function measureRimLength(mesh: ConnectedMesh): number {
  const { positions, indices, twins, faces } = mesh;
  let lengthMm = 0;
  for (let halfEdge = 0; halfEdge < indices.length; halfEdge++) {
    if (twins[halfEdge] > halfEdge && isConvex(mesh, halfEdge)) {
      const start = 3 * indices[halfEdge];
      const end = 3 * indices[getNextHalfEdge(halfEdge)];
      const weight = Math.abs(
        faces.normals[3 * getTriangleIndex(halfEdge) + 2] -
          faces.normals[3 * getTriangleIndex(twins[halfEdge]) + 2],
      );
      lengthMm +=
        weight *
        Math.hypot(positions[end] - positions[start], positions[end + 1] - positions[start + 1]);
    }
  }
  return lengthMm;
}

/** Sums the signed prism under each face, with the face's height taken at its centroid. */
function measureBandVolumeFractions(mesh: ConnectedMesh, { min, max }: Bounds3): number[] {
  const { positions, indices, faces } = mesh;
  const volumes = new Array<number>(BAND_COUNT).fill(0);
  faces.areas.forEach((area, triangle) => {
    const [a, b, c] = getVector3(indices, triangle);
    const centroidZ = (positions[3 * a + 2] + positions[3 * b + 2] + positions[3 * c + 2]) / 3;
    const heightInBands = (BAND_COUNT * (centroidZ - min[2])) / (max[2] - min[2]);
    for (let band = 0; band < Math.min(BAND_COUNT, heightInBands); band++) {
      volumes[band] += area * faces.normals[3 * triangle + 2] * Math.min(1, heightInBands - band);
    }
  });
  // The centroid approximation can leave a band under an overhang slightly negative.
  const clampedVolumes = volumes.map((volume) => Math.max(0, volume));
  const totalVolume = clampedVolumes.reduce((sum, volume) => sum + volume, 0);
  return clampedVolumes.map((volume) => (totalVolume > 0 ? volume / totalVolume : 0));
}

export function measurePrintGeometry(mesh: ConnectedMesh, metrics: SolidMetrics): PrintGeometry {
  const findExitDistance = createExitFinder(mesh, MAX_THICKNESS_MM);
  return {
    volumeMm3: metrics.volumeMm3,
    heightMm: getBoundsSize3(metrics.bounds)[2],
    sides: measureShellSurface(mesh, HORIZONTAL_AXES, findExitDistance),
    skins: measureShellSurface(mesh, VERTICAL_AXIS, findExitDistance),
    rimLengthMm: measureRimLength(mesh),
    bandVolumeFractions: measureBandVolumeFractions(mesh, metrics.bounds),
  };
}
