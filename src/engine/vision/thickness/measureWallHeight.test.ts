import { expect, test } from 'vitest';

import { createRandomSource } from '../../../../test/support/measureContour';
import type { WallProfile } from './findParallelEdges';
import { measureWallHeight } from './measureWallHeight';

/** Returns 100 profiles of 1–3 px/mm on both sides, with edges at the offsets that `listOffsetsPx` gives. */
function createProfiles(
  listOffsetsPx: (widthPxPerMm: number, facesLeft: boolean) => number[],
): WallProfile[] {
  return Array.from({ length: 100 }, (_, index) => {
    const widthPxPerMm = 1 + index / 50;
    const facesLeft = index % 2 === 0;
    const edges = listOffsetsPx(widthPxPerMm, facesLeft).map((offsetPx) => ({
      offsetPx,
      strength: 1,
    }));
    return { widthPxPerMm, facesLeft, edges };
  });
}

test.each([-1, 1])('edges at %d times the width of a 4 mm wall give 4 mm', (direction) => {
  const profiles = createProfiles((widthPxPerMm) => [direction * 4 * widthPxPerMm]);

  expect(measureWallHeight(profiles)?.heightMm).toBeCloseTo(4, 1);
});

test('a shadow that is wider on the left than on the right gives no height', () => {
  const profiles = createProfiles((widthPxPerMm, facesLeft) => [
    (facesLeft ? 6 : 3) * widthPxPerMm,
  ]);

  expect(measureWallHeight(profiles)).toBeNull();
});

test('a wall inside the boundary precedes a shadow outside it', () => {
  const profiles = createProfiles((widthPxPerMm) => [-8 * widthPxPerMm, 3 * widthPxPerMm]);

  expect(measureWallHeight(profiles)?.heightMm).toBeCloseTo(8, 1);
});

test('two equally clear heights are ambiguous by their difference', () => {
  const profiles = createProfiles((widthPxPerMm) => [-4 * widthPxPerMm, -9 * widthPxPerMm]);

  expect(measureWallHeight(profiles)?.ambiguityMm).toBeGreaterThanOrEqual(5);
});

test('edges at random offsets give no height', () => {
  const getRandom = createRandomSource(1);

  expect(measureWallHeight(createProfiles(() => [100 * getRandom() - 50]))).toBeNull();
});

test('no profiles give no height', () => {
  expect(measureWallHeight([])).toBeNull();
});
