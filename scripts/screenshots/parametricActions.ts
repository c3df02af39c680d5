import type { Page } from 'playwright-core';

import { pressButton } from './actions';

const BUILT_MODEL_NAME = /^3D model, /;

/** From the empty Home, opens a new parametric part and waits for its model. */
export async function openNewPart(page: Page): Promise<void> {
  await pressButton(page, /^Parametric/);
  await page.getByRole('img', { name: BUILT_MODEL_NAME }).waitFor();
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Runs `action`, which must change the part's size, and waits for the rebuilt model. */
export async function waitForRebuild(page: Page, action: () => Promise<void>): Promise<void> {
  const model = page.getByRole('img', { name: BUILT_MODEL_NAME });
  const previousLabel = await model.getAttribute('aria-label');
  await action();
  await page.getByRole('img', { name: previousLabel ?? '' }).waitFor({ state: 'detached' });
}

/** Chooses a preset other than the current one, and waits for its model. */
export function choosePreset(page: Page, name: string): Promise<void> {
  return waitForRebuild(page, () => page.getByRole('radio', { name }).click());
}

export async function findSliderCenter(page: Page): Promise<{ x: number; y: number }> {
  const box = await page.getByRole('slider').boundingBox();
  if (box === null) {
    throw new Error('The slider is not visible');
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
