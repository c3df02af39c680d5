import type { Page } from 'playwright-core';

import {
  chooseMenuItem,
  openMenu,
  openSampleCalibration,
  pressButton,
  setDiskFull,
  waitForText,
} from '../actions';
import { runSql, setDatabaseUnreadable, setEngineFault } from '../faultActions';
import { choosePreset } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';

const SAMPLE_NAME = 'Sample gasket';
const LONG_NAME = 'Water pump gasket for the garden tractor, second attempt';

async function finishCalibration(page: Page, buttonName: string): Promise<void> {
  await pressButton(page, buttonName);
  await waitForText(page, 'Threshold');
  await pressButton(page, 'Back');
}

async function createSample(page: Page): Promise<void> {
  await openSampleCalibration(page);
  await finishCalibration(page, 'Continue');
}

async function showGrid({ page, saveScreenshot }: SceneContext): Promise<void> {
  await waitForText(page, 'No projects yet');
  await saveScreenshot('empty');

  await createSample(page);
  await pressButton(page, 'New');
  await saveScreenshot('new');
  await pressButton(page, 'Vector');
  await pressButton(page, 'Take photo');
  await waitForText(page, 'Card found');
  await finishCalibration(page, 'Skip');
  await pressButton(page, 'New');
  await pressButton(page, 'Parametric');
  await page.getByRole('img', { name: /^3D model, / }).waitFor();
  await choosePreset(page, 'Spur gear');
  await pressButton(page, 'Back');
  await chooseMenuItem(page, SAMPLE_NAME, 'Duplicate');
  await waitForText(page, /^Created/);
  await saveScreenshot('projects');

  await page.getByRole('searchbox').fill('hinge');
  await page.getByText(/^Created/).waitFor({ state: 'detached' });
  await saveScreenshot('no-results');
}

async function showActions({ page, saveScreenshot }: SceneContext): Promise<void> {
  await createSample(page);
  await openMenu(page, SAMPLE_NAME);
  await saveScreenshot('menu');
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await saveScreenshot('rename');
  await setDiskFull(page, true);
  await page.getByRole('textbox', { name: 'Project name' }).fill(LONG_NAME);
  await pressButton(page, 'Save');
  await saveScreenshot('rename-failed');
  await setDiskFull(page, false);
  await pressButton(page, 'Save');

  await chooseMenuItem(page, LONG_NAME, 'Delete');
  await saveScreenshot('delete');
  await setDiskFull(page, true);
  await pressButton(page, 'Delete');
  await waitForText(page, 'Couldn’t delete the project');
  await saveScreenshot('delete-failed');
}

async function showFaults({ page, saveScreenshot }: SceneContext): Promise<void> {
  await setEngineFault(page, 'preparePhoto', 'stalled');
  await pressButton(page, /Try a sample/);
  await saveScreenshot('sample-loading');
  await setEngineFault(page, 'preparePhoto', null);
  await waitForText(page, 'Card found');

  await setDatabaseUnreadable(page, true);
  await pressButton(page, 'Back');
  await waitForText(page, 'Couldn’t load your projects');
  await saveScreenshot('load-failed');
  await setDatabaseUnreadable(page, false);
  await pressButton(page, 'Try again');

  await waitForText(page, SAMPLE_NAME);
  await runSql(page, "UPDATE projects SET type = 'unknown'");
  await pressButton(page, 'New');
  await pressButton(page, 'Vector');
  await pressButton(page, 'Take photo');
  await waitForText(page, 'Card found');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await waitForText(page, 'Damaged');
  await saveScreenshot('damaged-and-unfinished');
  await pressButton(page, SAMPLE_NAME);
  await saveScreenshot('damaged-sheet');
}

export const scenes: Scene[] = [
  { name: 'grid', run: showGrid },
  { name: 'actions', scenario: { store: 'pro' }, run: showActions },
  { name: 'faults', run: showFaults },
];
