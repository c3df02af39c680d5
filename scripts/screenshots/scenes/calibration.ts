import type { Page } from 'playwright-core';

import {
  dragAndHold,
  openCapture,
  openSampleCalibration,
  pickGalleryPhoto,
  pressButton,
  setDiskFull,
  waitForText,
} from '../actions';
import { SMALL_PHONE_SIZE } from '../openPreview';
import type { Scene, SceneContext } from '../Scene';

/** Drags the handle with the accessibility label `name`, and keeps the pointer down. */
async function holdHandle(page: Page, name: string, deltaX: number, deltaY: number): Promise<void> {
  const handle = page.getByLabel(name, { exact: true });
  await handle.hover();
  const box = await handle.boundingBox();
  if (box === null) {
    throw new Error(`The handle "${name}" is not visible`);
  }
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await dragAndHold(page, start, { x: start.x + deltaX, y: start.y + deltaY });
}

async function dragHandle(page: Page, name: string, deltaX: number, deltaY: number): Promise<void> {
  await holdHandle(page, name, deltaX, deltaY);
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

  await holdHandle(page, 'Corner 1', 5, 3);
  await saveScreenshot('dragging');
  await page.mouse.up();

  await dragHandle(page, 'Corner 1', 0, -160);
  await saveScreenshot('misplaced');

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
  await saveScreenshot('typed-size');
}

async function showManualStates({ page, saveScreenshot }: SceneContext): Promise<void> {
  await takePhoto(page);
  await waitForText(page, 'Card not found');
  await saveScreenshot('not-found');

  await dragHandle(page, 'Corner 1', 190, 40);
  await waitForText(page, 'The corners are crossed');
  await saveScreenshot('crossed');

  await selectSegment(page, 'Ruler');
  await saveScreenshot('ruler-unplaced');

  await pressButton(page, 'Line length');
  await typeLength(page, 'Line length', '2500');
  await saveScreenshot('ruler-invalid');
  await typeLength(page, 'Line length', '120');
  await dragHandle(page, 'Line end 2', 10, -20);
  await saveScreenshot('ruler');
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

  await page.mouse.click(270, 470);
  await saveScreenshot('other-card');
}

const PHONE_SCENES: Scene[] = [
  { name: 'card', run: showCardStates },
  { name: 'paper', scenario: { photo: 'paper' }, run: showPaperStates },
  { name: 'manual', scenario: { photo: 'no-reference' }, run: showManualStates },
];

export const scenes: Scene[] = [
  {
    name: 'exit',
    async run({ page, saveScreenshot }) {
      await openCapture(page);
      await pickGalleryPhoto(page, 'test/fixtures/photo-formats/animated.webp');
      await waitForText(page, 'This image is an animation');
      await saveScreenshot('animation');
      await pickGalleryPhoto(page, 'dev/photos/bracket.jpg');
      await waitForText(page, 'Card found');
      await pressButton(page, 'Part thickness (optional)');
      await typeLength(page, 'Part thickness (optional)', '3');
      await pressButton(page, 'Back');
      await waitForText(page, 'Leave without saving?');
      await saveScreenshot('question');
    },
  },
  ...PHONE_SCENES,
  { name: 'gallery', run: showGalleryStates },
  ...PHONE_SCENES.map((scene) => ({
    ...scene,
    name: `small-${scene.name}`,
    size: SMALL_PHONE_SIZE,
  })),
];
