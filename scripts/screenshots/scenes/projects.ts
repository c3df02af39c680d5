import type { Page } from 'playwright-core';

import {
  chooseMenuItem,
  openMenu,
  openSampleCalibration,
  pressButton,
  setDiskFull,
  waitForSpinner,
  waitForText,
} from '../actions';
import { runSql, setDatabaseUnreadable, setEngineFault, stallQueries } from '../faultActions';
import { LANDSCAPE_SIZE } from '../openPreview';
import { choosePreset, openNewPart } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';
import { waitForTransitions } from '../waitForTransitions';

const SAMPLE_NAME = 'Sample gasket';
const PRESET_NAME = 'Spur gear';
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
  await choosePreset(page, PRESET_NAME);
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

async function showLoading({ page, saveScreenshot }: SceneContext): Promise<void> {
  // The failed launch leaves time to stall Home's first query.
  await waitForText(page, 'Couldn’t open your projects');
  await setDatabaseUnreadable(page, false);
  await stallQueries(page, 'FROM projects ORDER BY');
  await pressButton(page, 'Try again');
  await waitForSpinner(page, 'Loading projects');
  await saveScreenshot('spinner');
}

async function showLongName({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openNewPart(page);
  await choosePreset(page, PRESET_NAME);
  await pressButton(page, 'Back');
  await chooseMenuItem(page, PRESET_NAME, 'Rename');
  await page.getByRole('textbox', { name: 'Project name' }).fill(LONG_NAME);
  await pressButton(page, 'Save');

  await setDiskFull(page, true);
  await chooseMenuItem(page, LONG_NAME, 'Duplicate');
  await waitForText(page, 'Not enough storage');
  await saveScreenshot('failure-toast');

  await page.setViewportSize(LANDSCAPE_SIZE);
  await waitForTransitions(page);
  await openMenu(page, LONG_NAME);
  await saveScreenshot('landscape-menu');
}

export const scenes: Scene[] = [
  { name: 'grid', run: showGrid },
  { name: 'actions', scenario: { store: 'pro' }, run: showActions },
  { name: 'faults', run: showFaults },
  { name: 'loading', scenario: { database: 'unreadable' }, run: showLoading },
  { name: 'long-name', run: showLongName },
];
