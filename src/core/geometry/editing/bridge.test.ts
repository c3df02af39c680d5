import { describe, expect, test } from 'vitest';

import { computeSignedArea } from '../area';
import { recognizeCircle } from '../circle';
import type { Contour } from '../contour';
import { parseSvgPathData } from '../svgPathData';
import { bridgeNodes, chooseBridgeKind } from './bridge';

const [CHIPPED_EDGE] = parseSvgPathData('M0 0 L4 0 L5 2 L6 0 L10 0 L10 10 L0 10 Z');
const [CHIPPED_CORNER] = parseSvgPathData('M1 1.5 L3 0 L10 0 L10 10 L0 10 L0 3 Z');
const [CHIPPED_DISC] = parseSvgPathData('M4 3 A5 5 0 0 1 -5 0 A5 5 0 0 1 4 -3 L2 0 Z');

function bridgeAsSuggested(contour: Contour, firstIndex: number, secondIndex: number) {
  const kind = chooseBridgeKind(contour, firstIndex, secondIndex);
  return bridgeNodes(contour, firstIndex, secondIndex, kind);
}

describe('the suggested bridge', () => {
  test('restores a straight edge as one line', () => {
    expect(bridgeAsSuggested(CHIPPED_EDGE, 1, 3)?.vertices).toHaveLength(4);
  });

  test.each([
    [1, 5],
    [5, 1],
  ])('restores a corner across the first node, from node %i to node %i', (first, second) => {
    const square = bridgeAsSuggested(CHIPPED_CORNER, first, second);

    expect(square && computeSignedArea(square)).toBeCloseTo(100, 9);
  });

  test('restores a disc as an exact circle', () => {
    const disc = bridgeAsSuggested(CHIPPED_DISC, 0, 2);

    expect(disc && recognizeCircle(disc)?.radius).toBeCloseTo(5, 9);
  });
});

test('a line across a chipped corner leaves a chamfer', () => {
  const chamfered = bridgeNodes(CHIPPED_CORNER, 1, 5, 'line');

  expect(chamfered && computeSignedArea(chamfered)).toBeCloseTo(95.5, 9);
});

test('collinear neighbours have no corner', () => {
  expect(bridgeNodes(CHIPPED_EDGE, 1, 3, 'corner')).toBeNull();
});

test('an open contour keeps its ends', () => {
  const [path] = parseSvgPathData('M0 0 L7 0 L8 2 L10 3 L10 10');

  expect(bridgeNodes(path, 1, 3, 'corner')?.vertices.map(({ x, y }) => [x, y])).toEqual([
    [0, 0],
    [expect.closeTo(10, 9), expect.closeTo(0, 9)],
    [10, 10],
  ]);
});
