import { expect, test } from 'vitest';

import { createStroke, drawStrokes } from '../../../../test/support/drawStrokes';
import type { RgbaImage } from '../../photos/RgbaImage';
import { reduceImage } from '../image/reduceImage';
import { WHOLE_PHOTO } from '../segmentation/searchArea';
import { createInkMap } from './inkMap';
import { isLineDrawing } from './isLineDrawing';

const SQUARE = createStroke(200, 200, 500, 200, 500, 500, 200, 500, 200, 200);

function classifyImage(image: RgbaImage): boolean {
  return isLineDrawing(createInkMap(reduceImage(image), WHOLE_PHOTO));
}

test('a pen outline is a line drawing', () => {
  expect(classifyImage(drawStrokes([SQUARE], { strokeWidthPx: 2 }))).toBe(true);
});

test('a pen outline on a sheet that lies on a dark desk is a line drawing', () => {
  const getPaperLevel = (xPx: number): number => (xPx < 100 || xPx > 650 ? 70 : 220);

  expect(classifyImage(drawStrokes([SQUARE], { strokeWidthPx: 2, getPaperLevel }))).toBe(true);
});

test('a thin gasket is not a line drawing', () => {
  expect(classifyImage(drawStrokes([SQUARE], { strokeWidthPx: 8 }))).toBe(false);
});

test('a solid part beside a pen outline is not a line drawing', () => {
  const outline = drawStrokes([SQUARE], { strokeWidthPx: 2 });
  const part = drawStrokes([createStroke(650, 250, 650, 450)], { strokeWidthPx: 90 });
  const data = outline.data.map((level, offset) => Math.min(level, part.data[offset]));

  expect(classifyImage({ ...outline, data })).toBe(false);
});

test('a blank sheet is not a line drawing', () => {
  expect(classifyImage(drawStrokes([]))).toBe(false);
});
