import type { CsgBody } from '../../core/geometry/csg';
import { getBoundsSize3 } from '../../core/geometry/vector3';
import { encodeDisplayMesh } from '../meshes/encodeDisplayMesh';
import type { ImportedMesh } from '../meshes/import/ImportedMeshCache';
import { computeMeshBounds, measureMesh } from '../meshes/measureMesh';
import { measurePrintGeometry } from '../meshes/measurePrintGeometry';
import type { ConnectedMesh } from '../meshes/topology';
import { countTriangles } from '../meshes/TriangleMesh';
import { MAX_DISPLAY_TRIANGLE_COUNT, type SolidPreview } from '../protocol/solidApi';
import { evaluateSolid } from './evaluateCsg';
import { EXPORT_TESSELLATION, type Tessellation } from './tessellation';

/** Hermes decodes this much JSON in about one frame. It leaves 1 kB for the message envelope. */
const MAX_DRAFT_JSON_LENGTH = 99_000;

/** An extruded point costs up to 104 characters, so this many fill a draft with a bore to spare. */
const DRAFT_PROFILE_POINT_COUNT = 850;
/** An extruded point makes two triangles in the wall, and one each in the top and the bottom. */
const TRIANGLES_PER_PROFILE_POINT = 4;
/** Below this a profile loses its shape, so the size limit gives way instead. */
const MIN_PROFILE_POINT_COUNT = 32;

/** The chord error of a mesh that is too dense to show, relative to its size: invisible on a phone. */
const COARSE_RELATIVE_TOLERANCE = 1e-4;
/** With fewer, the viewer would draw a crease between the sides of a hole. */
const COARSE_CIRCLE_SEGMENT_COUNT = 16;

/** A chord of a 48-gon is within half a point of a circle that fills a phone's screen. */
function createDraftTessellation(maxProfilePointCount: number): Tessellation {
  return { tolerance: Infinity, minCircleSegmentCount: 48, maxProfilePointCount };
}

function describeMesh(mesh: ConnectedMesh): Omit<SolidPreview, 'mesh'> {
  const metrics = measureMesh(mesh);
  return { metrics, printGeometry: measurePrintGeometry(mesh, metrics) };
}

export async function buildDraftPreview(
  bodies: readonly CsgBody[],
  pointCount = DRAFT_PROFILE_POINT_COUNT,
): Promise<SolidPreview> {
  const mesh = await evaluateSolid(bodies, createDraftTessellation(pointCount));
  const preview = { mesh: encodeDisplayMesh(mesh), ...describeMesh(mesh) };
  const isTooLarge = JSON.stringify(preview).length > MAX_DRAFT_JSON_LENGTH;
  return isTooLarge && pointCount > MIN_PROFILE_POINT_COUNT
    ? buildDraftPreview(bodies, pointCount / 2)
    : preview;
}

/** Returns `exportMesh`, or a coarser mesh of `bodies` when it has too many triangles. */
export async function limitTriangleCount(
  bodies: readonly CsgBody[],
  exportMesh: ConnectedMesh,
  maxTriangleCount: number,
): Promise<ConnectedMesh> {
  let mesh = exportMesh;
  let pointCount = maxTriangleCount / TRIANGLES_PER_PROFILE_POINT;
  while (countTriangles(mesh) > maxTriangleCount && pointCount > MIN_PROFILE_POINT_COUNT) {
    mesh = await evaluateSolid(bodies, {
      tolerance:
        Math.hypot(...getBoundsSize3(computeMeshBounds(exportMesh))) * COARSE_RELATIVE_TOLERANCE,
      minCircleSegmentCount: COARSE_CIRCLE_SEGMENT_COUNT,
      maxProfilePointCount: pointCount,
    });
    pointCount /= 2;
  }
  return mesh;
}

export async function buildFullPreview(bodies: readonly CsgBody[]): Promise<SolidPreview> {
  const mesh = await evaluateSolid(bodies, EXPORT_TESSELLATION);
  const displayMesh = await limitTriangleCount(bodies, mesh, MAX_DISPLAY_TRIANGLE_COUNT);
  return { mesh: encodeDisplayMesh(displayMesh), ...describeMesh(mesh) };
}

export async function buildImportedPreview({
  mesh,
  check: { metrics },
  getDisplayMesh,
}: ImportedMesh): Promise<SolidPreview> {
  return {
    mesh: encodeDisplayMesh(await getDisplayMesh()),
    metrics,
    printGeometry: measurePrintGeometry(mesh, metrics),
  };
}
