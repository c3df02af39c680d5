import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Returns a value that repeats from 0 to 1. It ignores reduced motion: a still one reads as a hang. */
export function useLoopProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    const cycle = withTiming(1, {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
    progress.set(withRepeat(cycle, -1, false, undefined, ReduceMotion.Never));
    return () => cancelAnimation(progress);
  }, [durationMs, progress]);

  return progress;
}
