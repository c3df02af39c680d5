import { useMemo } from 'react';
import {
  Easing,
  ReduceMotion,
  useReducedMotion,
  type WithTimingConfig,
} from 'react-native-reanimated';

/** Durations in milliseconds. */
export const duration = {
  press: 90,
  reducedMotionFade: 120,
  selection: 160,
  panel: 260,
  camera: 360,
  traceReveal: 600,
  repairHighlight: 2000,
  repairFade: 400,
  toast: 4000,
} as const;

export const EASING = Easing.bezier(0.2, 0, 0, 1);

/** Returns the `withTiming` configuration of a movement. With reduced motion it ends at once. */
export function useTiming(durationMs: number): WithTimingConfig {
  return useMemo(() => ({ duration: durationMs, easing: EASING }), [durationMs]);
}

/** Returns the configuration of an entrance or exit, which reduced motion turns into a short fade. */
export function useFadeTiming(durationMs: number): WithTimingConfig {
  const isMotionReduced = useReducedMotion();
  return useMemo(
    () => ({
      duration: isMotionReduced ? duration.reducedMotionFade : durationMs,
      easing: EASING,
      reduceMotion: ReduceMotion.Never,
    }),
    [durationMs, isMotionReduced],
  );
}
