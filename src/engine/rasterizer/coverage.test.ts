import { expect, test } from 'vitest';

import { createCircle } from '../../core/geometry/contour';
import { parseSvgPathData } from '../../core/geometry/svgPathData';
import { computeFillCoverage, computeStrokeCoverage, type Coverage } from './coverage';

const SIZE = { width: 100, height: 100 };
const CENTER = { x: 50.3, y: 49.6 };

function sumCoveredArea(coverage: Coverage): number {
  return coverage.reduce((sum, level) => sum + level, 0) / 255;
}

test('the fill of a ring has its area', () => {
  const coverage = computeFillCoverage([createCircle(CENTER, 40), createCircle(CENTER, 20)], SIZE);

  expect(sumCoveredArea(coverage) / (1200 * Math.PI)).toBeCloseTo(1, 2);
});

test('an edge pixel is covered in proportion', () => {
  const coverage = computeFillCoverage(parseSvgPathData('M0 0H1.25V1H0Z'), { width: 3, height: 1 });

  expect([...coverage]).toEqual([255, 64, 0]);
});

test('a fill is clipped to the image', () => {
  expect(sumCoveredArea(computeFillCoverage([createCircle(CENTER, 500)], SIZE))).toBe(10_000);
});

test('a stroke covers its length times its width', () => {
  const coverage = computeStrokeCoverage([createCircle(CENTER, 40)], SIZE, 4);

  expect(sumCoveredArea(coverage) / (80 * Math.PI * 4)).toBeCloseTo(1, 1);
});
