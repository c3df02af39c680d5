import type { Page } from 'playwright-core';

import { openSampleCalibration, pressButton, setDiskFull, waitForText } from '../actions';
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
  await pressButton(page, 'Close');

  await pressButton(page, 'Appearance');
  await saveScreenshot('appearance');
  await pressButton(page, 'Close');

  await page.getByText('Version', { exact: true }).scrollIntoViewIfNeeded();
  await saveScreenshot('bottom');
}

async function runKerf({ page, saveScreenshot }: SceneContext): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Default kerf');
  const field = page.getByRole('textbox', { name: 'Kerf width' });
  await saveScreenshot('entry');
  await field.fill('9');
  await pressButton(page, 'Apply');
  await saveScreenshot('invalid');
  await field.fill('0.2');
  await setDiskFull(page, true);
  await pressButton(page, 'Apply');
  await saveScreenshot('storage-full');
  await pressButton(page, 'Close');
  await chooseRadio(page, 'in');
  await saveScreenshot('units-storage-full');
}

async function runLicences({ page, saveScreenshot }: SceneContext): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Open-source licences');
  await saveScreenshot('list');
  await pressButton(page, '@babel/runtime');
  await saveScreenshot('text');
}

export const scenes: Scene[] = [
  { name: 'phone', run: runSettings },
  { name: 'kerf', run: runKerf },
  { name: 'licences', run: runLicences },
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
