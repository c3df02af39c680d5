import type { Page } from 'playwright-core';

import { pressButton, waitForText } from '../actions';
import type { Scene, SceneContext } from '../Scene';

const PLANS_TEXT = /^Subscribe for/;

async function openPaywall(page: Page): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Get Pro');
}

async function runUpgrade({ page, saveScreenshot }: SceneContext): Promise<void> {
  await pressButton(page, /^Parametric/);
  await pressButton(page, 'Export');
  await waitForText(page, '1 of 5 free exports left today');
  await saveScreenshot('last-export');
  await pressButton(page, 'Save to files');
  await waitForText(page, 'No free exports left today');
  await saveScreenshot('allowance-used');

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await waitForText(page, /^Ad$/);
  await page.getByText(/^Saved /).waitFor({ state: 'detached' });
  await saveScreenshot('home-banner');

  await openPaywall(page);
  await waitForText(page, PLANS_TEXT);
  await saveScreenshot('plans');
  await pressButton(page, PLANS_TEXT);
  await waitForText(page, 'Pro is active');
  await saveScreenshot('success');
  await pressButton(page, 'Continue');
  await saveScreenshot('settings');
}

async function runUnavailable({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openPaywall(page);
  await waitForText(page, 'Plans unavailable, try again');
  await saveScreenshot('paywall');
  await pressButton(page, 'Restore purchases');
  await waitForText(page, 'Couldn’t reach the store. Try again.');
  await saveScreenshot('restore-failed');
}

async function runRefusal({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openPaywall(page);
  await pressButton(page, PLANS_TEXT);
  await waitForText(page, 'The store couldn’t complete the purchase');
  await saveScreenshot('paywall');
}

async function runRestore({ page, saveScreenshot }: SceneContext): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Restore purchases');
  await saveScreenshot('waiting');
  await waitForText(page, 'This store account has no subscription');
  await saveScreenshot('none');
}

async function runConsent({ page, saveScreenshot }: SceneContext): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Ad consent');
  await pressButton(page, 'Do not consent');
  await waitForText(page, 'Declined');
  await saveScreenshot('declined');
}

export const scenes: Scene[] = [
  { name: 'upgrade', scenario: { allowance: 'last' }, run: runUpgrade },
  { name: 'unavailable', scenario: { store: 'failing' }, run: runUnavailable },
  { name: 'refused', scenario: { purchase: 'refused' }, run: runRefusal },
  { name: 'restore', scenario: { store: 'slow' }, run: runRestore },
  { name: 'consent', run: runConsent },
  {
    name: 'consent-not-required',
    scenario: { consent: 'not-required' },
    async run({ page, saveScreenshot }) {
      await pressButton(page, 'Settings');
      await page.getByText('Not required').evaluate((value) => value.scrollIntoView());
      await saveScreenshot('settings');
    },
  },
  {
    name: 'consent-failing',
    scenario: { consent: 'failing' },
    async run({ page, saveScreenshot }) {
      await pressButton(page, 'Settings');
      await pressButton(page, 'Ad consent');
      await waitForText(page, 'Couldn’t load the consent form');
      await saveScreenshot('settings');
    },
  },
  {
    name: 'pro-undated',
    scenario: { store: 'pro-undated' },
    async run({ page, saveScreenshot }) {
      await pressButton(page, 'Settings');
      await pressButton(page, 'Restore purchases');
      await waitForText(page, 'Your Pro subscription is restored');
      await saveScreenshot('restored');
    },
  },
  {
    name: 'loading',
    scenario: { store: 'slow' },
    async run({ page, saveScreenshot }) {
      await openPaywall(page);
      await saveScreenshot('paywall');
    },
  },
  {
    name: 'slow',
    scenario: { store: 'slow', purchase: 'pending' },
    async run({ page, saveScreenshot }) {
      await openPaywall(page);
      await pressButton(page, PLANS_TEXT);
      await saveScreenshot('purchasing');
      await waitForText(page, 'Purchase pending');
      await saveScreenshot('pending');
    },
  },
  {
    name: 'blocked-export',
    scenario: { purchase: 'cancelled', allowance: 'used' },
    async run({ page, saveScreenshot }) {
      await pressButton(page, /^Parametric/);
      await pressButton(page, 'Export');
      await waitForText(page, 'No free exports left today');
      await pressButton(page, 'Share');
      await waitForText(page, PLANS_TEXT);
      await page.getByRole('radio', { name: /^Weekly/ }).click();
      await pressButton(page, PLANS_TEXT);
      await waitForText(page, 'Purchase cancelled');
      await saveScreenshot('cancelled');
    },
  },
];
