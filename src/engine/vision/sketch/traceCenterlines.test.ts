import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createStroke, drawStrokes } from '../../../../test/support/drawStrokes';
import { computeDistance, createPolarPoint, type Point } from '../../../core/geometry/point';
import { fitContours } from '../../contours/fit/fitContours';
import { computePolylineLength, getPoints, type Polyline } from '../../contours/Polyline';
import type { RgbaImage } from '../../photos/RgbaImage';
import { renderAlpha } from '../../photos/cutout';
import { reduceImage } from '../image/reduceImage';
import { WHOLE_PHOTO } from '../segmentation/searchArea';
import { createInkMap } from './inkMap';
import { traceCenterlines } from './traceCenterlines';

const CENTER = { x: 400.3, y: 399.6 };
const SQUARE = createStroke(200, 200, 500, 200, 500, 500, 200, 500, 200, 200);

function traceImage(image: RgbaImage): Polyline[] {
  const inkMap = createInkMap(reduceImage(image, image.width / 2), WHOLE_PHOTO);
  return traceCenterlines(image, inkMap, { threshold: inkMap.automaticThreshold, minAreaPx2: 20 });
}

function getClosedFlags(image: RgbaImage): boolean[] {
  return traceImage(image).map(({ closed }) => closed);
}

function createRegularPolygon(sideCount: number, radiusPx: number, angleRad: number): Point[] {
  return Array.from({ length: sideCount + 1 }, (_, index) =>
    createPolarPoint(CENTER, radiusPx, angleRad + (2 * Math.PI * index) / sideCount),
  );
}

test('the centreline of a circle is accurate to a fraction of a pixel', () => {
  const [circle] = traceImage(drawStrokes([createRegularPolygon(180, 150, 0)]));

  const errorsPx = getPoints(circle).map((point) => Math.abs(computeDistance(point, CENTER) - 150));
  expect(Math.max(...errorsPx)).toBeLessThan(0.3);
});

test('a drawn polygon is fitted with its sharp corners', () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 6 }), fc.nat(628), (sideCount, angleCentirad) => {
      const corners = createRegularPolygon(sideCount, 150, angleCentirad / 100);

      const polylines = traceImage(drawStrokes([corners]));
      const [{ vertices }] = fitContours(polylines, { smoothing: 4, pixelSize: 1, isSketch: true });

      expect(vertices).toHaveLength(sideCount);
      for (const corner of corners) {
        expect(Math.min(...vertices.map((vertex) => computeDistance(vertex, corner)))).toBeLessThan(
          1,
        );
      }
    }),
    { numRuns: 10 },
  );
});

test.each([
  {
    flaw: 'a gap in a side',
    stroke: createStroke(353, 200, 500, 200, 500, 500, 200, 500, 200, 200, 347, 200),
  },
  {
    flaw: 'a gap at a corner',
    stroke: createStroke(205, 200, 500, 200, 500, 500, 200, 500, 200, 205),
  },
  { flaw: 'an overshoot', stroke: createStroke(193, 200, 500, 200, 500, 500, 200, 500, 200, 193) },
  {
    flaw: 'an end short of an overshoot',
    stroke: createStroke(192, 200, 500, 200, 500, 500, 200, 500, 200, 206),
  },
  {
    flaw: 'a retraced passage',
    stroke: [...SQUARE, ...createStroke(300, 200, 340, 194, 380, 200)],
  },
])('a square with $flaw is one closed stroke', ({ stroke }) => {
  expect(getClosedFlags(drawStrokes([stroke]))).toEqual([true]);
});

test('a wide opening stays open', () => {
  const stroke = createStroke(370, 200, 500, 200, 500, 500, 200, 500, 200, 200, 330, 200);

  expect(getClosedFlags(drawStrokes([stroke]))).toEqual([false]);
});

test('a passage that is fainter than the threshold still closes the outline', () => {
  const dark = drawStrokes([
    createStroke(370, 200, 500, 200, 500, 500, 200, 500, 200, 200, 330, 200),
  ]);
  const faint = drawStrokes([SQUARE], { inkOpacity: 0.2 });
  const data = dark.data.map((level, offset) => Math.min(level, faint.data[offset]));

  expect(getClosedFlags({ ...dark, data })).toEqual([true]);
});

test('two crossing lines stay two whole strokes', () => {
  const image = drawStrokes([createStroke(100, 400, 700, 400), createStroke(250, 200, 550, 600)]);

  const lengthsPx = traceImage(image).map(computePolylineLength);

  expect(lengthsPx.map((lengthPx) => Math.round(lengthPx / 20) * 20)).toEqual([600, 500]);
});

test('a line that starts on an outline leaves the outline closed', () => {
  expect(getClosedFlags(drawStrokes([SQUARE, createStroke(500, 200, 650, 200)]))).toEqual([
    true,
    false,
  ]);
});

test('a faint stroke is followed into a shadow', () => {
  const getPaperLevel = (xPx: number): number => 160 - 60 * Math.tanh((xPx - 350) / 30);

  expect(getClosedFlags(drawStrokes([SQUARE], { inkOpacity: 0.25, getPaperLevel }))).toEqual([
    true,
  ]);
});

test('the ruling of the paper is not traced', () => {
  const getPaperLevel = (xPx: number): number => (xPx % 24 < 2 ? 180 : 220);

  expect(getClosedFlags(drawStrokes([SQUARE], { getPaperLevel }))).toEqual([true]);
});

test('a white stroke on a transparent background is traced from its alpha', () => {
  const image = drawStrokes([SQUARE], { inkOpacity: 1, getPaperLevel: () => 255 });
  const data = image.data.map((_, offset) =>
    offset % 4 === 3 ? 255 - image.data[offset - 1] : 255,
  );

  expect(getClosedFlags(renderAlpha({ ...image, data }))).toEqual([true]);
});

test('a blank sheet has no strokes', () => {
  expect(traceImage(drawStrokes([]))).toEqual([]);
});
