import { readFileSync } from 'node:fs';

import { openCapture, pickGalleryPhoto, pressButton, setDiskFull, waitForText } from '../actions';
import { SMALL_PHONE_SIZE } from '../openPreview';
import type { Scene, SceneContext } from '../Scene';

const TRUNCATED_PHOTO = {
  name: 'truncated.jpg',
  mimeType: 'image/jpeg',
  buffer: readFileSync('assets/samples/gasket.jpg').subarray(0, 100_000),
};

async function showCameraStates({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openCapture(page);
  await waitForText(page, 'Level');
  await saveScreenshot('level');

  await pressButton(page, 'Torch');
  await pickGalleryPhoto(page, TRUNCATED_PHOTO);
  await waitForText(page, 'This photo is incomplete');
  await saveScreenshot('truncated-photo');

  await setDiskFull(page, true);
  await pressButton(page, 'Take photo');
  await waitForText(page, 'Not enough storage');
  await saveScreenshot('storage-full');
}

async function showDeniedStates({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openCapture(page);
  await saveScreenshot('explanation');

  await pickGalleryPhoto(page, 'package.json');
  await waitForText(page, 'This file type isn’t supported');
  await saveScreenshot('unsupported-file');
}

export const scenes: Scene[] = [
  { name: 'camera', run: showCameraStates },
  { name: 'small-camera', size: SMALL_PHONE_SIZE, run: showCameraStates },
  { name: 'denied', scenario: { camera: 'denied' }, run: showDeniedStates },
  {
    name: 'small-denied',
    size: SMALL_PHONE_SIZE,
    scenario: { camera: 'denied' },
    run: showDeniedStates,
  },
  {
    name: 'failing',
    scenario: { camera: 'failing' },
    async run({ page, saveScreenshot }) {
      await openCapture(page);
      await saveScreenshot('explanation');
    },
  },
  {
    name: 'slow',
    scenario: { engine: 'slow', tilt: 'tilted' },
    async run({ page, saveScreenshot }) {
      await openCapture(page);
      await saveScreenshot('tilted');
      await pressButton(page, 'Take photo');
      await saveScreenshot('importing');
      await waitForText(page, 'Looking for a card or sheet');
      await saveScreenshot('detecting');
    },
  },
];
