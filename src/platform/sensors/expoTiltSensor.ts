import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { computeTilt } from './computeTilt';
import { subscribeToScreenRotation } from './subscribeToScreenRotation';
import type { TiltSensor } from './TiltSensor';

const UPDATE_INTERVAL_MS = 100;

export const expoTiltSensor: TiltSensor = {
  subscribeToTilt(listener) {
    // At rest, iOS reports gravity and Android reports the force that opposes it.
    const upSign = Platform.OS === 'ios' ? -1 : 1;
    let rotationDeg = 0;
    const unsubscribeFromRotation = subscribeToScreenRotation((angleDeg) => {
      rotationDeg = angleDeg;
    });
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z }) =>
      listener(computeTilt({ x: upSign * x, y: upSign * y, z: upSign * z }, rotationDeg)),
    );
    return () => {
      subscription.remove();
      unsubscribeFromRotation();
    };
  },
};
