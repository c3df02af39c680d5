import type { Page } from 'playwright-core';

import { pressButton, waitForText } from '../actions';
import { SMALL_PHONE_SIZE } from '../openPreview';
import type { Scene, SceneContext } from '../Scene';

const PLANS_TEXT = /^Subscribe for/;

async function openPaywall(page: Page): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Get Pro');
}

/** Saves `stateName` in the light and the dark theme. */
async function saveBothSchemes(
  { page, saveScreenshot }: SceneContext,
  stateName: string,
): Promise<void> {
  await saveScreenshot(stateName);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(`${stateName}-dark`);
  await page.emulateMedia({ colorScheme: 'light' });
}

async function runUpgrade(context: SceneContext): Promise<void> {
  const { page, saveScreenshot } = context;
  await pressButton(page, /^Parametric/);
  await pressButton(page, 'Export');
  await waitForText(page, '1 of 5 free exports left today');
  await saveBothSchemes(context, 'last-export');
  await pressButton(page, 'Save to files');
  await waitForText(page, 'No free exports left today');
  await saveScreenshot('allowance-used');

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await waitForText(page, /^Ad$/);
  await page.getByText(/^Saved /).waitFor({ state: 'detached' });
  await saveBothSchemes(context, 'home-banner');

  await openPaywall(page);
  await waitForText(page, PLANS_TEXT);
  await saveBothSchemes(context, 'plans');
  await pressButton(page, PLANS_TEXT);
  await waitForText(page, 'Pro is active');
  await saveBothSchemes(context, 'success');
  await pressButton(page, 'Continue');
  await saveBothSchemes(context, 'settings');
}

async function runUnavailable(context: SceneContext): Promise<void> {
  await openPaywall(context.page);
  await waitForText(context.page, 'Plans unavailable, try again');
  await saveBothSchemes(context, 'paywall');
  await context.page.setViewportSize(SMALL_PHONE_SIZE);
  await context.saveScreenshot('small');
}

export const scenes: Scene[] = [
  { name: 'upgrade', scenario: { allowance: 'last' }, run: runUpgrade },
  { name: 'unavailable', scenario: { store: 'failing' }, run: runUnavailable },
  {
    name: 'slow',
    scenario: { store: 'slow', purchase: 'pending' },
    async run(context) {
      const { page, saveScreenshot } = context;
      await openPaywall(page);
      await saveScreenshot('loading');
      await pressButton(page, PLANS_TEXT);
      await saveScreenshot('purchasing');
      await waitForText(page, 'Purchase pending');
      await saveBothSchemes(context, 'pending');
    },
  },
  {
    name: 'small',
    size: SMALL_PHONE_SIZE,
    scenario: { purchase: 'cancelled', allowance: 'used' },
    async run({ page, saveScreenshot }) {
      await pressButton(page, /^Parametric/);
      await pressButton(page, 'Export');
      await waitForText(page, 'No free exports left today');
      await saveScreenshot('export');
      await pressButton(page, 'Share');
      await waitForText(page, PLANS_TEXT);
      await saveScreenshot('plans');
      await page.getByRole('radio', { name: /^Weekly/ }).click();
      await pressButton(page, PLANS_TEXT);
      await waitForText(page, 'Purchase cancelled');
      await saveScreenshot('cancelled');
    },
  },
];
