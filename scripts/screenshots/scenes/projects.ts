import type { Page } from 'playwright-core';

import {
  chooseMenuItem,
  openMenu,
  openSampleCalibration,
  pressButton,
  setDiskFull,
  waitForText,
} from '../actions';
import { SMALL_PHONE_SIZE } from '../openPreview';
import type { Scene, SceneContext } from '../Scene';

const SAMPLE_NAME = 'Sample gasket';
const TABLET_SIZE = { width: 1024, height: 768 };

async function finishCalibration(page: Page, buttonName: string): Promise<void> {
  await pressButton(page, buttonName);
  await waitForText(page, 'Threshold');
  await pressButton(page, 'Back');
}

async function runHome({ page, saveScreenshot }: SceneContext): Promise<void> {
  await waitForText(page, 'No projects yet');
  await saveScreenshot('empty');

  await openSampleCalibration(page);
  await finishCalibration(page, 'Continue');
  await pressButton(page, 'New');
  await saveScreenshot('new');
  await pressButton(page, 'Vector');
  await pressButton(page, 'Take photo');
  await waitForText(page, 'Card found');
  await finishCalibration(page, 'Skip');
  await chooseMenuItem(page, SAMPLE_NAME, 'Duplicate');
  await saveScreenshot('grid');

  await openMenu(page, SAMPLE_NAME);
  await saveScreenshot('menu');
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await saveScreenshot('rename');
  await setDiskFull(page, true);
  await page.getByRole('textbox', { name: 'Project name' }).fill('Water pump gasket');
  await pressButton(page, 'Save');
  await saveScreenshot('rename-failed');
  await setDiskFull(page, false);
  await pressButton(page, 'Close');

  await chooseMenuItem(page, SAMPLE_NAME, 'Delete');
  await saveScreenshot('delete');
  await pressButton(page, 'Cancel');

  await page.getByRole('searchbox').fill('hinge');
  await saveScreenshot('no-results');
}

const scenario = { photo: 'bracket' } as const;

export const scenes: Scene[] = [
  { name: 'light', scenario, run: runHome },
  { name: 'dark', scenario, colorScheme: 'dark', run: runHome },
  { name: 'small', scenario, size: SMALL_PHONE_SIZE, run: runHome },
  { name: 'tablet', scenario, size: TABLET_SIZE, run: runHome },
];
