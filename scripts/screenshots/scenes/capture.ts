import { readFileSync } from 'node:fs';

import {
  openCapture,
  openSampleCalibration,
  pickGalleryPhoto,
  pressButton,
  setDiskFull,
  waitForText,
} from '../actions';
import { damageFiles, setDatabaseUnreadable, setEngineFault } from '../faultActions';
import { addView, BROKEN_TORUS, getViewPhoto, openMeshCapture, pickStl } from '../meshActions';
import { LANDSCAPE_SIZE } from '../openPreview';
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

async function showTiltedStates({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openCapture(page);
  await saveScreenshot('guide');
  await setEngineFault(page, 'preparePhoto', 'stalled');
  await pressButton(page, 'Take photo');
  await waitForText(page, 'Preparing the photo');
  await saveScreenshot('importing');
}

async function showRetake({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openSampleCalibration(page);
  await pressButton(page, 'Back');
  await damageFiles(page, 'photo');
  await pressButton(page, 'Sample gasket');
  await pressButton(page, 'Retake');
  await waitForText(page, 'Retake photo');
  await saveScreenshot('title');
}

async function showObstacle({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openCapture(page);
  await saveScreenshot('explanation');
}

async function showDeniedStates(context: SceneContext): Promise<void> {
  const { page, saveScreenshot } = context;
  await showObstacle(context);
  await pickGalleryPhoto(page, 'package.json');
  await waitForText(page, 'This file type isn’t supported');
  await saveScreenshot('unsupported-file');

  await pressButton(page, 'Close');
  await openMeshCapture(page);
  await saveScreenshot('mesh');
}

async function showViews({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openMeshCapture(page);
  await saveScreenshot('empty');
  await addView(page, getViewPhoto('front'), 1);
  await saveScreenshot('one');
  for (const [index, label] of ['back', 'left', 'right', 'top'].entries()) {
    await addView(page, getViewPhoto(label), index + 2);
  }
  await saveScreenshot('maximum');

  await pressButton(page, 'Front view');
  await saveScreenshot('sheet');
  await pressButton(page, 'Remove');
  await waitForText(page, 'Add the front view');
  await saveScreenshot('front-needed');

  await setDatabaseUnreadable(page, true);
  await pressButton(page, 'Top view');
  await pressButton(page, 'Remove');
  await waitForText(page, 'Couldn’t load your views');
  await saveScreenshot('load-failed');
}

async function showStlImport({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openMeshCapture(page);
  await pickStl(page, 'Open STL', 'This is a letter, not a model.');
  await waitForText(page, 'This isn’t an STL file');
  await saveScreenshot('unsupported');
  await setEngineFault(page, 'checkMesh', 'stalled');
  await pickStl(page, 'Open STL', BROKEN_TORUS);
  await waitForText(page, 'Reading the model');
  await saveScreenshot('reading');
}

async function showLandscape({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openCapture(page);
  await saveScreenshot('vector');
  await pressButton(page, 'Close');
  await openMeshCapture(page);
  await saveScreenshot('mesh');
}

export const scenes: Scene[] = [
  { name: 'camera', run: showCameraStates },
  { name: 'tilted', scenario: { tilt: 'tilted' }, run: showTiltedStates },
  { name: 'retake', scenario: { tilt: 'tilted' }, run: showRetake },
  { name: 'prompt', scenario: { camera: 'prompt-dismissed' }, run: showObstacle },
  { name: 'failing', scenario: { camera: 'failing' }, run: showObstacle },
  { name: 'denied', scenario: { camera: 'denied' }, run: showDeniedStates },
  { name: 'views', run: showViews },
  { name: 'landscape', size: LANDSCAPE_SIZE, scenario: { tilt: 'tilted' }, run: showLandscape },
  { name: 'stl', run: showStlImport },
];
