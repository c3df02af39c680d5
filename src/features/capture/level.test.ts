import { updateLevelReading } from './level';

const createTilt = (rollDeg: number, pitchDeg = 0) => ({ rollDeg, pitchDeg });

test('the tolerance applies to the combined tilt of both axes', () => {
  expect(updateLevelReading(null, createTilt(1.5, 1.5)).isLevel).toBe(false);
});

test.each([true, false])('just outside the tolerance, isLevel stays %s', (isLevel) => {
  const tilt = createTilt(2.3);

  expect(updateLevelReading({ tilt, isLevel }, tilt).isLevel).toBe(isLevel);
});

test('one outlying reading moves the tilt only part of the way', () => {
  const { tilt } = updateLevelReading({ tilt: createTilt(0), isLevel: true }, createTilt(4));

  expect(tilt.rollDeg).toBe(2);
});
