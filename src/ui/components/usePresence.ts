import { useEffect, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { useFadeTiming } from '../theme';

interface Presence {
  /** Stays true until the exit animation ends. */
  readonly isMounted: boolean;
  /** 0 when closed, 1 when open. */
  readonly progress: SharedValue<number>;
}

/** Drives the entrance and exit of an overlay. */
export function usePresence(isOpen: boolean, durationMs: number): Presence {
  const timing = useFadeTiming(durationMs);
  const progress = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (!isMounted) {
      return undefined;
    }
    progress.set(withTiming(isOpen ? 1 : 0, timing));
    if (isOpen) {
      return undefined;
    }
    const timer = setTimeout(() => setIsMounted(false), timing.duration);
    return () => clearTimeout(timer);
  }, [isMounted, isOpen, progress, timing]);

  return { isMounted, progress };
}
