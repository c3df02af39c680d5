import * as ScreenOrientation from 'expo-screen-orientation';
import { Accelerometer, DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import type { PhoneVector } from './computeTilt';
import { expoTiltSensor } from './expoTiltSensor';

jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  getOrientationAsync: jest.fn(),
  addOrientationChangeListener: jest.fn(),
}));

const { PORTRAIT_UP, PORTRAIT_DOWN, LANDSCAPE_LEFT, LANDSCAPE_RIGHT } =
  ScreenOrientation.Orientation;
const COSINE_30 = Math.sqrt(3) / 2;
/** What each system reports when the right edge of the upright phone is raised by 30°. */
const RAISED_RIGHT_EDGE = {
  ios: { x: -0.5, y: 0, z: -COSINE_30 },
  android: { x: 0.5, y: 0, z: COSINE_30 },
};

async function subscribeToTilt(system: 'ios' | 'android', orientation = PORTRAIT_UP) {
  jest.replaceProperty(Platform, 'OS', system);
  jest.mocked(ScreenOrientation.getOrientationAsync).mockResolvedValue(orientation);
  const listener = jest.fn();
  expoTiltSensor.subscribeToTilt(listener);
  await Promise.resolve();
  return listener;
}

function emitAcceleration(acceleration: PhoneVector) {
  jest.mocked(Accelerometer.addListener).mock.lastCall?.[0]({ ...acceleration, timestamp: 0 });
}

function expectTilt(listener: jest.Mock, rollDeg: number, pitchDeg: number) {
  expect(listener).toHaveBeenLastCalledWith({
    rollDeg: expect.closeTo(rollDeg),
    pitchDeg: expect.closeTo(pitchDeg),
  });
}

test.each(['ios', 'android'] as const)(
  'on %s, a right edge raised by 30° is a roll of 30°',
  async (system) => {
    const listener = await subscribeToTilt(system);

    emitAcceleration(RAISED_RIGHT_EDGE[system]);

    expectTilt(listener, 30, 0);
  },
);

test.each([
  ['top', LANDSCAPE_RIGHT, 0, 30],
  ['bottom', LANDSCAPE_LEFT, 0, -30],
  ['left', PORTRAIT_DOWN, -30, 0],
])(
  'on iOS, the tilt follows an interface that has the right edge at its %s',
  async (_side, orientation, expectedRollDeg, expectedPitchDeg) => {
    const listener = await subscribeToTilt('ios', orientation);

    emitAcceleration(RAISED_RIGHT_EDGE.ios);

    expectTilt(listener, expectedRollDeg, expectedPitchDeg);
  },
);

test('on iOS, the tilt follows a rotation during the subscription', async () => {
  const listener = await subscribeToTilt('ios');

  jest.mocked(ScreenOrientation.addOrientationChangeListener).mock.lastCall?.[0]({
    orientationInfo: { orientation: LANDSCAPE_RIGHT },
    orientationLock: ScreenOrientation.OrientationLock.DEFAULT,
  });
  emitAcceleration(RAISED_RIGHT_EDGE.ios);

  expectTilt(listener, 0, 30);
});

test('on Android, the tilt follows a display rotation of 90°', async () => {
  const listener = await subscribeToTilt('android');

  const measurement = { orientation: 90 } as DeviceMotionMeasurement;
  jest.mocked(DeviceMotion.addListener).mock.lastCall?.[0](measurement);
  emitAcceleration(RAISED_RIGHT_EDGE.android);

  expectTilt(listener, 0, 30);
});
