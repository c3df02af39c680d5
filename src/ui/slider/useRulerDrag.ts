import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Haptics } from '../../platform/haptics/Haptics';
import { usePlatform } from '../../platform/PlatformContext';
import { duration, useTiming } from '../theme';
import { snapValue, type SliderRange } from './sliderScale';

const MIN_HAPTIC_INTERVAL_MS = 50;
/** Horizontal movement that starts a drag. Vertical movement is left to a scrolling panel. */
const ACTIVATION_DISTANCE_PT = 3;

interface RulerDragOptions {
  readonly value: number;
  readonly range: SliderRange;
  readonly pitch: number;
  readonly onChange: (value: number) => void;
  readonly onChangeEnd: () => void;
}

interface RulerDrag {
  readonly gesture: PanGesture;
  /** The value under the indicator: it follows the finger during a drag, and `value` otherwise. */
  readonly position: SharedValue<number>;
}

function createTickFeedback(haptics: Haptics): () => void {
  let lastTimeMs = -Infinity;
  return () => {
    if (Date.now() - lastTimeMs >= MIN_HAPTIC_INTERVAL_MS) {
      lastTimeMs = Date.now();
      haptics.playFeedback('selection');
    }
  };
}

export function useRulerDrag({
  value,
  range,
  pitch,
  onChange,
  onChangeEnd,
}: RulerDragOptions): RulerDrag {
  const { haptics } = usePlatform();
  const timing = useTiming(duration.selection);
  const [isDragging, setIsDragging] = useState(false);
  const position = useSharedValue(value);
  const reportedValue = useSharedValue(value);
  const [playTickFeedback] = useState(() => createTickFeedback(haptics));

  useEffect(() => {
    if (!isDragging) {
      position.set(withTiming(value, timing));
    }
  }, [value, isDragging, position, timing]);

  const playEndFeedback = (): void => haptics.playFeedback('lightImpact');
  const finishDrag = (): void => {
    setIsDragging(false);
    onChangeEnd();
  };
  const majorStep = range.tickStep * range.majorTickInterval;

  const gesture = Gesture.Pan()
    .withTestId('ruler-pan')
    .activeOffsetX([-ACTIVATION_DISTANCE_PT, ACTIVATION_DISTANCE_PT])
    .onStart(() => {
      reportedValue.set(value);
      scheduleOnRN(setIsDragging, true);
    })
    .onChange(({ changeX }) => {
      position.set(
        clamp(position.get() - (changeX / pitch) * range.tickStep, range.min, range.max),
      );
      const snappedValue = snapValue(position.get(), range.tickStep, range);
      if (snappedValue !== reportedValue.get()) {
        if (snappedValue === range.min || snappedValue === range.max) {
          scheduleOnRN(playEndFeedback);
        } else if (
          Math.floor(snappedValue / majorStep) !== Math.floor(reportedValue.get() / majorStep)
        ) {
          scheduleOnRN(playTickFeedback);
        }
        reportedValue.set(snappedValue);
        scheduleOnRN(onChange, snappedValue);
      }
    })
    .onEnd(() => {
      scheduleOnRN(finishDrag);
    });

  return { gesture, position };
}
