import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  connectTriangles,
  createCubeTriangles,
  createTorusTriangles,
  listTriangles,
  reverseTriangle,
  type Triangle,
} from '../../../../test/support/meshFixtures';
import { evaluateNode } from '../../../../test/support/solidFixtures';
import { createCircle, createPolygon, type Contour } from '../../../core/geometry/contour';
import { extrudeContours } from '../../../core/geometry/csg';
import { createPolarPoint } from '../../../core/geometry/point';
import type { Vector3 } from '../../../core/geometry/vector3';
import { decodePointList } from '../../../core/mesh/decodePointList';
import { checkMesh } from '../checkMesh';
import type { ConnectedMesh } from '../topology';
import { repairMesh } from './repairMesh';

const CUBE = createCubeTriangles(10);
const ORIGIN = { x: 0, y: 0 };

async function repairTriangles(triangles: readonly Triangle[]) {
  const { mesh, report } = await repairMesh(connectTriangles(triangles));
  return { mesh, report, metrics: checkMesh(mesh).metrics };
}

function expectSolid(volumeMm3: number) {
  return { isManifold: true, volumeMm3: expect.closeTo(volumeMm3, 6) };
}

function sumAreas({ faces }: ConnectedMesh): number {
  return faces.areas.reduce((sum, area) => sum + area, 0);
}

function createStar(cornerCount: number): Contour {
  return createPolygon(
    Array.from({ length: cornerCount }, (_, index) =>
      createPolarPoint(
        { x: 0, y: 0 },
        index % 2 === 0 ? 20 : 5 + index / 8,
        (2 * Math.PI * index) / cornerCount,
      ),
    ),
  );
}

describe('filling', () => {
  test('a cube with one triangle missing repairs to its exact volume', async () => {
    expect(await repairTriangles(CUBE.slice(1))).toMatchObject({
      metrics: expectSolid(1000),
      report: { filledGapCount: 1, addedFaceCount: 1 },
    });
  });

  test('the report holds the added face', async () => {
    const { report } = await repairTriangles(CUBE.slice(1));

    expect([...decodePointList(report.addedFacePoints)].sort()).toEqual(CUBE[0].flat().sort());
  });

  test('a hole across an edge of a cube is closed along both sides', async () => {
    const { metrics } = await repairTriangles([...CUBE.slice(0, 2), ...CUBE.slice(6)]);

    expect(metrics).toMatchObject(expectSolid(1000));
  });

  test.each([
    ['a small concave hole', [createStar(10)]],
    ['a large concave hole', [createStar(60)]],
    ['a missing face around a bore', [createCircle(ORIGIN, 20), createCircle(ORIGIN, 5)]],
  ])('%s is filled without overlap', async (_, contours) => {
    const prism = await evaluateNode(extrudeContours(contours, 5));
    const openPrism = listTriangles(prism).filter((corners) => corners.some(([, , z]) => z < 5));

    const { mesh } = await repairTriangles(openPrism);

    expect([mesh.openEdgeCount, sumAreas(mesh)]).toEqual([0, expect.closeTo(sumAreas(prism), 3)]);
  });

  test('a T-junction is closed without a face of zero area', async () => {
    const [a, b, c] = CUBE[0];
    const middle: Vector3 = [0, 5, 0];

    const { mesh } = await repairTriangles([[a, middle, c], [middle, b, c], ...CUBE.slice(1)]);

    expect([mesh.openEdgeCount, mesh.faces.areas.includes(0)]).toEqual([0, false]);
  });
});

