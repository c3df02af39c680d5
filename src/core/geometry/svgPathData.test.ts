import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createSquare,
  createUniformArbitrary,
  HALF_DISC,
  OPEN_CORNER,
} from '../../../test/support/contourFixtures';
import { createCircle, type Contour } from './contour';
import { formatSvgPathData, parseSvgPathData } from './svgPathData';

const coordinateArbitrary = createUniformArbitrary(-500, 500);

function formatAndParse(contour: Contour): Contour {
  return parseSvgPathData(formatSvgPathData(contour))[0];
}

test('a polygon leaves its last line to Z', () => {
  expect(formatSvgPathData(createSquare(2))).toBe('M-1 -1L1 -1L1 1L-1 1Z');
});

test('a counter-clockwise arc has sweep flag 1', () => {
  expect(formatSvgPathData(HALF_DISC)).toBe('M-10 0L10 0A10 10 0 0 1 -10 0Z');
});

test('an open contour stays open', () => {
  expect(formatAndParse(OPEN_CORNER)).toEqual(OPEN_CORNER);
});

test('a circle survives a round trip exactly', () => {
  const radiusArbitrary = createUniformArbitrary(0.01, 300);
  fc.assert(
    fc.property(coordinateArbitrary, coordinateArbitrary, radiusArbitrary, (x, y, radius) => {
      const circle = createCircle({ x, y }, radius);
      expect(formatAndParse(circle)).toEqual(circle);
    }),
  );
});

test('any bulge survives a round trip to rounding error', () => {
  fc.assert(
    fc.property(coordinateArbitrary, createUniformArbitrary(-5, 5), (y, bulge) => {
      const vertices = [
        { x: 0.1, y, bulge },
        { x: 7.3, y: 1.7, bulge: 0 },
      ];
      expect(formatAndParse({ vertices, closed: true }).vertices[0].bulge).toBeCloseTo(bulge, 10);
    }),
  );
});

test.each([
  ['relative commands', 'm1 1l4 0l0 3z', 'M1 1L5 1L5 4Z'],
  ['H and V', 'M1 1H5v3h-4V2', 'M1 1L5 1L5 4L1 4L1 2'],
  ['implicit lines', 'M1,1 5,1 5,4', 'M1 1L5 1L5 4'],
  ['numbers without separators', 'M.5.5L1e1-2', 'M0.5 0.5L10 -2'],
  ['flags without separators', 'M0 0a5 5 0 0110 0', 'M0 0A5 5 0 0 1 10 0'],
  ['a radius that is too small', 'M0 0A1 1 0 0 0 10 0', 'M0 0A5 5 0 0 0 10 0'],
  ['a repeated first point', 'M0 0L5 0L5 5L0 0Z', 'M0 0L5 0L5 5Z'],
  ['a relative move after Z', 'M1 1h4v4zm1 1h1', 'M1 1L5 1L5 5ZM2 2L3 2'],
  ['an empty string', ' ', ''],
])('path data with %s is parsed', (_, text, expectedText) => {
  const contours = parseSvgPathData(text);

  expect(contours.map((contour) => formatSvgPathData(contour)).join('')).toBe(expectedText);
});

test.each([
  ['M0 0C1 1 2 2 3 3', 'offset 4: expected one of the commands MLHVAZ, received "C"'],
  ['L1 1', 'offset 0: expected one of the commands M,'],
  ['M0 0L1', 'offset 6: expected a finite number'],
  ['M0 1e999', 'offset 3: expected a finite number'],
  ['M0 0A1 2 0 0 0 1 1', 'expected a circular arc, received radii 1 and 2'],
  ['M0 0A1 1 0 2 0 1 1', 'expected an arc flag'],
])('%s is rejected with its cause', (text, expectedMessage) => {
  expect(() => parseSvgPathData(text)).toThrow(expectedMessage);
});

test('arbitrary tokens give finite contours or a SyntaxError', () => {
  const tokenArbitrary = fc.constantFrom(
    ...[
      'L1 2',
      'h1e308',
      'v-3',
      'a1e308 1e308 0 1 1 1e-9 0',
      'a0 0 0 1 1 0 0',
      'Z',
      'm.5-1',
      '7',
      'e',
      ',',
    ],
  );
  const isHandled = (tokens: string[]): boolean => {
    try {
      return parseSvgPathData(`M0 0${tokens.join(' ')}`).every(({ vertices }) =>
        vertices.flatMap(Object.values).every(Number.isFinite),
      );
    } catch (error) {
      return error instanceof SyntaxError;
    }
  };

  fc.assert(fc.property(fc.array(tokenArbitrary), isHandled), { numRuns: 2000 });
});
