import { readFileSync } from 'node:fs';

import type { Page } from 'playwright-core';

import {
  chooseMenuItem,
  openSampleCalibration,
  pressButton,
  setDiskFull,
  waitForText,
} from '../actions';
import { chooseBackup, openBackupScreen } from '../backupActions';
import { runSql, setEngineFault } from '../faultActions';
import { selectTab } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';

const SAMPLE_NAME = 'Sample gasket';
const TRUNCATED_BYTE_COUNT = 1000;

async function createSampleProject(page: Page): Promise<void> {
  await openSampleCalibration(page);
  await pressButton(page, 'Continue');
  await waitForText(page, 'Threshold');
  await pressButton(page, 'Back');
}

async function waitForToastToEnd(page: Page): Promise<void> {
  await page.getByTestId('toast').waitFor();
  await page.getByTestId('toast').waitFor({ state: 'detached' });
}

/** Returns the path of the downloaded file. */
async function downloadBackup(page: Page): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Save backup'),
  ]);
  await waitForText(page, 'Backup saved');
  return download.path();
}

async function showSheet({ page, saveScreenshot }: SceneContext): Promise<void> {
  await createSampleProject(page);
  await chooseMenuItem(page, SAMPLE_NAME, 'Back up');
  await saveScreenshot('ready');
  await setEngineFault(page, 'encodeArchiveDirectory', 'stalled');
  await pressButton(page, 'Save backup');
  await waitForText(page, '%');
  await saveScreenshot('progress');
  await setEngineFault(page, 'encodeArchiveDirectory', 'failing');
  await waitForText(page, 'Couldn’t save the backup');
  await saveScreenshot('failed');
}

async function showSaving({ page, saveScreenshot }: SceneContext): Promise<void> {
  await pressButton(page, /^Parametric/);
  await selectTab(page, 'Dimensions');
  await pressButton(page, 'Increase Width');
  await pressButton(page, 'Back');
  await chooseMenuItem(page, 'L-bracket', 'Duplicate');
  await waitForToastToEnd(page);
  await openBackupScreen(page);
  await setEngineFault(page, 'encodeArchiveDirectory', 'stalled');
  await pressButton(page, 'Save backup');
  await waitForText(page, '%');
  await saveScreenshot('progress');
  await pressButton(page, 'Cancel');
  await setEngineFault(page, 'encodeArchiveDirectory', null);

  await runSql(page, "UPDATE projects SET type = 'unknown' WHERE name LIKE '% copy'");
  await downloadBackup(page);
  await saveScreenshot('damaged-project');
  await waitForToastToEnd(page);
  await setDiskFull(page, true);
  await pressButton(page, 'Save backup');
  await waitForText(page, 'Not enough storage');
  await saveScreenshot('storage-full');
}

async function showRestoring({ page, saveScreenshot }: SceneContext): Promise<void> {
  await createSampleProject(page);
  await chooseMenuItem(page, SAMPLE_NAME, 'Back up');
  const backupPath = await downloadBackup(page);
  await chooseMenuItem(page, SAMPLE_NAME, 'Delete');
  await pressButton(page, 'Delete');
  await waitForText(page, 'No projects yet');
  await openBackupScreen(page);
  await saveScreenshot('no-projects');

  const buffer = readFileSync(backupPath).subarray(0, TRUNCATED_BYTE_COUNT);
  await chooseBackup(page, { name: 'backup.zip', mimeType: 'application/zip', buffer });
  await waitForText(page, 'Nothing was restored');
  await saveScreenshot('failed');

  await setEngineFault(page, 'readArchiveText', 'stalled');
  await chooseBackup(page, backupPath);
  await waitForText(page, 'Restoring');
  await saveScreenshot('progress');
  await setEngineFault(page, 'readArchiveText', null);
  await waitForText(page, 'Restored 1 project');
  await saveScreenshot('restored');
  await chooseBackup(page, backupPath);
  await waitForText(page, 'Nothing new to restore');
  await saveScreenshot('unchanged');
}

export const scenes: Scene[] = [
  { name: 'sheet', run: showSheet },
  { name: 'save', run: showSaving },
  { name: 'restore', run: showRestoring },
];
