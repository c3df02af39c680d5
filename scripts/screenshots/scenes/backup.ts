import type { FileChooser, Page } from 'playwright-core';

import {
  chooseMenuItem,
  openSampleCalibration,
  pressButton,
  setDiskFull,
  waitForText,
} from '../actions';
import type { Scene, SceneContext } from '../Scene';

const SAMPLE_NAME = 'Sample gasket';

async function chooseBackup(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a backup'),
  ]);
  await fileChooser.setFiles(file);
}

async function showRoundTrip({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openSampleCalibration(page);
  await pressButton(page, 'Continue');
  await waitForText(page, 'Threshold');
  await pressButton(page, 'Back');
  await chooseMenuItem(page, SAMPLE_NAME, 'Back up');
  await saveScreenshot('sheet');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Save backup'),
  ]);
  await waitForText(page, 'Backup saved');
  await chooseMenuItem(page, SAMPLE_NAME, 'Delete');
  await pressButton(page, 'Delete');
  await waitForText(page, 'No projects yet');

  await pressButton(page, 'Settings');
  await pressButton(page, 'Back up and restore');
  await chooseBackup(page, {
    name: 'notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Notes'),
  });
  await waitForText(page, 'Nothing was restored');
  await saveScreenshot('not-a-backup');
  await chooseBackup(page, await download.path());
  await waitForText(page, 'Restored 1 project');
  await saveScreenshot('restored');
  await setDiskFull(page, true);
  await pressButton(page, 'Save backup');
  await waitForText(page, 'Not enough storage');
  await saveScreenshot('storage-full');
  await pressButton(page, 'Show');
  await saveScreenshot('home');
}

export const scenes: Scene[] = [
  { name: 'light', run: showRoundTrip },
  { name: 'dark', colorScheme: 'dark', run: showRoundTrip },
];
