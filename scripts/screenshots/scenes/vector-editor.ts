import type { Page } from 'playwright-core';

import { dragAndHold, pressButton, setDiskFull, typeValue, waitForText } from '../actions';
import { setEngineFault } from '../faultActions';
import { selectTab } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';
import {
  chooseOption,
  openSampleEditor,
  openUncalibratedEditor,
  pressButtons,
} from '../vectorActions';
import { waitForTransitions } from '../waitForTransitions';

/** Where the Nodes tab of a 390 × 844 screen centres a selected node that was out of view. */
const FRAME_CENTER = { x: 185, y: 330 };
const EMPTY_POINT = { x: 16, y: 140 };
const CAMERA_DURATION_MS = 600;

async function holdSlider(page: Page, distance: number): Promise<void> {
  await waitForTransitions(page);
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
  await openSampleEditor(page);
  await saveScreenshot('trace');
  await selectTab(page, 'Contours');
  await pressButton(page, 'Contour 4');
  await page.getByRole('switch').click();
  await saveScreenshot('contour-off');
  await pressButton(page, 'Contour 2');
  await saveScreenshot('contours');
  await page.mouse.click(EMPTY_POINT.x, EMPTY_POINT.y);
  await waitForText(page, 'Pick a contour');
  await saveScreenshot('no-contour');
  await selectTab(page, 'Nodes');
  await saveScreenshot('no-node');
  await pressButton(page, 'Next node');
  await saveScreenshot('nodes');
  await pressButton(page, 'Bend');
  await saveScreenshot('bend');
  await pressButton(page, 'Cancel');
  await selectTab(page, 'Kerf');
  await saveScreenshot('no-kerf');
  await typeValue(page, 'Kerf width', '0,2');
  await saveScreenshot('kerf');
}

async function showNodeGestures({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openSampleEditor(page);
  await selectTab(page, 'Nodes');
  await page.waitForTimeout(CAMERA_DURATION_MS);
  await pinchCanvas(page, 3);
  await pressButton(page, 'Next node');
  await page.waitForTimeout(CAMERA_DURATION_MS);
  await dragAndHold(page, FRAME_CENTER, { x: FRAME_CENTER.x + 40, y: FRAME_CENTER.y - 50 });
  await saveScreenshot('dragging');
  await page.mouse.up();
  await pressButton(page, 'Zoom to fit');
  await page.waitForTimeout(CAMERA_DURATION_MS);
  await page.mouse.dblclick(FRAME_CENTER.x + 60, FRAME_CENTER.y, { delay: 30 });
  await saveScreenshot('double-tapped');
  await pressButton(page, 'Zoom to fit');
  await selectTab(page, 'Trace');
  await pressButton(page, 'Increase Threshold');
  await waitForText(page, 'Trace again?');
  await saveScreenshot('confirmation');
}

async function showTraceTools({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openSampleEditor(page);
  await holdSlider(page, 40);
  await saveScreenshot('threshold');
  await page.mouse.up();
  await pressButton(page, 'Fix the trace');
  await chooseOption(page, 'Erase');
  await page.waitForTimeout(CAMERA_DURATION_MS);
  await setEngineFault(page, 'traceOutlines', 'stalled');
  await dragAndHold(page, { x: 50, y: 260 }, { x: 190, y: 320 });
  await page.mouse.up();
  await saveScreenshot('painted');
  await setEngineFault(page, 'traceOutlines', null);
  await page.getByLabel('Tracing again').waitFor({ state: 'hidden' });
  await pressButtons(page, 'Zoom to fit', 'Pick with buttons');
  await saveScreenshot('cursor');
  await pressButtons(page, 'Remove all fixes', 'Done', 'Show photo');
  await saveScreenshot('photo');
  await pressButton(page, 'Show photo');
  await typeValue(page, 'Threshold', '255');
  await waitForText(page, 'No outline found');
  await saveScreenshot('no-outline');
}

async function showWarnings({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openSampleEditor(page, 'Skip');
  await pressButton(page, 'Smoothing');
  await saveScreenshot('uncalibrated');
  await selectTab(page, 'Kerf');
  await saveScreenshot('uncalibrated-kerf');
  await pressButtons(page, 'Calibrate', 'Continue');
  await waitForText(page, 'Kerf width');
  await setDiskFull(page, true);
  await pressButton(page, 'Increase Kerf width');
  await waitForText(page, 'Not enough storage');
  await saveScreenshot('storage-full');
  await pressButton(page, 'Back');
  await waitForText(page, 'Leave without saving?');
  await saveScreenshot('leaving');
}

/** Shrinks the sample's smallest hole by moving one of its two nodes, so that a kerf collapses it. */
async function showCollapse({ page, saveScreenshot }: SceneContext): Promise<void> {
  const readField = async (label: string): Promise<number> => {
    const field = page.getByRole('button', { name: label, exact: true });
    return parseFloat((await field.getAttribute('aria-valuetext')) ?? '');
  };
  await openSampleEditor(page);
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

async function showSketch({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openUncalibratedEditor(page, 'test/fixtures/photos/pen-stroke.jpg');
  await pressButton(page, 'Fix the trace');
  await chooseOption(page, 'Sketch');
  await page.getByLabel('Tracing again').waitFor({ state: 'hidden' });
  await saveScreenshot('centreline');
}

export const scenes: Scene[] = [
  { name: 'tabs', run: showTabs },
  { name: 'gestures', run: showNodeGestures },
  { name: 'tools', run: showTraceTools },
  { name: 'sketch', run: showSketch },
  { name: 'warnings', run: showWarnings },
  { name: 'collapse', run: showCollapse },
];
