import { useEffect, useState } from 'react';

/** Work that ends sooner feels instant, and a progress indicator would only flicker. */
const DELAY_MS = 400;

/** Returns true once `isActive` has stayed true for a noticeable time. */
export function useDelayedFlag(isActive: boolean): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timer = setTimeout(() => setHasElapsed(true), DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [isActive]);

  return isActive && hasElapsed;
}
