import { useCallback, useEffect } from 'react';
import { clamp, withTiming } from 'react-native-reanimated';

import type { PhotoInfo } from '../../../core/calibration/calibration';
import type { Point } from '../../../core/geometry/point';
import type { Viewport } from '../../../ui/canvas/useViewport';
import { mapFromScreen, mapToScreen, type ScreenPoint } from '../../../ui/canvas/viewTransform';
import { duration, TOUCH_TARGET_SIZE, useTiming } from '../../../ui/theme';
import type { Handles } from './useHandleDrag';

interface HandleTapOptions {
  readonly handles: Handles;
  readonly viewport: Viewport;
  readonly photo: PhotoInfo;
  /** The handles in photo pixels. */
  readonly points: readonly Point[];
  readonly selectedIndex: number | null;
  readonly onSelect: (index: number | null) => void;
  readonly onMove: (index: number, point: Point) => void;
}

/**
 * Moves a handle without a drag: one tap selects it, and the next tap gives its position, or
 * deselects it when inside its ring. The returned handler returns false for any other tap.
 */
export function useHandleTap({
  handles: { activeIndex, dragProgress },
  viewport: { getTransform },
  photo: { widthPx, heightPx },
  points,
  selectedIndex,
  onSelect,
  onMove,
}: HandleTapOptions): (tap: ScreenPoint) => boolean {
  const timing = useTiming(duration.selection);
  useEffect(() => {
    if (selectedIndex === null) {
      return undefined;
    }
    activeIndex.set(selectedIndex);
    dragProgress.set(withTiming(1, timing));
    return () => dragProgress.set(withTiming(0, timing));
  }, [activeIndex, dragProgress, selectedIndex, timing]);

  return useCallback(
    (tap) => {
      const tappedIndex = points.findIndex((point) => {
        const { x, y } = mapToScreen(getTransform(), point);
        return Math.hypot(x - tap.x, y - tap.y) <= TOUCH_TARGET_SIZE / 2;
      });
      if (tappedIndex >= 0) {
        onSelect(tappedIndex === selectedIndex ? null : tappedIndex);
        return true;
      }
      if (selectedIndex === null) {
        return false;
      }
      const { x, y } = mapFromScreen(getTransform(), tap);
      onMove(selectedIndex, { x: clamp(x, 0, widthPx), y: clamp(y, 0, heightPx) });
      return true;
    },
    [getTransform, heightPx, onMove, onSelect, points, selectedIndex, widthPx],
  );
}
