import type { Page } from 'playwright-core';

import {
  dragAndHold,
  openCapture,
  openSampleCalibration,
  pickGalleryPhoto,
  pressButton,
  setDiskFull,
  waitForSpinner,
  waitForText,
} from '../actions';
import { damageFiles, setDatabaseUnreadable, setEngineFault, stallQueries } from '../faultActions';
import type { Scene, SceneContext } from '../Scene';
import { openSampleEditor } from '../vectorActions';
import { waitForTransitions } from '../waitForTransitions';

async function findHandleCenter(page: Page, name: string): Promise<{ x: number; y: number }> {
  const handle = page.getByLabel(name, { exact: true });
  await handle.hover();
  const box = await handle.boundingBox();
  if (box === null) {
    throw new Error(`The handle "${name}" is not visible`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drags the handle with the accessibility label `name`. */
async function dragHandle(page: Page, name: string, deltaX: number, deltaY: number): Promise<void> {
  const start = await findHandleCenter(page, name);
  await dragAndHold(page, start, { x: start.x + deltaX, y: start.y + deltaY });
  await page.mouse.up();
}

async function selectSegment(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

async function typeLength(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name }).fill(text);
  await pressButton(page, 'Apply');
}

async function takePhoto(page: Page): Promise<void> {
  await openCapture(page);
  await pressButton(page, 'Take photo');
}

async function showCardStates({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openSampleCalibration(page);
  await saveScreenshot('found');

  await pressButton(page, /^Part thickness/);
  await saveScreenshot('thickness');
  await pressButton(page, 'Paper-thin');

  await page.getByLabel('Corner 1', { exact: true }).click();
  await waitForText(page, 'Tap where this corner belongs');
  await saveScreenshot('corner-selected');

  await dragHandle(page, 'Corner 1', 0, -160);
  await saveScreenshot('misplaced');

  await pressButton(page, 'Back');
  await saveScreenshot('exit-question');
  await pressButton(page, 'Keep editing');

  await pressButton(page, 'Reset');
  await setDiskFull(page, true);
  await pressButton(page, 'Continue');
  await waitForText(page, 'Not enough storage');
  await saveScreenshot('storage-full');
}

async function showPaperStates({ page, saveScreenshot }: SceneContext): Promise<void> {
  await takePhoto(page);
  await waitForText(page, 'Paper found');
  await saveScreenshot('found');

  await selectSegment(page, 'Other size');
  await pressButton(page, 'Width');
  await typeLength(page, 'Width', '200');
  await typeLength(page, 'Height', '200');
  await saveScreenshot('typed-size');
}

async function showManualStates({ page, saveScreenshot }: SceneContext): Promise<void> {
  await takePhoto(page);
  await waitForText(page, 'Card not found');
  await saveScreenshot('not-found');

  await dragHandle(page, 'Corner 1', 190, 40);
  await waitForText(page, 'The corners are crossed');
  await saveScreenshot('crossed');

  await selectSegment(page, 'Paper');
  await saveScreenshot('paper-not-found');

  await selectSegment(page, 'Ruler');
  await saveScreenshot('ruler-unplaced');

  await pressButton(page, 'Line length');
  await typeLength(page, 'Line length', '2500');
  await saveScreenshot('ruler-invalid');
  await typeLength(page, 'Line length', '120');
  await dragHandle(page, 'Line end 2', 10, -20);
  await saveScreenshot('ruler');
}

async function showInvalidStates({ page, saveScreenshot }: SceneContext): Promise<void> {
  await takePhoto(page);
  await waitForText(page, 'Card not found');
  await dragHandle(page, 'Corner 1', 120, 75);
  await waitForText(page, 'One corner points inward');
  await saveScreenshot('concave');

  await selectSegment(page, 'Ruler');
  await waitForTransitions(page);
  const start = await findHandleCenter(page, 'Line end 1');
  const end = await findHandleCenter(page, 'Line end 2');
  await dragHandle(page, 'Line end 2', start.x - end.x, 0);
  await waitForText(page, 'The line is too short');
  await saveScreenshot('too-short');

  await dragHandle(page, 'Line end 2', 150, 0);
  await pressButton(page, 'Line length');
  await typeLength(page, 'Line length', '20');
  await pressButton(page, /^Part thickness/);
  await typeLength(page, 'Part thickness', '200');
  await waitForText(page, 'The part can’t be this thick');
  await saveScreenshot('too-thick');
}

async function showGalleryStates({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openCapture(page);
  await pickGalleryPhoto(page, 'test/fixtures/photos/blank.jpg');
  await waitForText(page, 'This photo is blank');
  await saveScreenshot('blank');

  await pressButton(page, 'Retake');
  await pickGalleryPhoto(page, 'test/fixtures/photos/two-cards.jpg');
  await waitForText(page, 'Card found');
  await saveScreenshot('two-cards');
}

async function showPlainCard({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openCapture(page);
  await pickGalleryPhoto(page, 'test/fixtures/photos/plain-card.jpg');
  await waitForText(page, 'more than one size');
  await saveScreenshot('several-sizes');
}

async function showDetectionStates({ page, saveScreenshot }: SceneContext): Promise<void> {
  await setEngineFault(page, 'detectReferences', 'stalled');
  await takePhoto(page);
  await waitForText(page, 'Looking for a card or sheet');
  await saveScreenshot('running');
  await setEngineFault(page, 'detectReferences', 'failing');
  await waitForText(page, 'The search didn’t finish');
  await saveScreenshot('failed');

  await setEngineFault(page, 'detectReferences', 'stalled');
  await pressButton(page, 'Try again');
  await pressButton(page, 'Cancel');
  await saveScreenshot('cancelled');
}

async function showEditorStates({ page, saveScreenshot }: SceneContext): Promise<void> {
  const openCalibration = (): Promise<void> => pressButton(page, /^Sample gasket, /);
  await openSampleCalibration(page);
  await pressButton(page, 'Continue');
  await page.getByLabel('Type the width').click();
  await typeLength(page, 'Overall width', '100');
  await openCalibration();
  await pressButton(page, /^Part thickness/);
  await pressButton(page, 'Paper-thin');
  await pressButton(page, 'Continue');
  await saveScreenshot('typed-scale-question');
  await pressButton(page, 'Keep my size');

  await setDatabaseUnreadable(page, true);
  await openCalibration();
  await waitForText(page, 'The project’s data couldn’t be read');
  await saveScreenshot('load-failed');
}

async function showUnreadablePhoto({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openSampleCalibration(page);
  await pressButton(page, 'Back');
  await damageFiles(page, 'photo');
  await pressButton(page, 'Sample gasket');
  await waitForText(page, 'Its file is missing or damaged');
  await saveScreenshot('photo');
}

async function showReopenedStates({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openSampleEditor(page);
  await pressButton(page, 'Back');
  await waitForTransitions(page);
  await damageFiles(page, 'photo');
  await pressButton(page, 'Sample gasket');
  await pressButton(page, /^Sample gasket, /);
  await waitForText(page, 'Your drawing keeps its current size');
  await saveScreenshot('unreadable-photo');

  await pressButton(page, 'Back to editor');
  await stallQueries(page, 'FROM vector_settings');
  await pressButton(page, /^Sample gasket, /);
  await waitForSpinner(page, 'Opening the photo');
  await saveScreenshot('loading');
}

export const scenes: Scene[] = [
  { name: 'card', run: showCardStates },
  { name: 'paper', scenario: { photo: 'paper' }, run: showPaperStates },
  { name: 'manual', scenario: { photo: 'no-reference' }, run: showManualStates },
  { name: 'invalid', scenario: { photo: 'no-reference' }, run: showInvalidStates },
  { name: 'gallery', run: showGalleryStates },
  { name: 'plain-card', run: showPlainCard },
  { name: 'detection', run: showDetectionStates },
  { name: 'editor', run: showEditorStates },
  { name: 'unreadable', run: showUnreadablePhoto },
  { name: 'reopened', run: showReopenedStates },
];
