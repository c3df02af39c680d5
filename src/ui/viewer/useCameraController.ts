import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { duration } from '../theme';
import { CameraController } from './CameraController';

/** Returns the camera of one `SolidViewer`. The screen holds it for its zoom-to-fit button. */
export function useCameraController(): CameraController {
  const isMotionReduced = useReducedMotion();
  const [controller] = useState(() => new CameraController(isMotionReduced ? 0 : duration.camera));
  return controller;
}
