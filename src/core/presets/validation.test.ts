import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createModelArbitrary } from '../../../test/support/presetModels';
import { PARAMETER_SPECS } from './parameter';
import { createModel, PRESET_IDS, PRESETS, setParameter } from './parametricModel';
import { findAllowedRange, findProblem, PARAMETRIC_MODEL_SCHEMA } from './validation';

describe('findProblem', () => {
  test.each(PRESET_IDS)('accepts the defaults of %s', (preset) => {
    expect(findProblem(createModel(preset))).toBeNull();
  });

  test('rejects a 25 mm wall in a 40 mm enclosure, with the allowed range', () => {
    const model = createModel('enclosure', { widthMm: 40, wallMm: 25, boreMm: 0 });

    expect(findProblem(model, 'wallMm')).toEqual({
      parameter: 'wallMm',
      reason: 'wallTooThick',
      allowedRange: { min: 0.8, max: 19.9 },
    });
  });

  test('attributes a broken constraint to the edited parameter', () => {
    const model = createModel('enclosure', { widthMm: 15 });

    expect(findProblem(model, 'widthMm')).toEqual({
      parameter: 'widthMm',
      reason: 'boreTooWide',
      allowedRange: { min: 16.9, max: 1000 },
    });
  });

  test.each([
    ['outOfRange', createModel('enclosure', { widthMm: 1000.1 })],
    ['outOfRange', createModel('enclosure', { boreMm: 0.3 })],
    ['outOfRange', createModel('enclosure', { heightMm: NaN })],
    ['outOfRange', createModel('spur_gear', { teeth: 20.5 })],
    ['chamferExceedsWall', createModel('enclosure', { chamferMm: 2.5 })],
    ['heightTooLow', createModel('enclosure', { heightMm: 2.4 })],
    ['cableHoleTooTall', createModel('enclosure', { boreMm: 29.6 })],
    ['lidDoesNotFit', createModel('enclosure', { hasLid: true, depthMm: 5.5 })],
    ['holesDoNotFit', createModel('l_bracket', { holeCountPerLeg: 8 })],
    ['boltHolesReachHub', createModel('flange', { boltCircleDiameterMm: 43 })],
    ['boltHolesReachRim', createModel('flange', { boltCircleDiameterMm: 72 })],
    ['boltHolesOverlap', createModel('flange', { boltCount: 29 })],
    ['chamferReachesHub', createModel('flange', { boltCount: 0, widthMm: 38 })],
    ['boreReachesRoots', createModel('spur_gear', { boreMm: 42 })],
    ['chamferExceedsFace', createModel('spur_gear', { chamferMm: 4 })],
    ['teethTooThin', createModel('spur_gear', { backlashMm: 1.5 })],
  ])('reports %s (case %#)', (reason, model) => {
    expect(findProblem(model)?.reason).toBe(reason);
  });
});

describe('findAllowedRange', () => {
  test.each(PRESET_IDS)('ends at the last accepted step of each %s parameter', (preset) => {
    const property = fc.property(createModelArbitrary(preset), (model) => {
      for (const name of PRESETS[preset].parameterNames) {
        const range = findAllowedRange(model, name);
        if (range) {
          const { step } = PARAMETER_SPECS[name];
          const isAccepted = (value: number): boolean =>
            findProblem(setParameter(model, name, value)) === null;
          expect(
            [range.min - step, range.min, range.max, range.max + step].map(isAccepted),
          ).toEqual([false, true, true, false]);
        }
      }
    });

    fc.assert(property, { numRuns: 10 });
  });

  test('is null when no bore fits', () => {
    const model = createModel('enclosure', { heightMm: 2.8, boreMm: 0 });

    expect(findAllowedRange(model, 'boreMm')).toBeNull();
  });
});

describe('PARAMETRIC_MODEL_SCHEMA', () => {
  test('accepts a valid model after a JSON round trip', () => {
    const stored: unknown = JSON.parse(JSON.stringify(createModel('flange')));

    expect(PARAMETRIC_MODEL_SCHEMA.allows(stored)).toBe(true);
  });

  test.each([
    ['an unknown preset', { preset: 'hinge', params: {} }],
    ['a missing parameter', { preset: 'flange', params: { widthMm: 80 } }],
    ['a broken constraint', createModel('flange', { wallMm: 45 })],
  ])('rejects %s', (_, stored) => {
    expect(PARAMETRIC_MODEL_SCHEMA.allows(stored)).toBe(false);
  });
});
