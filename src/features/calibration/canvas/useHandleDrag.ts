import { useEffect, useMemo } from 'react';
import {
  clamp,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PhotoInfo } from '../../../core/calibration/calibration';
import type { Point } from '../../../core/geometry/point';
import { usePlatform } from '../../../platform/PlatformContext';
import type { Viewport } from '../../../ui/canvas/useViewport';
import type { DragHandler } from '../../../ui/canvas/useViewportGesture';
import { mapFromScreen, mapToScreen, type ScreenPoint } from '../../../ui/canvas/viewTransform';
import { duration, useTiming } from '../../../ui/theme';

/** A touch within this distance picks a handle up. Larger leaves less of the photo for panning. */
const GRAB_RADIUS = 32;

export interface Handles {
  readonly screenPoints: DerivedValue<readonly ScreenPoint[]>;
  /** The handle that is being dragged, or that was dragged last. */
  readonly activeIndex: SharedValue<number>;
  /** Rises to 1 when a drag starts, and falls to 0 when it ends. A tapped handle holds it at 1. */
  readonly dragProgress: SharedValue<number>;
}

interface HandleDragOptions {
  readonly viewport: Viewport;
  readonly photo: PhotoInfo;
  /** The handles in photo pixels. */
  readonly points: readonly Point[];
  /** Called once, at the end of a drag. It must keep its identity between renders. */
  readonly onMove: (index: number, point: Point) => void;
}

/** Drags the handles on the UI thread. A handle keeps its distance from the finger. */
export function useHandleDrag({
  viewport,
  photo: { widthPx, heightPx },
  points,
  onMove,
}: HandleDragOptions): { readonly handles: Handles; readonly dragHandler: DragHandler } {
  const { haptics } = usePlatform();
  const timing = useTiming(duration.selection);
  const livePoints = useSharedValue(points);
  const activeIndex = useSharedValue(0);
  const dragProgress = useSharedValue(0);
  const grabOffset = useSharedValue<ScreenPoint>({ x: 0, y: 0 });
  const pointBeforeDrag = useSharedValue<Point>({ x: 0, y: 0 });
  const { transform, getTransform, fitTransform, isFitted } = viewport;
  const screenPoints = useDerivedValue<readonly ScreenPoint[]>(() =>
    livePoints.get().map((point) => mapToScreen(transform.get(), point)),
  );

  useEffect(() => livePoints.set(points), [livePoints, points]);

  const dragHandler = useMemo((): DragHandler => {
    const playGrabFeedback = (): void => haptics.playFeedback('lightImpact');
    const setActivePoint = (activePoint: Point): void => {
      'worklet';
      livePoints.set(
        livePoints.get().map((point, index) => (index === activeIndex.get() ? activePoint : point)),
      );
    };
    return {
      startDrag: (touch) => {
        'worklet';
        const offsets = livePoints.get().map((point) => {
          const { x, y } = mapToScreen(getTransform(), point);
          return { x: x - touch.x, y: y - touch.y };
        });
        const distances = offsets.map(({ x, y }) => Math.hypot(x, y));
        const index = distances.indexOf(Math.min(...distances));
        if (index < 0 || distances[index] > GRAB_RADIUS) {
          return false;
        }
        // A view that the user has not moved keeps following the panel, which a notice can raise.
        const [current, fit] = [getTransform(), fitTransform.get()];
        isFitted.set(current.offsetX === fit.offsetX && current.offsetY === fit.offsetY);
        activeIndex.set(index);
        grabOffset.set(offsets[index]);
        pointBeforeDrag.set(livePoints.get()[index]);
        dragProgress.set(withTiming(1, timing));
        scheduleOnRN(playGrabFeedback);
        return true;
      },
      moveDrag: (touch) => {
        'worklet';
        const offset = grabOffset.get();
        const { x, y } = mapFromScreen(getTransform(), {
          x: touch.x + offset.x,
          y: touch.y + offset.y,
        });
        setActivePoint({ x: clamp(x, 0, widthPx), y: clamp(y, 0, heightPx) });
      },
      endDrag: (isCompleted) => {
        'worklet';
        dragProgress.set(withTiming(0, timing));
        if (isCompleted) {
          scheduleOnRN(onMove, activeIndex.get(), livePoints.get()[activeIndex.get()]);
        } else {
          setActivePoint(pointBeforeDrag.get());
        }
      },
    };
  }, [
    activeIndex,
    dragProgress,
    fitTransform,
    getTransform,
    grabOffset,
    haptics,
    heightPx,
    isFitted,
    livePoints,
    onMove,
    pointBeforeDrag,
    timing,
    widthPx,
  ]);

  return { handles: { screenPoints, activeIndex, dragProgress }, dragHandler };
}
