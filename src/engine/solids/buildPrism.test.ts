import fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeSignedArea } from '../../core/geometry/area';
import { createPolygon } from '../../core/geometry/contour';
import { createPolarPoint, type Point } from '../../core/geometry/point';
import { measureMesh } from '../meshes/measureMesh';
import { connectMesh, type ConnectedMesh } from '../meshes/topology';
import { buildPrism } from './buildPrism';

const HEIGHT_MM = 3;
const CELL_SIZE_MM = 10;
const COLUMN_COUNT = 5;

interface Plate {
  readonly polygons: Point[][];
  readonly areaMm2: number;
}

function createSquare(x: number, y: number, side: number): Point[] {
  return [
    { x, y },
    { x: x + side, y },
    { x: x + side, y: y + side },
    { x, y: y + side },
  ];
}

/** Equal radii give cocircular points, and equal cells give collinear ones. */
const CELL = fc.record({
  radii: fc.oneof(
    fc.array(fc.integer({ min: 10, max: 49 }), { minLength: 3, maxLength: 20 }),
    fc.constantFrom(4, 8, 64).map((count) => new Array<number>(count).fill(40)),
  ),
  hasIsland: fc.boolean(),
  isReversed: fc.boolean(),
});

/** A plate with a star-shaped hole in each cell of a grid. A hole may contain an island. */
const PLATE = fc.array(CELL, { maxLength: COLUMN_COUNT ** 2, size: 'max' }).map((cells): Plate => {
  const polygons = [createSquare(0, 0, COLUMN_COUNT * CELL_SIZE_MM)];
  let areaMm2 = (COLUMN_COUNT * CELL_SIZE_MM) ** 2;
  cells.forEach(({ radii, hasIsland, isReversed }, cellIndex) => {
    const center = {
      x: ((cellIndex % COLUMN_COUNT) + 0.5) * CELL_SIZE_MM,
      y: (Math.floor(cellIndex / COLUMN_COUNT) + 0.5) * CELL_SIZE_MM,
    };
    const hole = radii.map((radius, index) =>
      createPolarPoint(center, radius / 10, (2 * Math.PI * index) / radii.length),
    );
    areaMm2 -= computeSignedArea(createPolygon(hole));
    polygons.push(isReversed ? hole.reverse() : hole);
    if (hasIsland) {
      polygons.push(createSquare(center.x, center.y, 0.25));
      areaMm2 += 0.25 ** 2;
    }
  });
  return { polygons, areaMm2 };
});

function checkPlates(check: (mesh: ConnectedMesh, plate: Plate) => void): void {
  fc.assert(
    fc.property(PLATE, (plate) => {
      check(connectMesh(buildPrism(plate.polygons, HEIGHT_MM)), plate);
    }),
    { numRuns: 200 },
  );
}

test('a plate with holes and islands is manifold', () => {
  checkPlates((mesh) => expect(measureMesh(mesh).isManifold).toBe(true));
});

test('its volume is the area times the height', () => {
  checkPlates((mesh, { areaMm2 }) =>
    expect(measureMesh(mesh).volumeMm3).toBeCloseTo(areaMm2 * HEIGHT_MM, 2),
  );
});

test('the triangles of its top neither overlap nor leave a gap', () => {
  checkPlates(({ faces: { areas, normals } }, { areaMm2 }) => {
    const topAreas = areas.filter((_, triangle) => normals[3 * triangle + 2] > 0.5);

    expect(topAreas.reduce((sum, area) => sum + area, 0)).toBeCloseTo(areaMm2, 2);
  });
});

test('it has each point once at the bottom and once at the top', () => {
  checkPlates((mesh, { polygons }) =>
    expect(measureMesh(mesh).vertexCount).toBe(2 * polygons.flat().length),
  );
});

test('collinear points on the hull leave no open edge', () => {
  const polygon = [{ x: 0, y: 1 }, ...createSquare(0, 0, 2)];

  expect(connectMesh(buildPrism([polygon], 1)).openEdgeCount).toBe(0);
});

test.each([
  ['cross', createSquare(1, 1, 2)],
  ['share a corner', createSquare(2, 2, 2)],
  ['share part of an edge', createSquare(2, 1, 2)],
])('polygons that %s are refused', (_, polygon) => {
  expect(buildPrism([createSquare(0, 0, 2), polygon], 1)).toBeNull();
});
