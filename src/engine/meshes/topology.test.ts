import { expect, test } from 'vitest';

import { gatherVectors } from '../../core/rendering/displayMesh';
import { measureMesh } from './measureMesh';
import { connectMesh } from './topology';
import { mergeMeshes, type TriangleMesh } from './TriangleMesh';

const FACES = [0, 2, 1, 0, 1, 3, 1, 2, 3, 0, 3, 2];

/** Returns a tetrahedron with three edges of `sideMm` along the axes; a negative one turns it about z. */
function createTetrahedron(indices = FACES, sideMm = 6): TriangleMesh {
  return {
    positions: new Float32Array([0, 0, 0, sideMm, 0, 0, 0, sideMm, 0, 0, 0, Math.abs(sideMm)]),
    indices: new Uint32Array(indices),
  };
}

test('a closed tetrahedron is manifold and has its exact volume', () => {
  expect(measureMesh(connectMesh(createTetrahedron()))).toMatchObject({
    isManifold: true,
    volumeMm3: expect.closeTo(36),
  });
});

test('separate triangles are welded by position', () => {
  const positions = gatherVectors(createTetrahedron().positions, FACES);
  positions[0] = -0;

  const mesh = connectMesh({ positions, indices: Uint32Array.from(FACES.keys()) });

  expect(measureMesh(mesh)).toMatchObject({ vertexCount: 4, openEdgeCount: 0 });
});

test('a missing triangle leaves three open edges', () => {
  expect(connectMesh(createTetrahedron(FACES.slice(3))).openEdgeCount).toBe(3);
});

test('a reversed triangle leaves three open edges', () => {
  expect(connectMesh(createTetrahedron([0, 1, 2, ...FACES.slice(3)])).openEdgeCount).toBe(3);
});

test('an edge that two solids share is open', () => {
  const mesh = mergeMeshes([createTetrahedron(), createTetrahedron(FACES, -6)]);

  expect(connectMesh(mesh).openEdgeCount).toBe(1);
});

test('a closed mesh with inward normals is not manifold', () => {
  const mesh = connectMesh(createTetrahedron([...FACES].reverse()));

  expect(measureMesh(mesh)).toMatchObject({ openEdgeCount: 0, isManifold: false });
});
