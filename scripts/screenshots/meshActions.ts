import type { Page } from 'playwright-core';

import { createTorusTriangles, formatAsciiStl } from '../../test/support/meshFixtures';
import { pickGalleryPhoto, pressButton, waitForText } from './actions';

const GAP_CENTERS = [
  [5, 31, 10],
  [8, -38, 4],
];
const GAP_RADIUS = 5;
/** Covers the last autosave and the preview's write to IndexedDB. */
const PERSISTENCE_DELAY_MS = 2000;

/** Above the STEP limit. */
export const BROKEN_TORUS = formatAsciiStl(
  createTorusTriangles(180, 60).filter(([[x, y, z]]) =>
    GAP_CENTERS.every(([cx, cy, cz]) => Math.hypot(x - cx, y - cy, z - cz) > GAP_RADIUS),
  ),
);

export const BLANK_PHOTO = 'test/fixtures/photos/blank.jpg';

export function getViewPhoto(label: string): string {
  return `test/fixtures/views/${label}.jpg`;
}

export async function openMeshCapture(page: Page): Promise<void> {
  await pressButton(page, /^Mesh/);
  await waitForText(page, 'New mesh');
}

/** Picks the photo at `path`, and waits until the project has `viewCount` views. */
export async function addView(page: Page, path: string, viewCount: number): Promise<void> {
  await pickGalleryPhoto(page, path);
  await waitForText(page, `${viewCount} of 5`);
}

export async function pickStl(
  page: Page,
  buttonName: string,
  content: string | Uint8Array,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  const buffer = Buffer.from(content);
  await fileChooser.setFiles({ name: 'Sealing ring.stl', mimeType: 'model/stl', buffer });
}

/** From the empty Home, adds the photos at `paths` in the order of the view slots, and opens the editor. */
export async function createPhotoProject(
  page: Page,
  paths: readonly string[],
  calibrationButtonName: 'Continue' | 'Skip' = 'Continue',
): Promise<void> {
  await openMeshCapture(page);
  for (const [index, path] of paths.entries()) {
    await addView(page, path, index + 1);
  }
  await pressButton(page, 'Continue');
  await waitForText(page, 'Card found');
  await pressButton(page, calibrationButtonName);
}

export async function removeView(page: Page, name: string): Promise<void> {
  await pressButton(page, name);
  await pressButton(page, 'Remove');
}

/** Restarts the app, which empties the engine's caches, and opens the only project. */
export async function reopenProject(page: Page, name: string | RegExp = /^Part/): Promise<void> {
  await pressButton(page, 'Back');
  await page.waitForTimeout(PERSISTENCE_DELAY_MS);
  await page.reload();
  await pressButton(page, name);
}