describe('cleaning', () => {
  test('vertices that differ by rounding are welded', async () => {
    const cracked = CUBE.map((corners, index) =>
      corners.map(([x, y, z]): Vector3 => [x + index * 1e-5, y, z]),
    );

    expect(await repairTriangles(cracked)).toMatchObject({
      metrics: { isManifold: true, vertexCount: 8 },
      report: { weldedVertexCount: 28, addedFaceCount: 0 },
    });
  });

  test('faces without area are removed', async () => {
    const [a, b] = CUBE[0];

    expect(await repairTriangles([...CUBE, [a, a, b], [a, a, a], [a, [0, 5, 0], b]])).toMatchObject(
      {
        metrics: { ...expectSolid(1000), triangleCount: 12 },
        report: { degenerateFaceCount: 3 },
      },
    );
  });

  test('copies of a face are removed in either winding', async () => {
    expect(await repairTriangles([reverseTriangle(CUBE[3]), ...CUBE, CUBE[0]])).toMatchObject({
      metrics: expectSolid(1000),
      report: { duplicateFaceCount: 2 },
    });
  });

  test('a fin is removed', async () => {
    const [a, b] = CUBE[0];

    expect(await repairTriangles([...CUBE, [a, b, [-20, 5, -20]]])).toMatchObject({
      metrics: { ...expectSolid(1000), triangleCount: 12 },
      report: { strayFaceCount: 1 },
    });
  });

  test('a loose triangle is removed, and not counted as a gap', async () => {
    const [loose] = createCubeTriangles(1, [20, 0, 0]);

    expect(await repairTriangles([loose, ...CUBE])).toMatchObject({
      metrics: { ...expectSolid(1000), triangleCount: 12 },
      report: { strayFaceCount: 1, filledGapCount: 0, addedFaceCount: 0 },
    });
  });

  test('two cubes that share a side become one solid', async () => {
    const { metrics } = await repairTriangles([...CUBE, ...createCubeTriangles(10, [10, 0, 0])]);

    expect(metrics).toMatchObject(expectSolid(2000));
  });

  test('two cubes that share an edge are separated', async () => {
    expect(await repairTriangles([...CUBE, ...createCubeTriangles(10, [10, 10, 0])])).toMatchObject(
      {
        metrics: { isManifold: true, volumeMm3: expect.closeTo(2000, 0) },
        report: { separatedEdgeCount: 1 },
      },
    );
  });
});

describe('orienting', () => {
  test('a reversed face is flipped', async () => {
    expect(await repairTriangles([reverseTriangle(CUBE[0]), ...CUBE.slice(1)])).toMatchObject({
      metrics: expectSolid(1000),
      report: { flippedFaceCount: 1 },
    });
  });

  test('an inside-out cube is turned outward', async () => {
    expect(await repairTriangles(CUBE.map(reverseTriangle))).toMatchObject({
      metrics: expectSolid(1000),
      report: { flippedFaceCount: 12 },
    });
  });

  test('an inside-out hollow cube keeps its cavity', async () => {
    const { metrics } = await repairTriangles([
      ...CUBE.map(reverseTriangle),
      ...createCubeTriangles(2, [4, 4, 4]),
    ]);

    expect(metrics).toMatchObject(expectSolid(992));
  });
});

describe('the outcome', () => {
  test('a manifold mesh is unchanged', async () => {
    const { mesh } = await repairTriangles(CUBE);

    expect(listTriangles(mesh)).toEqual(CUBE);
  });

  test('a flat sheet stays broken', async () => {
    const { metrics } = await repairTriangles(CUBE.slice(0, 2));

    expect(metrics).toMatchObject({ isManifold: false, openEdgeCount: 4 });
  });

  test('a torus with removed, reversed and repeated faces becomes manifold', async () => {
    const torus = createTorusTriangles(24, 12);
    const indices = fc.uniqueArray(fc.nat(torus.length - 1), { maxLength: 80, size: 'max' });

    await fc.assert(
      fc.asyncProperty(indices, indices, indices, async (removed, reversed, repeated) => {
        const damaged = torus.flatMap((triangle, index) => {
          const face = reversed.includes(index) ? reverseTriangle(triangle) : triangle;
          return removed.includes(index)
            ? []
            : repeated.includes(index)
              ? [face, triangle]
              : [face];
        });

        expect((await repairTriangles(damaged)).metrics.isManifold).toBe(true);
      }),
    );
  });

  test('any set of triangles repairs to a mesh whose open edges a slicer would count alike', async () => {
    const point = fc.tuple(fc.nat(2), fc.nat(2), fc.nat(2));
    const soup = fc.array(fc.tuple(point, point, point), {
      minLength: 1,
      maxLength: 60,
      size: 'max',
    });

    await fc.assert(
      fc.asyncProperty(soup, async (triangles) => {
        const { mesh } = await repairTriangles(triangles);

        expect(mesh.openEdgeCount).toBe(connectTriangles(listTriangles(mesh)).openEdgeCount);
      }),
      { numRuns: 300 },
    );
  });
});
