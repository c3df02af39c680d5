import type { Page } from 'playwright-core';

import {
  openSampleCalibration,
  pickGalleryPhoto,
  pressButton,
  setDiskFull,
  waitForText,
} from '../actions';
import { setEngineFault } from '../faultActions';
import type { Scene, SceneContext } from '../Scene';

/** A point on the sample gasket in the Trace tab of a 390 × 844 screen. */
const GASKET_POINT = { x: 280, y: 400 };

/** A point on the empty table, from the top left of the front view's photo. */
const BACKGROUND_POINT = { x: 30, y: 30 };

async function openModelFiles(page: Page): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Model files');
}

async function openCutOut(page: Page): Promise<void> {
  await openSampleCalibration(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Fix the trace');
}

async function showDownload({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openModelFiles(page);
  await saveScreenshot('absent');
  await pressButton(page, 'Download');
  await waitForText(page, 'Downloading, 1.2');
  await saveScreenshot('downloading');
  await pressButton(page, 'Pause');
  await waitForText(page, 'Paused at');
  await saveScreenshot('paused');
  await pressButton(page, 'Resume');
  await waitForText(page, 'Ready');
  await saveScreenshot('ready');
  await pressButton(page, 'Back');
  await saveScreenshot('settings');
}

async function showFailures({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openModelFiles(page);
  await pressButton(page, 'Download');
  await waitForText(page, 'Damaged download');
  await saveScreenshot('failed');
  await setDiskFull(page, true);
  await pressButton(page, 'Try again');
  await waitForText(page, 'Not enough storage');
  await saveScreenshot('storage-full');
}

async function showCutOut({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openCutOut(page);
  await pressButton(page, 'Smart cut-out');
  await saveScreenshot('download-required');
  await pressButton(page, 'Download');
  await waitForText(page, 'Tap the part');
  await saveScreenshot('waiting');
  await setEngineFault(page, 'findPartGuide', 'stalled');
  await page.mouse.click(GASKET_POINT.x, GASKET_POINT.y);
  await waitForText(page, 'Finding the part');
  await saveScreenshot('running');
  await setEngineFault(page, 'findPartGuide', 'failing');
  await page.mouse.click(GASKET_POINT.x, GASKET_POINT.y);
  await waitForText(page, 'Smart cut-out stopped');
  await saveScreenshot('failed');
  await setEngineFault(page, 'findPartGuide', null);
  await page.mouse.click(GASKET_POINT.x, GASKET_POINT.y);
  await waitForText(page, 'Tap another part');
  await saveScreenshot('found');
}

async function showOfflineCutOut({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openCutOut(page);
  await pressButton(page, 'Smart cut-out');
  await pressButton(page, 'Download');
  await waitForText(page, 'Can’t reach the server');
  await saveScreenshot('cut-out');
}

async function showViewCutOut({ page, saveScreenshot }: SceneContext): Promise<void> {
  await pressButton(page, /^Mesh/);
  for (const [index, label] of ['front', 'back'].entries()) {
    await pickGalleryPhoto(page, `test/fixtures/views/${label}.jpg`);
    await waitForText(page, `· ${index + 1} of 5`);
  }
  await pressButton(page, 'Continue');
  await waitForText(page, 'Card found');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Front view');
  await pressButton(page, 'Smart cut-out');
  await saveScreenshot('download-required');
  await pressButton(page, 'Download');
  await waitForText(page, 'Tap the part');
  await saveScreenshot('waiting');
  await setEngineFault(page, 'findPartGuide', 'stalled');
  await pressButton(page, 'Photo');
  await waitForText(page, 'Finding the part');
  await saveScreenshot('running');
  await setEngineFault(page, 'findPartGuide', null);
  await waitForText(page, 'This outline is rough');
  await saveScreenshot('result');
  await page
    .getByRole('button', { name: 'Photo', exact: true })
    .click({ position: BACKGROUND_POINT });
  await waitForText(page, 'No part found there');
  await saveScreenshot('not-found');
}

/** Start the preview with MODEL_FILE_PATH, so that these scenes need no connection. */
export const scenes: Scene[] = [
  { name: 'download', scenario: { download: 'slow' }, run: showDownload },
  { name: 'damaged', scenario: { download: 'damaged' }, run: showFailures },
  { name: 'cut-out', run: showCutOut },
  { name: 'view', run: showViewCutOut },
  { name: 'offline', scenario: { network: 'offline' }, run: showOfflineCutOut },
];
