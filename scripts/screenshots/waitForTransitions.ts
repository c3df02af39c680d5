import type { Page } from 'playwright-core';

/** Longer than the longest transition, the reveal of the first outline. */
const TRANSITION_DELAY_MS = 700;
/** A resize reaches a canvas through a layout pass, a render and a draw, one frame each. */
const SETTLE_FRAME_COUNT = 4;

async function waitForFrames(page: Page): Promise<void> {
  for (let frameIndex = 0; frameIndex < SETTLE_FRAME_COUNT; frameIndex++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Resolves once the page's transitions have ended and are drawn, also on a busy machine. */
export async function waitForTransitions(page: Page): Promise<void> {
  await waitForFrames(page);
  await page.waitForTimeout(TRANSITION_DELAY_MS);
  await waitForFrames(page);
}
