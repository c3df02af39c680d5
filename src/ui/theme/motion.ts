import { useMemo } from 'react';
import {
  cubicBezier,
  Easing,
  ReduceMotion,
  useReducedMotion,
  type CSSTransitionProperties,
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

const EASING_CONTROL_POINTS = [0.2, 0, 0, 1] as const;

export const EASING = Easing.bezier(...EASING_CONTROL_POINTS);

const TRANSITION_EASING = cubicBezier(...EASING_CONTROL_POINTS);

/** Fades an animated view between its unselected and selected colours. */
export const SELECTION_TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['backgroundColor', 'borderColor'],
  transitionDuration: duration.selection,
  transitionTimingFunction: TRANSITION_EASING,
};

const HEIGHT_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'height',
  transitionDuration: duration.panel,
  transitionTimingFunction: TRANSITION_EASING,
};

/** Returns the style that animates a change of `height`, or null with reduced motion. */
export function useHeightTransition(): CSSTransitionProperties | null {
  return useReducedMotion() ? null : HEIGHT_TRANSITION;
}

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
