import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';

import { createSquare } from '../../../../test/support/contourFixtures';
import { createCircle } from '../../../core/geometry/contour';
import { parseSvgPathData } from '../../../core/geometry/svgPathData';
import { encodeTemplate, type TemplateOptions } from './encodeTemplate';

const OPTIONS: TemplateOptions = { unit: 'mm', paperSize: 'a4', title: 'Plate' };

test.each([
  'حامل المضخة',
  'ブラケット 🔧',
  'Кронштейн',
  'Träger (ş) '.repeat(7).trim(),
  'W'.repeat(80),
])('the project name "%s" becomes the title', async (title) => {
  const bytes = await encodeTemplate([createSquare(50)], { ...OPTIONS, title });

  expect((await PDFDocument.load(bytes)).getTitle()).toBe(title);
});

test.each([
  [175, 1],
  [176, 2],
  [400, 6],
])('a %i mm square takes %i A4 pages', async (sideMm, expectedPageCount) => {
  const bytes = await encodeTemplate([createSquare(sideMm)], OPTIONS);

  expect((await PDFDocument.load(bytes)).getPageCount()).toBe(expectedPageCount);
});

test('a wide part gets one landscape Letter page', async () => {
  const strip = parseSvgPathData('M0 0 H230 V40 H0 Z');

  const pdf = await PDFDocument.load(
    await encodeTemplate(strip, { ...OPTIONS, paperSize: 'letter' }),
  );

  expect(pdf.getPages().map((page) => page.getWidth())).toEqual([expect.closeTo(792, 6)]);
});

test('the pages of a tiled part share one copy of its contours', async () => {
  const holes = Array.from({ length: 500 }, (_, index) =>
    createCircle({ x: 5 + 7 * (index % 23), y: 5 + 7 * Math.floor(index / 23) }, 2),
  );

  const onePage = await encodeTemplate([createSquare(170), ...holes], OPTIONS);
  const sixPages = await encodeTemplate([createSquare(400), ...holes], OPTIONS);

  expect(sixPages.length).toBeLessThan(1.5 * onePage.length);
});

test('a part of more than 100 pages is refused', async () => {
  await expect(encodeTemplate([createSquare(5000)], OPTIONS)).rejects.toThrow(RangeError);
});
