import type { Page } from 'playwright-core';

import { openSampleCalibration, pressButton, setDiskFull, waitForText } from '../actions';
import { SMALL_PHONE_SIZE } from '../openPreview';
import type { Scene, SceneContext } from '../Scene';

async function openEditor(page: Page, calibrationButton: string): Promise<void> {
  await openSampleCalibration(page);
  await pressButton(page, calibrationButton);
  await waitForText(page, 'Threshold');
}

async function openExport(page: Page): Promise<void> {
  await pressButton(page, 'Export');
  await waitForText(page, 'ZIP pack');
}

async function setKerf(page: Page, kerfText: string): Promise<void> {
  await page.getByRole('tab', { name: 'Kerf' }).click();
  await pressButton(page, 'Kerf width');
  await page.getByRole('textbox', { name: 'Kerf width' }).fill(kerfText);
  await pressButton(page, 'Apply');
}

async function runExport({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openEditor(page, 'Continue');
  await openExport(page);
  await saveScreenshot('formats');

  await pressButton(page, 'Save to files');
  await saveScreenshot('reminder');
  await Promise.all([page.waitForEvent('download'), pressButton(page, 'Continue export')]);
  await saveScreenshot('saved');
  await page.getByText(/^Saved /).waitFor({ state: 'detached' });

  await pressButton(page, 'Close');
  await setKerf(page, '0,2');
  await openExport(page);
  await page.getByRole('switch', { name: 'ZIP pack' }).click();
  await page.getByRole('checkbox', { name: 'SVG' }).click();
  await page.getByRole('radio', { name: 'in', exact: true }).click();
  await saveScreenshot('kerf-zip');

  await setDiskFull(page, true);
  await pressButton(page, 'Save to files');
  await waitForText(page, 'Not enough storage');
  await saveScreenshot('storage-full');
}

export const scenes: Scene[] = [
  { name: 'light', run: runExport },
  { name: 'dark', colorScheme: 'dark', run: runExport },
  { name: 'small', size: SMALL_PHONE_SIZE, run: runExport },
  {
    name: 'uncalibrated',
    async run({ page, saveScreenshot }) {
      await openEditor(page, 'Skip');
      await openExport(page);
      await saveScreenshot('formats');
    },
  },
  {
    name: 'slow',
    scenario: { engine: 'slow', sharing: 'failing' },
    async run({ page, saveScreenshot }) {
      await openEditor(page, 'Continue');
      await pressButton(page, 'Export');
      await saveScreenshot('loading');
      await pressButton(page, 'Share');
      await pressButton(page, 'Continue export');
      await saveScreenshot('progress');
      await waitForText(page, 'Couldn’t share the file');
      await saveScreenshot('share-failed');
    },
  },
];
