import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { addVectors, type Point } from '../../../core/geometry/point';
import { usePlatform } from '../../../platform/PlatformContext';
import type { Viewport } from '../../../ui/canvas/useViewport';
import type { DragHandler } from '../../../ui/canvas/useViewportGesture';
import { mapFromScreen } from '../../../ui/canvas/viewTransform';
import { TOUCH_TARGET_SIZE } from '../../../ui/theme';
import { isOnMaterial, moveHole, type HolePath } from '../document/holeEdits';
import type { OutlineEditorModel } from '../useOutlineEditor';

const NO_OFFSET: Point = { x: 0, y: 0 };

export interface HoleDrag {
  /** How far the finger has moved the hole, in drawing space. */
  readonly offset: SharedValue<Point>;
  readonly dragHandler: DragHandler;
}

/** Drags the selected hole. The document changes once, on release over the part. */
export function useHoleDrag(
  { drawing, editGeometry }: OutlineEditorModel,
  { transform }: Viewport,
  holePath: HolePath | null,
): HoleDrag {
  const { haptics } = usePlatform();
  const grabPoint = useSharedValue(NO_OFFSET);
  const offset = useSharedValue(NO_OFFSET);
  const hole = holePath?.hole;

  function dropHole(dropOffset: Point, isCompleted: boolean): void {
    offset.set(NO_OFFSET);
    if (!holePath || !isCompleted) {
      return;
    }
    const center = addVectors(holePath.hole.center, dropOffset);
    if (isOnMaterial(drawing, center, holePath.pathId)) {
      editGeometry((current) => moveHole(current, holePath, center));
    } else {
      haptics.playFeedback('error');
    }
  }

  const dragHandler: DragHandler = {
    startDrag: (screenPoint) => {
      'worklet';
      const point = mapFromScreen(transform.get(), screenPoint);
      const minReach = TOUCH_TARGET_SIZE / 2 / transform.get().scale;
      grabPoint.set(point);
      return (
        hole !== undefined &&
        Math.hypot(point.x - hole.center.x, point.y - hole.center.y) <=
          Math.max(minReach, hole.length / 2)
      );
    },
    moveDrag: (screenPoint) => {
      'worklet';
      const { x, y } = mapFromScreen(transform.get(), screenPoint);
      offset.set({ x: x - grabPoint.get().x, y: y - grabPoint.get().y });
    },
    endDrag: (isCompleted) => {
      'worklet';
      scheduleOnRN(dropHole, offset.get(), isCompleted);
    },
  };

  return { offset, dragHandler };
}
