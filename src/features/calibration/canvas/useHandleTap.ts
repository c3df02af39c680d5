import { useCallback, useEffect } from 'react';
import { clamp } from 'react-native-reanimated';

import type { PhotoInfo } from '../../../core/calibration/calibration';
import type { Point } from '../../../core/geometry/point';
import type { Viewport } from '../../../ui/canvas/useViewport';
import { mapFromScreen, mapToScreen, type ScreenPoint } from '../../../ui/canvas/viewTransform';
import { TOUCH_TARGET_SIZE } from '../../../ui/theme';
import type { ReferenceKind } from '../placement';
import type { Handles } from './useHandleDrag';

interface HandleTapOptions {
  readonly handles: Handles;
  readonly viewport: Viewport;
  readonly photo: PhotoInfo;
  /** A change of `kind` replaces the handles, so it clears the selection. */
  readonly kind: ReferenceKind;
  /** The handles in photo pixels. */
  readonly points: readonly Point[];
  readonly onMove: (index: number, point: Point) => void;
}

/**
 * Moves a handle without a drag: one tap selects it, and the next tap gives its position.
 * The returned handler returns false for a tap that did neither.
 */
export function useHandleTap({
  handles: { activeIndex, dragProgress },
  viewport: { getTransform },
  photo: { widthPx, heightPx },
  kind,
  points,
  onMove,
}: HandleTapOptions): (tap: ScreenPoint) => boolean {
  useEffect(() => dragProgress.set(0), [dragProgress, kind]);

  return useCallback(
    (tap) => {
      const hasSelectedHandle = dragProgress.get() === 1;
      if (hasSelectedHandle) {
        const { x, y } = mapFromScreen(getTransform(), tap);
        dragProgress.set(0);
        onMove(activeIndex.get(), { x: clamp(x, 0, widthPx), y: clamp(y, 0, heightPx) });
        return true;
      }
      const index = points.findIndex((point) => {
        const { x, y } = mapToScreen(getTransform(), point);
        return Math.hypot(x - tap.x, y - tap.y) <= TOUCH_TARGET_SIZE / 2;
      });
      if (index < 0) {
        return false;
      }
      activeIndex.set(index);
      dragProgress.set(1);
      return true;
    },
    [activeIndex, dragProgress, getTransform, heightPx, onMove, points, widthPx],
  );
}
