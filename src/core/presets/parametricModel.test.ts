import { expect, test } from 'vitest';

import {
  computeDerivedValues,
  createModel,
  getModelDimensions,
  listActiveParameters,
} from './parametricModel';

test('a gear of 24 teeth at module 2 has a 48 mm pitch diameter and a 52 mm outer diameter', () => {
  expect(computeDerivedValues(createModel('spur_gear', { teeth: 24, moduleMm: 2 }))).toEqual([
    { name: 'pitchDiameterMm', valueMm: 48 },
    { name: 'outerDiameterMm', valueMm: 52 },
  ]);
});

test.each([true, false])('the clearance is listed only with a lid (hasLid %s)', (hasLid) => {
  const names = listActiveParameters(createModel('enclosure', { hasLid }));

  expect(names.includes('clearanceMm')).toBe(hasLid);
});

test('the width dimension of an enclosure spans its front bottom edge', () => {
  const dimensions = getModelDimensions(createModel('enclosure', { widthMm: 50, depthMm: 20 }));

  expect(dimensions.find(({ name }) => name === 'widthMm')).toMatchObject({
    start: [-25, -10, 0],
    end: [25, -10, 0],
  });
});

test('absent features have no dimension', () => {
  const model = createModel('flange', { boreMm: 0, chamferMm: 0, boltCount: 0 });

  expect(getModelDimensions(model).map(({ name }) => name)).toEqual([
    'widthMm',
    'heightMm',
    'wallMm',
  ]);
});
