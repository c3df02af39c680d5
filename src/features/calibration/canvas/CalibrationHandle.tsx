import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '../../../core/geometry/point';
import { radius, TOUCH_TARGET_SIZE } from '../../../ui/theme';
import { HALO_COLOR } from './OutlineLayer';
import type { Handles } from './useHandleDrag';

const RING_SIZES = [26, 44];
const FILL_OPACITY = 0.25;
const NUDGE_DIRECTIONS: Readonly<Partial<Record<string, Point>>> = {
  moveUp: { x: 0, y: -1 },
  moveDown: { x: 0, y: 1 },
  moveLeft: { x: -1, y: 0 },
  moveRight: { x: 1, y: 0 },
};
const STEP_SIZE_CHANGES: Readonly<Partial<Record<string, number>>> = {
  enlargeStep: 1,
  reduceStep: -1,
};

interface CalibrationHandleProps {
  readonly handles: Handles;
  readonly index: number;
  readonly color: string;
  readonly accessibilityLabel: string;
  readonly positionText: string;
  /** Moves the handle one step without a drag. `direction` is a unit vector, y down. */
  readonly onNudge: (direction: Point) => void;
  /** Receives 1 for the next larger step, and -1 for the next smaller. */
  readonly onStepSizeChange: (indexChange: number) => void;
}

/** The ring on a corner or a line end. The canvas's gesture drags it. */
export function CalibrationHandle({
  handles: { screenPoints, activeIndex, dragProgress },
  index,
  color,
  accessibilityLabel,
  positionText,
  onNudge,
  onStepSizeChange,
}: CalibrationHandleProps): ReactNode {
  const { t } = useLingui();
  const positionStyle = useAnimatedStyle(() => {
    // The points follow a change of reference one frame after this component does.
    const point = screenPoints.get().at(index);
    return {
      opacity: point ? 1 : 0,
      transform: [
        { translateX: (point?.x ?? 0) - TOUCH_TARGET_SIZE / 2 },
        { translateY: (point?.y ?? 0) - TOUCH_TARGET_SIZE / 2 },
      ],
    };
  });
  const ringStyle = useAnimatedStyle(() => {
    const progress = activeIndex.get() === index ? dragProgress.get() : 0;
    const size = interpolate(progress, [0, 1], RING_SIZES);
    return { width: size, height: size };
  });

  function runAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = NUDGE_DIRECTIONS[nativeEvent.actionName];
    const stepSizeChange = STEP_SIZE_CHANGES[nativeEvent.actionName];
    if (direction) {
      onNudge(direction);
    } else if (stepSizeChange) {
      onStepSizeChange(stepSizeChange);
    }
  }

  return (
    <Animated.View
      accessible
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: positionText }}
      accessibilityActions={[
        { name: 'moveUp', label: t`Move up` },
        { name: 'moveDown', label: t`Move down` },
        { name: 'moveLeft', label: t`Move left` },
        { name: 'moveRight', label: t`Move right` },
        { name: 'enlargeStep', label: t`Use larger steps` },
        { name: 'reduceStep', label: t`Use smaller steps` },
      ]}
      onAccessibilityAction={runAction}
      style={[styles.target, positionStyle]}
    >
      <Animated.View style={[styles.ring, { borderColor: color }, ringStyle]}>
        <View style={[styles.fill, { backgroundColor: color }]} />
        <View style={[styles.dot, { backgroundColor: color }]} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.full,
    boxShadow: `0 0 0 1px ${HALO_COLOR}, inset 0 0 0 1px ${HALO_COLOR}`,
  },
  fill: { position: 'absolute', inset: 0, borderRadius: radius.full, opacity: FILL_OPACITY },
  dot: { width: 4, height: 4, borderRadius: radius.full, boxShadow: `0 0 0 1px ${HALO_COLOR}` },
});
