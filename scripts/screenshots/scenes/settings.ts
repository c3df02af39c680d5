import type { Page } from 'playwright-core';

import { openSampleCalibration, pressButton, setDiskFull, waitForText } from '../actions';
import { SMALL_PHONE_SIZE } from '../openPreview';
import type { Scene, SceneContext } from '../Scene';

function chooseRadio(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function runSettings({ page, saveScreenshot }: SceneContext): Promise<void> {
  await pressButton(page, 'Settings');
  await waitForText(page, 'Allowed');
  await saveScreenshot('top');

  await pressButton(page, 'Language');
  await saveScreenshot('language');
  await chooseRadio(page, 'English');

  await pressButton(page, 'Default kerf');
  await page.getByRole('textbox', { name: 'Kerf width' }).fill('0.2');
  await saveScreenshot('kerf');
  await setDiskFull(page, true);
  await pressButton(page, 'Apply');
  await saveScreenshot('storage-full');
  await setDiskFull(page, false);
  await pressButton(page, 'Apply');

  await pressButton(page, 'Appearance');
  await saveScreenshot('appearance');
  await chooseRadio(page, 'Dark');
  await saveScreenshot('dark');

  await page.getByText('Version', { exact: true }).scrollIntoViewIfNeeded();
  await saveScreenshot('bottom');
  await pressButton(page, 'Open-source licences');
  await saveScreenshot('licences');
  await pressButton(page, '@babel/runtime');
  await saveScreenshot('licence-text');
}

export const scenes: Scene[] = [
  { name: 'phone', run: runSettings },
  { name: 'small', size: SMALL_PHONE_SIZE, run: runSettings },
  {
    name: 'defaults',
    async run({ page, saveScreenshot }) {
      await pressButton(page, 'Settings');
      await chooseRadio(page, 'in');
      await pressButton(page, 'Default kerf');
      await page.getByRole('textbox', { name: 'Kerf width' }).fill('0.008');
      await pressButton(page, 'Apply');
      await pressButton(page, 'Back');
      await openSampleCalibration(page);
      await saveScreenshot('calibration');
      await pressButton(page, 'Continue');
      await waitForText(page, 'Threshold');
      await pressButton(page, 'Export');
      await waitForText(page, 'The 0.008 in kerf is included');
      await saveScreenshot('export');
    },
  },
];
