import { expect, test, vi } from 'vitest';

import { createNodeContext } from '../../../../scripts/engine/createNodeContext';
import {
  connectTriangles,
  createCubeTriangles,
  createTorusTriangles,
  reverseTriangle,
  type Triangle,
} from '../../../../test/support/meshFixtures';
import { MAX_MESH_BYTE_COUNT } from '../../../core/mesh/meshLimits';
import { decodeDisplayMesh } from '../../../core/rendering/displayMesh';
import { exportSolid } from '../../formats/solid/exportSolid';
import { encodeStl } from '../../formats/solid/stl';
import { CHUNK_BYTE_COUNT } from '../../protocol/channel';
import {
  MAX_DISPLAY_TRIANGLE_COUNT,
  type ImportedSource,
  type SolidFormat,
} from '../../protocol/solidApi';
import { createSolidHandlers } from '../../solids/solidHandlers';

const SOURCE: ImportedSource = {
  kind: 'imported',
  path: 'part.stl',
  unit: 'mm',
  isRepaired: false,
};
const CUBE = createCubeTriangles(10);
const LARGE_FILE = encodeTriangles(createTorusTriangles(300, 100));

function encodeTriangles(triangles: readonly Triangle[]): Uint8Array {
  return encodeStl(connectTriangles(triangles), 'test');
}

function createEngine(file: Uint8Array) {
  const readFileRange = vi.fn(async (_: string, offset: number, byteCount: number) =>
    file.subarray(offset, offset + byteCount),
  );
  const context = createNodeContext({ readFileRange });
  const handlers = createSolidHandlers();
  return {
    readFileRange,
    checkMesh: async (source = SOURCE) => handlers.checkMesh({ source }, context),
    previewSolid: async () => handlers.previewSolid({ source: SOURCE, quality: 'full' }, context),
    exportText: async (format: SolidFormat) => {
      const request = {
        source: SOURCE,
        projectName: 'part',
        isZipPack: false,
        unit: 'mm',
      } as const;
      const { bytes } = await exportSolid({ ...request, formats: [format] }, context);
      return new TextDecoder().decode(bytes);
    },
  };
}

test('clearing isRepaired restores the open edges', async () => {
  const { checkMesh } = createEngine(encodeTriangles(CUBE.slice(1)));

  const checks = [await checkMesh({ ...SOURCE, isRepaired: true }), await checkMesh()];

  expect(checks.map(({ metrics }) => metrics.openEdgeCount)).toEqual([0, 3]);
});

test('a file in inches is measured in millimetres', async () => {
  const { metrics } = await createEngine(encodeTriangles(CUBE)).checkMesh({
    ...SOURCE,
    unit: 'in',
  });

  expect(metrics.bounds.max).toEqual([254, 254, 254]);
});

test('concurrent calls read each chunk once', async () => {
  const { checkMesh, readFileRange } = createEngine(LARGE_FILE);

  await Promise.all([checkMesh(), checkMesh()]);

  const chunkReads = readFileRange.mock.calls.filter(([, offset]) => offset < LARGE_FILE.length);
  expect(chunkReads).toHaveLength(Math.ceil(LARGE_FILE.length / CHUNK_BYTE_COUNT));
});

test('a file above the size limit is refused after one read', async () => {
  const { checkMesh, readFileRange } = createEngine(new Uint8Array(MAX_MESH_BYTE_COUNT + 1));

  await expect(checkMesh()).rejects.toMatchObject({ code: 'meshTooLarge' });
  expect(readFileRange).toHaveBeenCalledOnce();
});

test('a file above the triangle limit is refused at its first chunk', async () => {
  const file = LARGE_FILE.slice();
  new DataView(file.buffer).setUint32(80, 1_000_001, true);
  const { checkMesh, readFileRange } = createEngine(file);

  await expect(checkMesh()).rejects.toMatchObject({ code: 'meshTooLarge' });
  expect(readFileRange).toHaveBeenLastCalledWith(SOURCE.path, 0, CHUNK_BYTE_COUNT);
});

test('a large mesh is decimated for display and measured in full', async () => {
  const { mesh, metrics } = await createEngine(LARGE_FILE).previewSolid();

  expect(decodeDisplayMesh(mesh).indices.length / 3).toBeLessThanOrEqual(
    MAX_DISPLAY_TRIANGLE_COUNT,
  );
  expect(metrics.triangleCount).toBe(60_000);
});

test('SCAD is a polyhedron with clockwise faces', async () => {
  const text = await createEngine(encodeTriangles(CUBE)).exportText('scad');

  expect(text).toMatch(/polyhedron\([^]*faces = \[\s*\[2, 1, 0\]/);
});

test('STEP has one face for each triangle, with shared edges', async () => {
  const text = await createEngine(encodeTriangles(CUBE)).exportText('step');

  expect([/ADVANCED_FACE/g, /EDGE_CURVE/g].map((name) => text.match(name)?.length)).toEqual([
    12, 18,
  ]);
});

test.each([
  ['a closed mesh', 'MANIFOLD_SOLID_BREP', CUBE],
  [
    'a hollow mesh',
    'BREP_WITH_VOIDS',
    [...CUBE, ...createCubeTriangles(2, [4, 4, 4]).map(reverseTriangle)],
  ],
  ['a broken mesh', 'SHELL_BASED_SURFACE_MODEL', CUBE.slice(1)],
])('STEP holds %s as a %s', async (_, entity, triangles) => {
  expect(await createEngine(encodeTriangles(triangles)).exportText('step')).toContain(entity);
});

test('STEP is refused above its triangle limit', async () => {
  await expect(createEngine(LARGE_FILE).exportText('step')).rejects.toMatchObject({
    code: 'meshTooLargeForStep',
  });
});
