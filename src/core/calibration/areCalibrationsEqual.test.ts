import { expect, test } from 'vitest';

import { RULER_CALIBRATION } from '../../../test/support/storedVectorProject';
import { areCalibrationsEqual } from './areCalibrationsEqual';

test('calibrations are equal whatever the order of their keys', () => {
  const { reference, thicknessMm } = structuredClone(RULER_CALIBRATION);

  expect(areCalibrationsEqual(RULER_CALIBRATION, { thicknessMm, reference })).toBe(true);
});

test('calibrations with different thicknesses are not equal', () => {
  const thicker = { ...RULER_CALIBRATION, thicknessMm: 6 };

  expect(areCalibrationsEqual(RULER_CALIBRATION, thicker)).toBe(false);
});
