import * as ScreenOrientation from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

type RotationListener = (rotationDeg: number) => void;

/** More frequent events would follow a rotation sooner, and cost more battery. */
const DISPLAY_UPDATE_INTERVAL_MS = 300;

const INTERFACE_ROTATIONS_DEG: Readonly<Record<ScreenOrientation.Orientation, number>> = {
  [ScreenOrientation.Orientation.UNKNOWN]: 0,
  [ScreenOrientation.Orientation.PORTRAIT_UP]: 0,
  [ScreenOrientation.Orientation.LANDSCAPE_RIGHT]: 90,
  [ScreenOrientation.Orientation.PORTRAIT_DOWN]: 180,
  [ScreenOrientation.Orientation.LANDSCAPE_LEFT]: -90,
};

/** On iOS, DeviceMotion reports 0 while the phone lies flat, whatever the interface shows. */
function subscribeToInterfaceRotation(listener: RotationListener): () => void {
  ScreenOrientation.getOrientationAsync().then(
    (orientation) => listener(INTERFACE_ROTATIONS_DEG[orientation]),
    (error: unknown) => console.warn('getOrientationAsync failed', error),
  );
  const subscription = ScreenOrientation.addOrientationChangeListener(({ orientationInfo }) =>
    listener(INTERFACE_ROTATIONS_DEG[orientationInfo.orientation]),
  );
  return () => subscription.remove();
}

/** The sensor axes of an Android tablet can be landscape, so its orientation gives no angle. */
function subscribeToDisplayRotation(listener: RotationListener): () => void {
  DeviceMotion.setUpdateInterval(DISPLAY_UPDATE_INTERVAL_MS);
  const subscription = DeviceMotion.addListener(({ orientation }) => listener(orientation));
  return () => subscription.remove();
}

/**
 * Reports the counter-clockwise angle of the sensor axes in the interface's axes. Returns the
 * function that unsubscribes.
 */
export function subscribeToScreenRotation(listener: RotationListener): () => void {
  return Platform.OS === 'ios'
    ? subscribeToInterfaceRotation(listener)
    : subscribeToDisplayRotation(listener);
}
