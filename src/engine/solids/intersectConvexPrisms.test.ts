import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createBox, evaluateNode, measureNode } from '../../../test/support/solidFixtures';
import { createCircle } from '../../core/geometry/contour';
import {
  extrudeContours,
  intersectSolids,
  transformSolid,
  uniteSolids,
} from '../../core/geometry/csg';
import { createProfile, createRectangle } from '../../core/presets/profiles';
import { intersectConvexPrisms } from './intersectConvexPrisms';

const BOX = createBox([10, 10, 10]);
/** Right angles and whole sizes make faces coincide, and the other angles do not. */
const ANGLE_DEG = fc.oneof(fc.constantFrom(0, 45, 90), fc.nat(359));
const SIZE_MM = fc.integer({ min: 6, max: 10 });

/** Each contains the origin. */
const PRISM = fc
  .tuple(SIZE_MM, SIZE_MM, SIZE_MM, fc.nat(2), fc.tuple(ANGLE_DEG, ANGLE_DEG, ANGLE_DEG))
  .map(([width, depth, height, chamfer, rotationDeg]) => {
    const prism = extrudeContours([createRectangle(width, depth, chamfer)], height);
    return transformSolid(transformSolid(prism, { translation: [1, 0, -3] }), { rotationDeg });
  });

test('convex prisms give the solid of the general boolean', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(PRISM, { minLength: 2, maxLength: 3 }), async (prisms) => {
      // A union of one operand is not a prism, so it takes the general boolean.
      const expected = await measureNode(
        intersectSolids(prisms.map((prism) => uniteSolids([prism]))),
      );

      expect(await measureNode(intersectSolids(prisms))).toMatchObject({
        isManifold: true,
        volumeMm3: expect.closeTo(expected.volumeMm3, 3),
      });
    }),
    { numRuns: 200 },
  );
});

test('two overlapping boxes have eight corners', () => {
  expect(intersectConvexPrisms([BOX, createBox([10, 10, 10], [5, 5, 5])])).toHaveLength(8);
});

test('boxes that only share a face reject with solidEmpty', async () => {
  const node = intersectSolids([BOX, createBox([10, 10, 10], [10, 0, 0])]);

  await expect(evaluateNode(node)).rejects.toMatchObject({ code: 'solidEmpty' });
});

test.each([
  [
    'a concave polygon',
    [
      createProfile([
        [0, 0],
        [4, 0],
        [1, 1],
        [0, 4],
      ]),
    ],
  ],
  ['an arc', [createCircle({ x: 0, y: 0 }, 3)]],
  ['a hole', [createRectangle(4, 4), createRectangle(2, 2)]],
])('a prism with %s is left to the boolean', (_, contours) => {
  expect(intersectConvexPrisms([BOX, extrudeContours(contours, 5)])).toBeNull();
});
