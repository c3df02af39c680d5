import type { Page } from 'playwright-core';

import {
  dragAndHold,
  openSampleCalibration,
  pressButton,
  setDiskFull,
  typeValue,
  waitForText,
} from '../actions';
import { SMALL_PHONE_SIZE } from '../openPreview';
import { selectTab } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';

/** Where the Nodes tab of a 390 × 844 screen centres a selected node that was out of view. */
const FRAME_CENTER = { x: 185, y: 356 };
const CAMERA_DURATION_MS = 600;

async function openEditor(page: Page, calibrationButton = 'Continue'): Promise<void> {
  await openSampleCalibration(page);
  await pressButton(page, calibrationButton);
  await waitForText(page, 'Threshold');
}

async function holdSlider(page: Page, distance: number): Promise<void> {
  const box = await page.getByRole('slider').boundingBox();
  if (!box) {
    throw new Error('No slider is visible');
  }
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await dragAndHold(page, start, { ...start, x: start.x + distance });
}

/** Spreads two touch points around `FRAME_CENTER` by `factor`. */
async function pinchCanvas(page: Page, factor: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const createTouchPoints = (radius: number): { x: number; y: number; id: number }[] =>
    [-1, 1].map((side, id) => ({ x: FRAME_CENTER.x + side * radius, y: FRAME_CENTER.y, id }));
  const radii = [0, 0.2, 0.4, 0.6, 0.8, 1].map((fraction) => 40 * (1 + (factor - 1) * fraction));
  for (const [index, radius] of radii.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: createTouchPoints(radius),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function showTabs({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openEditor(page);
  await saveScreenshot('trace');
  await selectTab(page, 'Contours');
  await pressButton(page, 'Contour 4');
  await page.getByRole('switch').click();
  await pressButton(page, 'Contour 2');
  await saveScreenshot('contours');
  await selectTab(page, 'Nodes');
  await pressButton(page, 'Next node');
  await saveScreenshot('nodes');
  await selectTab(page, 'Kerf');
  await typeValue(page, 'Kerf width', '0,2');
  await saveScreenshot('kerf');
}

async function showNodeGestures({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openEditor(page);
  await selectTab(page, 'Nodes');
  await page.waitForTimeout(CAMERA_DURATION_MS);
  await pinchCanvas(page, 3);
  await saveScreenshot('pinched');
  await pressButton(page, 'Next node');
  await page.waitForTimeout(CAMERA_DURATION_MS);
  await dragAndHold(page, FRAME_CENTER, { x: FRAME_CENTER.x + 40, y: FRAME_CENTER.y - 50 });
  await saveScreenshot('dragging');
  await page.mouse.up();
  await saveScreenshot('moved');
  await pressButton(page, 'X');
  await saveScreenshot('typing');
  await pressButton(page, 'Cancel');
  await page.mouse.dblclick(60, 200, { delay: 30 });
  await saveScreenshot('fitted');
  await selectTab(page, 'Trace');
  await holdSlider(page, -30);
  await page.mouse.up();
  await waitForText(page, 'Trace again?');
  await saveScreenshot('confirmation');
}

async function showTraceTools({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openEditor(page);
  await holdSlider(page, 40);
  await saveScreenshot('threshold');
  await page.mouse.up();
  await pressButton(page, 'Fix the trace');
  await page.getByRole('radio', { name: 'Erase' }).click();
  await dragAndHold(page, { x: 50, y: 260 }, { x: 190, y: 320 });
  await saveScreenshot('painting');
  await page.mouse.up();
  await page.getByRole('button', { name: 'Remove all fixes' }).waitFor();
  await page.waitForTimeout(CAMERA_DURATION_MS);
  await saveScreenshot('erased');
  await pressButton(page, 'Remove all fixes');
  await pressButton(page, 'Done');
  await pressButton(page, 'Show photo');
  await saveScreenshot('photo');
  await pressButton(page, 'Show photo');
  await typeValue(page, 'Threshold', '255');
  await waitForText(page, 'No outline found');
  await saveScreenshot('no-outline');
}

async function showWarnings({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openEditor(page, 'Skip');
  await pressButton(page, 'Smoothing');
  await saveScreenshot('uncalibrated');
  await selectTab(page, 'Kerf');
  await saveScreenshot('uncalibrated-kerf');
  await pressButton(page, 'Calibrate');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Kerf width');
  await saveScreenshot('recalibrated');
  await setDiskFull(page, true);
  await pressButton(page, 'Increase Kerf width');
  await waitForText(page, 'Not enough storage');
  await saveScreenshot('storage-full');
  await pressButton(page, 'Back');
  await waitForText(page, 'Leave without saving?');
  await saveScreenshot('leaving');
}

async function showProgress({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openSampleCalibration(page);
  await pressButton(page, 'Continue');
  await waitForText(page, 'Tracing outlines…');
  await pressButton(page, 'Cancel');
  await saveScreenshot('cancelled');
  await pressButton(page, 'Trace outlines');
  await saveScreenshot('tracing');
}

/** Shrinks the sample's smallest hole by moving one of its two nodes, so that a kerf collapses it. */
async function showCollapse({ page, saveScreenshot }: SceneContext): Promise<void> {
  const readField = async (label: string): Promise<number> => {
    const field = page.getByRole('button', { name: label, exact: true });
    return parseFloat((await field.getAttribute('aria-valuetext')) ?? '');
  };
  await openEditor(page);
  await selectTab(page, 'Nodes');
  await pressButton(page, 'Next node');
  await pressButton(page, 'Previous node');
  const [x, y] = [await readField('X'), await readField('Y')];
  await pressButton(page, 'Previous node');
  await typeValue(page, 'X', (x + 1.6).toFixed(2));
  await typeValue(page, 'Y', y.toFixed(2));
  await selectTab(page, 'Kerf');
  await typeValue(page, 'Kerf width', '1.8');
  await waitForText(page, '1 contour switched off');
  await saveScreenshot('kerf');
}

export const scenes: Scene[] = [
  { name: 'light', run: showTabs },
  { name: 'dark', colorScheme: 'dark', run: showTabs },
  { name: 'small', size: SMALL_PHONE_SIZE, run: showTabs },
  { name: 'gestures', run: showNodeGestures },
  { name: 'tools', run: showTraceTools },
  { name: 'warnings', colorScheme: 'dark', run: showWarnings },
  { name: 'collapse', colorScheme: 'dark', run: showCollapse },
  { name: 'progress', colorScheme: 'dark', scenario: { engine: 'slow' }, run: showProgress },
];
