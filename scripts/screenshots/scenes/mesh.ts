import type { Page } from 'playwright-core';

import {
  createCubeTriangles,
  createTorusTriangles,
  formatAsciiStl,
  type Triangle,
} from '../../../test/support/meshFixtures';
import { openSampleCalibration, pickGalleryPhoto, pressButton, waitForText } from '../actions';
import { SMALL_PHONE_SIZE } from '../openPreview';
import { selectTab } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';

const BLANK_PHOTO = 'test/fixtures/photos/blank.jpg';
const GAP_CENTERS = [
  [5, 31, 10],
  [8, -38, 4],
];
const GAP_RADIUS = 5;
/** Above the STEP limit. */
const BROKEN_TORUS = createTorusTriangles(180, 60).filter(([[x, y, z]]) =>
  GAP_CENTERS.every(([cx, cy, cz]) => Math.hypot(x - cx, y - cy, z - cz) > GAP_RADIUS),
);
const FLAT_SHEET = createCubeTriangles(40).slice(4, 6);

function getViewPhoto(label: string): string {
  return `test/fixtures/views/${label}.jpg`;
}

async function openMeshCapture(page: Page): Promise<void> {
  await pressButton(page, /^Mesh/);
  await waitForText(page, 'New mesh');
}

async function addView(page: Page, path: string, viewCount: number): Promise<void> {
  await pickGalleryPhoto(page, path);
  await waitForText(page, `· ${viewCount} of 5`);
}

async function pickStl(
  page: Page,
  buttonName: string,
  content: string | readonly Triangle[],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  const buffer = Buffer.from(typeof content === 'string' ? content : formatAsciiStl(content));
  await fileChooser.setFiles({ name: 'Sealing ring.stl', mimeType: 'model/stl', buffer });
}

async function calibrateFront(page: Page, buttonName: 'Continue' | 'Skip'): Promise<void> {
  await pressButton(page, 'Continue');
  await waitForText(page, 'Card found');
  await pressButton(page, buttonName);
}

async function removeView(page: Page, name: string): Promise<void> {
  await pressButton(page, name);
  await pressButton(page, 'Remove');
}

async function showViews({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openMeshCapture(page);
  await saveScreenshot('capture-empty');
  await addView(page, getViewPhoto('front'), 1);
  await saveScreenshot('capture-one');
  await addView(page, getViewPhoto('back'), 2);
  await addView(page, BLANK_PHOTO, 3);
  await addView(page, getViewPhoto('right'), 4);
  await addView(page, getViewPhoto('top'), 5);
  await saveScreenshot('capture-maximum');

  await calibrateFront(page, 'Continue');
  await waitForText(page, 'Combining the views');
  await saveScreenshot('combining');
  await waitForText(page, 'Manifold');
  await saveScreenshot('statuses');
  await pressButton(page, 'Left view');
  await saveScreenshot('sheet');
  await pressButton(page, 'Remove');
  await selectTab(page, 'Size');
  await waitForText(page, 'Manifold');
  await saveScreenshot('size');

  await selectTab(page, 'Views');
  await removeView(page, 'Right view');
  await removeView(page, 'Top view');
  await waitForText(page, 'How deep is the part?');
  await saveScreenshot('depth-question');
  await removeView(page, 'Front view');
  await waitForText(page, 'Add the front view');
  await saveScreenshot('front-needed');
}

async function showImport({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openMeshCapture(page);
  await pickStl(page, 'Open STL', 'This is a letter, not a model.');
  await waitForText(page, 'This isn’t an STL file');
  await saveScreenshot('unsupported');
  await pickStl(page, 'Open STL', BROKEN_TORUS);
  await waitForText(page, 'open edges');
  await saveScreenshot('size');
  await selectTab(page, 'Check');
  await saveScreenshot('broken');

  await pressButton(page, 'Export');
  await waitForText(page, 'Export a broken mesh?');
  await saveScreenshot('export-question');
  await pressButton(page, 'Export anyway');
  await page.getByRole('radio', { name: 'STEP' }).click();
  await saveScreenshot('step-limit');
  await pressButton(page, 'Close');

  await pressButton(page, 'Repair');
  await waitForText(page, 'Repaired and ready to print');
  await saveScreenshot('repaired');
  await selectTab(page, 'Size');
  await pickStl(page, 'Replace file', FLAT_SHEET);
  await pressButton(page, '4 open edges');
  await pressButton(page, 'Repair');
  await waitForText(page, 'Still broken');
  await saveScreenshot('still-broken');
}

async function showExtrusion({ page, saveScreenshot }: SceneContext): Promise<void> {
  await saveScreenshot('home');
  await openSampleCalibration(page);
  await pressButton(page, 'Continue');
  await waitForText(page, /\d+ contours/);
  await saveScreenshot('vector');
  await pressButton(page, 'Make 3D');
  await saveScreenshot('make-3d');
  await pressButton(page, 'Create mesh project');
  await waitForText(page, 'Manifold');
  await pressButton(page, 'Extrusion depth');
  await page.getByRole('textbox').fill('14');
  await pressButton(page, 'Apply');
  await waitForText(page, '14.0');
  await waitForText(page, 'Manifold');
  await saveScreenshot('depth');
  await selectTab(page, 'Print');
  await saveScreenshot('print');
  await selectTab(page, 'Depth');
  await pressButton(page, 'Edit outline');
  await saveScreenshot('outline');
}

async function showUncalibrated({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openMeshCapture(page);
  await saveScreenshot('capture');
  await addView(page, getViewPhoto('front'), 1);
  await calibrateFront(page, 'Skip');
  await waitForText(page, 'Manifold');
  await saveScreenshot('depth');
  await selectTab(page, 'Views');
  await saveScreenshot('views');
  await selectTab(page, 'Print');
  await saveScreenshot('print');
  await pressButton(page, 'Back');
  await saveScreenshot('home');
}

const JOURNEYS = { views: showViews, import: showImport, extrusion: showExtrusion };

export const scenes: Scene[] = [
  ...Object.entries(JOURNEYS).flatMap(([name, run]): Scene[] => [
    { name, run },
    { name: `dark-${name}`, colorScheme: 'dark', run },
    { name: `small-${name}`, size: SMALL_PHONE_SIZE, run },
  ]),
  { name: 'uncalibrated', scenario: { camera: 'denied' }, run: showUncalibrated },
];
