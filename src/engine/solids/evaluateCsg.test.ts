import { describe, expect, test } from 'vitest';

import { createBox, evaluateNode, measureNode } from '../../../test/support/solidFixtures';
import { createCircle, reverseContour } from '../../core/geometry/contour';
import {
  extrudeContours,
  intersectSolids,
  revolveContour,
  subtractSolids,
  transformSolid,
  uniteSolids,
  type CsgNode,
} from '../../core/geometry/csg';
import { createProfile, createRectangle } from '../../core/presets/profiles';
import { countVertices } from '../meshes/TriangleMesh';

const ORIGIN = { x: 0, y: 0 };

test('an extrusion fills by the even-odd rule, whatever the winding', async () => {
  const contours = [reverseContour(createRectangle(10, 10)), createRectangle(4, 4)];

  expect((await measureNode(extrudeContours(contours, 2))).volumeMm3).toBeCloseTo(168);
});

test('a revolution turns the y axis of its contour into z', async () => {
  const triangle = createProfile([
    [0, 0],
    [5, 0],
    [0, 8],
  ]);

  expect((await measureNode(revolveContour(triangle))).bounds).toEqual({
    min: [-5, -5, 0],
    max: [5, 5, 8],
  });
});

test('a transform rotates about x, y and z in that order, then translates', async () => {
  const node = transformSolid(createBox([2, 4, 6]), {
    rotationDeg: [90, 0, 90],
    translation: [10, 1, 2],
  });

  expect((await measureNode(node)).bounds).toEqual({ min: [10, 0, 0], max: [16, 2, 4] });
});

test('disjoint operands of an intersection reject with solidEmpty', async () => {
  const node = intersectSolids([createBox([1, 1, 1]), createBox([1, 1, 1], [5, 0, 0])]);

  await expect(evaluateNode(node)).rejects.toMatchObject({ code: 'solidEmpty' });
});

test('a small circle has 64 segments', async () => {
  const mesh = await evaluateNode(extrudeContours([createCircle(ORIGIN, 0.25)], 1));

  expect(countVertices(mesh) / 2).toBe(64);
});

test('the chords of a large circle deviate at most 0.01 mm', async () => {
  const mesh = await evaluateNode(extrudeContours([createCircle(ORIGIN, 500)], 1));

  const segmentCount = countVertices(mesh) / 2;

  expect(500 * (1 - Math.cos(Math.PI / segmentCount))).toBeLessThanOrEqual(0.01);
});

describe('a subtracted extrusion gives the solid of the general boolean', () => {
  const plate = createBox([20, 20, 4]);
  const hollowBox = subtractSolids(createBox([20, 20, 10]), [createBox([16, 16, 6], [0, 0, 2])]);
  const hole = createCircle({ x: 3, y: 1 }, 2);
  const createTool = (z: number, height: number, contours = [hole]): CsgNode =>
    transformSolid(extrudeContours(contours, height), { translation: [0, 0, z] });
  const sideTool = transformSolid(extrudeContours([createCircle({ x: 0, y: 5 }, 1)], 40), {
    rotationDeg: [90, 0, 90],
    translation: [-20, 2, 0],
  });

  test.each([
    ['a through hole', plate, createTool(-1, 6)],
    ['two holes', plate, createTool(-1, 6, [hole, createCircle({ x: -5, y: 0 }, 1)])],
    ['a hole through two walls', hollowBox, createTool(-1, 12)],
    ['a rotated hole', hollowBox, sideTool],
    ['a blind hole', plate, createTool(2, 6)],
    ['a hole from inside one wall into the next', hollowBox, createTool(1, 8)],
    ['a hole that ends on the faces', plate, createTool(0, 4)],
    ['a notch in the edge', plate, createTool(-1, 6, [createCircle({ x: 10, y: 0 }, 2)])],
    ['a ring', plate, createTool(-1, 6, [hole, createCircle({ x: 3, y: 1 }, 1)])],
    ['a tool that misses', plate, createTool(5, 6)],
    [
      'a tool around a boss',
      uniteSolids([plate, createBox([1, 1, 5], [3, 1, 0])]),
      createTool(-1, 9),
    ],
  ])('for %s', async (_, blank, tool) => {
    // A union of one operand is not an extrusion, so it takes the general boolean.
    const expected = await measureNode(subtractSolids(blank, [uniteSolids([tool])]));

    const actual = await measureNode(subtractSolids(blank, [tool]));

    expect(actual).toMatchObject({
      isManifold: true,
      bounds: expected.bounds,
      volumeMm3: expect.closeTo(expected.volumeMm3, 3),
    });
  });
});
