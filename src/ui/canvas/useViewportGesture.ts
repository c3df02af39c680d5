import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DOUBLE_TAP_DISTANCE_PT, DRAG_THRESHOLD_PT } from '../gestureThresholds';
import { centerViewOn, clampScale, type Viewport } from './useViewport';
import { createAnchoredTransform, mapFromScreen, type ScreenPoint } from './viewTransform';

const DOUBLE_TAP_ZOOM_FACTOR = 3;
/** From this multiple of the fitted scale, a double tap fits again: the third of a series does. */
const DOUBLE_TAP_FIT_ZOOM = 8;
/** A single tap is reported only after this delay, so a longer one makes selection feel slow. */
const DOUBLE_TAP_DELAY_MS = 200;

/** Takes over one-finger drags. Every member is a worklet. */
export interface DragHandler {
  /** Receives the touch-down position. Returns false to let the drag pan the view. */
  readonly startDrag: (point: ScreenPoint) => boolean;
  readonly moveDrag: (point: ScreenPoint) => void;
  /** `isCompleted` is false when a second finger or the system interrupted the drag. */
  readonly endDrag: (isCompleted: boolean) => void;
}

interface ViewportGestureOptions {
  readonly dragHandler?: DragHandler;
  /** Runs on the React Native thread. */
  readonly onTap?: (point: ScreenPoint) => void;
}

/** Returns the pinch, pan, tap and double tap gestures of `viewport`, all on the UI thread. */
export function useViewportGesture(
  viewport: Viewport,
  { dragHandler, onTap }: ViewportGestureOptions = {},
): ComposedGesture {
  const touchDownPoint = useSharedValue<ScreenPoint>({ x: 0, y: 0 });
  const isDragging = useSharedValue(false);

  return useMemo(() => {
    const { getTransform, setTransform, fitTransform, isFitted, zoomToFit } = viewport;
    const finishDrag = (isCompleted: boolean): void => {
      'worklet';
      if (isDragging.get()) {
        isDragging.set(false);
        dragHandler?.endDrag(isCompleted);
      }
    };

    const pan = Gesture.Pan()
      .withTestId('canvas-pan')
      .minDistance(DRAG_THRESHOLD_PT)
      .averageTouches(true)
      .onBegin(({ x, y }) => {
        touchDownPoint.set({ x, y });
      })
      .onStart(({ numberOfPointers }) => {
        isFitted.set(false);
        if (dragHandler && numberOfPointers === 1) {
          isDragging.set(dragHandler.startDrag(touchDownPoint.get()));
        }
      })
      .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
        if (numberOfPointers > 1) {
          finishDrag(false);
        }
        if (isDragging.get()) {
          dragHandler?.moveDrag({ x, y });
          return;
        }
        const current = getTransform();
        setTransform({
          ...current,
          offsetX: current.offsetX + changeX,
          offsetY: current.offsetY + changeY,
        });
      })
      .onEnd((_event, isCompleted) => {
        finishDrag(isCompleted);
      });

    const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
      const current = getTransform();
      const scale = clampScale(viewport, current.scale * scaleChange);
      const focus = { x: focalX, y: focalY };
      isFitted.set(false);
      setTransform(
        createAnchoredTransform({ ...current, scale }, mapFromScreen(current, focus), focus),
      );
    });

    const doubleTap = Gesture.Tap()
      .withTestId('canvas-double-tap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .maxDistance(DOUBLE_TAP_DISTANCE_PT)
      .onStart(({ x, y }) => {
        if (getTransform().scale < DOUBLE_TAP_FIT_ZOOM * fitTransform.get().scale) {
          centerViewOn(viewport, { x, y }, DOUBLE_TAP_ZOOM_FACTOR);
        } else {
          zoomToFit();
        }
      });

    const tap = Gesture.Tap()
      .withTestId('canvas-tap')
      .onStart(({ x, y }) => {
        if (onTap) {
          scheduleOnRN(onTap, { x, y });
        }
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  }, [viewport, dragHandler, onTap, touchDownPoint, isDragging]);
}
