import { expect, test } from 'vitest';

import {
  connectTriangles,
  createCubeTriangles,
  reverseTriangle,
  type Triangle,
} from '../../../test/support/meshFixtures';
import { decodePointList } from '../../core/mesh/decodePointList';
import { checkMesh } from './checkMesh';

const CUBE = createCubeTriangles(10);

function checkTriangles(triangles: readonly Triangle[]) {
  return checkMesh(connectTriangles(triangles));
}

test('a closed cube is manifold', () => {
  expect(checkTriangles(CUBE).metrics).toMatchObject({ isManifold: true, openEdgeCount: 0 });
});

test('a cube with one triangle missing has one gap of 3 open edges', () => {
  expect(checkTriangles(CUBE.slice(1))).toMatchObject({
    metrics: { isManifold: false, openEdgeCount: 3 },
    gapCount: 1,
    gaps: [{ edgeCount: 3 }],
  });
});

test('the highlighted edges are the sides of the missing triangle', () => {
  const points = decodePointList(checkTriangles(CUBE.slice(1)).openEdgePoints);

  const corners = [0, 1, 2, 3, 4, 5].map((index) => points.slice(3 * index, 3 * index + 3).join());
  expect(new Set(corners)).toEqual(new Set(CUBE[0].map((corner) => corner.join())));
});

test('gaps are listed largest first', () => {
  const { gaps } = checkTriangles([CUBE[0], ...CUBE.slice(4)]);

  expect(gaps.map(({ edgeCount }) => edgeCount)).toEqual([4, 3]);
});

test('a reversed triangle has 3 conflicting edges and no gap', () => {
  const check = checkTriangles([reverseTriangle(CUBE[0]), ...CUBE.slice(1)]);

  expect(check).toMatchObject({ conflictingEdgeCount: 3, gapCount: 0 });
});

test('an inside-out shell beside a larger one is not manifold', () => {
  const check = checkTriangles([
    ...CUBE,
    ...createCubeTriangles(2, [20, 0, 0]).map(reverseTriangle),
  ]);

  expect(check).toMatchObject({ invertedShellCount: 1, metrics: { isManifold: false } });
});

test('a cavity is no inverted shell', () => {
  const check = checkTriangles([
    ...CUBE,
    ...createCubeTriangles(2, [4, 4, 4]).map(reverseTriangle),
  ]);

  expect(check).toMatchObject({ invertedShellCount: 0, metrics: { isManifold: true } });
});
