import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { DOUBLE_TAP_DISTANCE_PT, DRAG_THRESHOLD_PT } from '../gestureThresholds';
import type { CameraController } from './CameraController';

/** One finger orbits, two pan and zoom, and a double tap fits. All run on the JavaScript thread. */
export function createOrbitGesture(camera: CameraController): ComposedGesture {
  const pan = Gesture.Pan()
    .withTestId('viewer-pan')
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD_PT)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y, numberOfPointers }) =>
      numberOfPointers > 1 ? camera.panBy({ x, y }) : camera.orbitBy({ x, y }),
    );

  const pinch = Gesture.Pinch()
    .withTestId('viewer-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y }) => camera.zoomBy(scaleChange, { x, y }));

  const doubleTap = Gesture.Tap()
    .withTestId('viewer-double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_DISTANCE_PT)
    .onStart(() => camera.zoomToFit());

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap);
}
