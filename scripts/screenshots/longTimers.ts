import type { Page } from 'playwright-core';

declare global {
  interface Window {
    areLongTimersPaused: boolean;
  }
}

/** Shorter timers drive transitions. Longer ones end a state: a toast, or a slow stand-in's delay. */
const MIN_LONG_DELAY_MS = 1000;

/** Runs before the app's code. A long timer that expires during a pause starts again. */
export const LONG_TIMER_SCRIPT = `{
  const { setInterval, clearInterval, setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...parameters) => {
    if (!(delayMs >= ${MIN_LONG_DELAY_MS})) {
      return setTimeout(callback, delayMs, ...parameters);
    }
    const timerId = setInterval(() => {
      if (!window.areLongTimersPaused) {
        clearInterval(timerId);
        callback(...parameters);
      }
    }, delayMs);
    return timerId;
  };
}`;

export async function setLongTimersPaused(page: Page, isPaused: boolean): Promise<void> {
  await page.evaluate((areLongTimersPaused) => {
    window.areLongTimersPaused = areLongTimersPaused;
  }, isPaused);
}
