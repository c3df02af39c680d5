/** A suspension of any length counts as at most one interval. A shorter one wakes the app more often. */
const TICK_INTERVAL_MS = 5_000;

interface Watchdog {
  readonly resetTimer: () => void;
  readonly stopTimer: () => void;
}

/**
 * Calls `onTimeout` once the app has run for `timeoutMs` without a reset. It counts ticks, because
 * a single long timer would expire while the system suspends the app, and fire on its return.
 */
export function startWatchdog(timeoutMs: number, onTimeout: () => void): Watchdog {
  let elapsedMs = 0;
  const intervalId = setInterval(() => {
    elapsedMs += TICK_INTERVAL_MS;
    if (elapsedMs >= timeoutMs) {
      clearInterval(intervalId);
      onTimeout();
    }
  }, TICK_INTERVAL_MS);

  return {
    resetTimer: () => {
      elapsedMs = 0;
    },
    stopTimer: () => clearInterval(intervalId),
  };
}
