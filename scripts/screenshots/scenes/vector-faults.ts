import type { Page } from 'playwright-core';

import { openSampleCalibration, pressButton, typeValue, waitForText } from '../actions';
import { damageFiles, runSql, setEngineFault, stallQueries } from '../faultActions';
import { selectTab } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';
import {
  openPhotoEditor,
  openSampleEditor,
  openUncalibratedEditor,
  pressButtons,
} from '../vectorActions';
import { waitForTransitions } from '../waitForTransitions';

/** The empty table in the Trace tab of a 390 × 844 screen. */
const BACKGROUND_POINT = { x: 14, y: 140 };

async function reopenSample(page: Page, applyFault: () => Promise<void>): Promise<void> {
  await pressButton(page, 'Back');
  const card = page.getByRole('button', { name: /^Sample/ }).first();
  await card.waitFor();
  await waitForTransitions(page);
  await applyFault();
  await card.click();
}

async function showFirstTrace({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openSampleCalibration(page);
  await setEngineFault(page, 'traceOutlines', 'stalled');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Tracing outlines…');
  await saveScreenshot('running');
  await pressButton(page, 'Cancel');
  await saveScreenshot('cancelled');
  await setEngineFault(page, 'traceOutlines', 'failing');
  await pressButton(page, 'Trace outlines');
  await waitForText(page, 'Tracing didn’t finish');
  await saveScreenshot('failed');
}

async function showEngineFailures({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openSampleEditor(page);
  await setEngineFault(page, 'traceOutlines', 'failing');
  await pressButton(page, 'Increase Threshold');
  await waitForText(page, 'Tracing didn’t finish');
  await saveScreenshot('retrace');
  await setEngineFault(page, 'updateCutPreview', 'failing');
  await selectTab(page, 'Kerf');
  await typeValue(page, 'Kerf width', '0.2');
  await waitForText(page, 'The cut path couldn’t be updated.');
  await saveScreenshot('cut');
}

async function showStorageFaults({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openSampleEditor(page);
  await reopenSample(page, () => damageFiles(page, 'photo'));
  await waitForText(page, 'The photo is missing');
  await saveScreenshot('missing-photo');
  await reopenSample(page, () => runSql(page, 'ALTER TABLE vector_settings RENAME TO hidden'));
  await waitForText(page, 'This project can’t be opened');
  await saveScreenshot('load-error');
  await runSql(page, 'ALTER TABLE hidden RENAME TO vector_settings');
  await reopenSample(page, () => runSql(page, "UPDATE vector_settings SET details_json = ''"));
  await waitForText(page, 'Its saved data is damaged');
  await saveScreenshot('damaged');
}

async function showLoading({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openSampleEditor(page);
  await reopenSample(page, () => stallQueries(page, 'FROM vector_paths'));
  await page.getByLabel('Opening the project').waitFor();
  await saveScreenshot('loading');
}

async function showSaveFailure({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openSampleEditor(page);
  await selectTab(page, 'Kerf');
  await runSql(page, 'ALTER TABLE vector_paths RENAME TO hidden');
  await typeValue(page, 'Kerf width', '0.2');
  await waitForText(page, 'Try again to save them');
  await saveScreenshot('failed');
}

async function showUnreadablePhoto({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openSampleEditor(page, 'Skip');
  await reopenSample(page, async () => {
    await runSql(page, 'DELETE FROM vector_settings');
    await runSql(page, "UPDATE source_images SET path = path || '.missing'");
  });
  await waitForText(page, 'The photo can’t be opened');
  await saveScreenshot('untraced');
}

async function showCutOffPart({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openUncalibratedEditor(page, 'test/fixtures/photos/cut-off-plate.jpg');
  await waitForText(page, 'The part may be cut off');
  await saveScreenshot('notice');
}

async function showEmptyCutOut({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openPhotoEditor(page, 'test/fixtures/photos/square-100mm.jpg');
  await pressButtons(page, 'Fix the trace', 'Smart cut-out', 'Download');
  await waitForText(page, 'Tap the part');
  await page.mouse.click(BACKGROUND_POINT.x, BACKGROUND_POINT.y);
  await waitForText(page, 'No part found there');
  await saveScreenshot('not-found');
}

/** `cut-out` needs the preview to be started with MODEL_FILE_PATH, or a connection. */
export const scenes: Scene[] = [
  { name: 'first-trace', run: showFirstTrace },
  { name: 'engine', run: showEngineFailures },
  { name: 'storage', run: showStorageFaults },
  { name: 'project', run: showLoading },
  { name: 'save', run: showSaveFailure },
  { name: 'photo', run: showUnreadablePhoto },
  { name: 'edge', run: showCutOffPart },
  { name: 'cut-out', run: showEmptyCutOut },
];
