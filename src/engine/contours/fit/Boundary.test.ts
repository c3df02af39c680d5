import { expect, test } from 'vitest';

import { createRoundedRectangle } from '../../../../test/support/fitFixtures';
import {
  computeVertexDistance,
  createRaggedPolyline,
  fitMeasured,
} from '../../../../test/support/fitMeasured';
import { computeSignedArea } from '../../../core/geometry/area';
import { fitContours } from './fitContours';

const smoothingValues = [0, 2, 4, 7, 10];

test.each(smoothingValues)('a smoothing of %d keeps the corners of a square', (smoothing) => {
  const square = createRoundedRectangle(10, 10, 0);

  const [fitted] = fitMeasured([square], 1, smoothing);

  for (const corner of square.vertices) {
    expect(computeVertexDistance(fitted, corner)).toBeLessThan(0.05);
  }
});

test.each(smoothingValues)('a smoothing of %d keeps the area of a rounded plate', (smoothing) => {
  const plate = createRoundedRectangle(30, 20, 4);

  const [fitted] = fitMeasured([plate], 1, smoothing);

  expect(computeSignedArea(fitted) / computeSignedArea(plate)).toBeCloseTo(1, 3);
});

test('more smoothing gives a ragged outline fewer segments', () => {
  const polyline = createRaggedPolyline(3, 2);

  const [low, high] = [1, 10].map(
    (smoothing) => fitContours([polyline], { smoothing, pixelSize: 1 })[0],
  );

  expect(high.vertices.length).toBeLessThan(low.vertices.length / 2);
});
