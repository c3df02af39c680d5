import { expect, test } from 'vitest';

import { createSquare, OPEN_CORNER } from '../../../test/support/contourFixtures';
import { parseSvgPathData } from '../../core/geometry/svgPathData';
import type { RgbaImage } from '../photos/RgbaImage';
import { renderDrawing } from './renderDrawing';

const MARGIN_PX = 20;

function getAlpha({ width, data }: RgbaImage, x: number, y: number): number {
  return data[((y + MARGIN_PX) * width + x + MARGIN_PX) * 4 + 3];
}

test('an L shape is neither mirrored nor upside down', () => {
  const { image } = renderDrawing(parseSvgPathData('M0 0H50V10H10V50H0Z'), 'px');

  const cornerAlphas = [5, 45].flatMap((y) => [5, 45].map((x) => getAlpha(image, x, y)));

  expect(cornerAlphas).toEqual([255, 0, 255, 255]);
});

test('a drawing with an open path is not filled', () => {
  const { image } = renderDrawing([createSquare(50), OPEN_CORNER], 'px');

  expect(getAlpha(image, 10, 10)).toBe(0);
});

test('an uncalibrated drawing states no density', () => {
  expect(renderDrawing([createSquare(50)], 'px').pixelsPerInch).toBeUndefined();
});

test('a part of 2 m gets a density that keeps the image small', () => {
  expect(renderDrawing(parseSvgPathData('M0 0H2000V10H0Z'), 'mm').pixelsPerInch).toBe(30);
});
