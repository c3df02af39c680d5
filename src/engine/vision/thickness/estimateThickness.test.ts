import { describe, expect, test } from 'vitest';

import { createBox, drawShapes } from '../../../../test/support/drawShapes';
import {
  createPlateTracer,
  createRoundOpening,
  PLATE_WIDTH_MM,
} from '../../../../test/support/platePhoto';
import { traceImage } from '../../../../test/support/traceImage';
import { computeBounds } from '../../../core/geometry/bounds';
import type { TraceResult } from '../../protocol/traceApi';

const BORE = createRoundOpening(14);

function measureWidthErrorMm({ contours }: TraceResult): number {
  return Math.abs(computeBounds(contours).width - PLATE_WIDTH_MM);
}

describe('a 6 mm plate whose thickness is not given', () => {
  const trace = createPlateTracer(BORE, { thicknessMm: 6 });

  test('measures its width within 0.2 mm', async () => {
    expect(measureWidthErrorMm(await trace())).toBeLessThan(0.2);
  });

  test('is less certain than with a typed thickness', async () => {
    const measured = await trace();
    const typed = await trace({ thicknessMm: 6 });

    expect(measured.summary.uncertaintyMm).toBeGreaterThan(typed.summary.uncertaintyMm ?? Infinity);
  });

  test('keeps its width when the threshold changes', async () => {
    const automatic = await trace();
    const lowered = await trace({ threshold: 100 });

    expect(measureWidthErrorMm(lowered)).toBeCloseTo(measureWidthErrorMm(automatic), 1);
  });
});

test.each([
  ['a 5 mm plate whose wall has no contrast', { thicknessMm: 5, wallColor: [196, 84, 36] }],
  ['a thin plate with a hard shadow', { thicknessMm: 0.2, shadowOffset: { x: 1, y: -1.2 } }],
] as const)('the stated uncertainty covers the width of %s', async (_, differences) => {
  const result = await createPlateTracer(BORE, differences)();

  expect(result.summary.uncertaintyMm).toBeGreaterThan(measureWidthErrorMm(result));
});

test.each([1, 2, 10])('a close-up with a ruler line of %d mm keeps its scale', async (lengthMm) => {
  const image = drawShapes([{ shape: createBox(100, 60, 200, 100), fill: [30, 60, 140] }]);
  const endpoints = [
    { xPx: 100, yPx: 300 },
    { xPx: 300, yPx: 300 },
  ] as const;

  const result = await traceImage(image, { reference: { method: 'ruler', lengthMm, endpoints } });

  expect(computeBounds(result.contours).width / lengthMm).toBeCloseTo(1, 1);
});
