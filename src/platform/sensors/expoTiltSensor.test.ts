import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { expoTiltSensor } from './expoTiltSensor';

jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

const COSINE_30 = Math.sqrt(3) / 2;

test.each([
  ['ios', { x: -0.5, y: 0, z: -COSINE_30 }],
  ['android', { x: 0.5, y: 0, z: COSINE_30 }],
] as const)('on %s, a right edge raised by 30° is a roll of 30°', (system, acceleration) => {
  jest.replaceProperty(Platform, 'OS', system);
  const listener = jest.fn();
  expoTiltSensor.subscribeToTilt(listener);

  jest.mocked(Accelerometer.addListener).mock.lastCall?.[0]({ ...acceleration, timestamp: 0 });

  expect(listener).toHaveBeenCalledWith({
    rollDeg: expect.closeTo(30),
    pitchDeg: expect.closeTo(0),
  });
});
