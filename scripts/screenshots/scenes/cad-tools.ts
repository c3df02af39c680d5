import type { Page } from 'playwright-core';

import { computeBounds, getBoundsCenter } from '../../../src/core/geometry/bounds';
import type { Contour } from '../../../src/core/geometry/contour';
import type { Point } from '../../../src/core/geometry/point';
import {
  BROKEN_BRACKET,
  BROKEN_BRACKET_PHOTO_PATH,
  INTACT_BRACKET,
} from '../../../test/support/bracketShape';
import {
  dragAndHold,
  openCapture,
  pickGalleryPhoto,
  pressButton,
  typeValue,
  waitForText,
} from '../actions';
import { SMALL_PHONE_SIZE } from '../openPreview';
import { selectTab } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';

/** The area into which a 390 × 844 screen fits the drawing. */
const FRAME = { left: 42, top: 176, width: 286, toolbarGap: 28 };
const CAMERA_DURATION_MS = 700;
/** A tap is reported once it cannot be the first of a double tap. */
const TAP_DELAY_MS = 500;

async function openBracket(page: Page): Promise<void> {
  await openCapture(page);
  await pickGalleryPhoto(page, BROKEN_BRACKET_PHOTO_PATH);
  await waitForText(page, 'Card found');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Threshold');
}

async function openTool(page: Page, name: string): Promise<void> {
  await selectTab(page, 'Contours');
  await pressButton(page, 'Tools');
  await pressButton(page, name);
}

async function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name }).last().click();
}

/** Returns the screen position of a point of `shape`, which is fitted above the toolbar. */
async function locatePoint(page: Page, shape: readonly Contour[], { x, y }: Point): Promise<Point> {
  await page.waitForTimeout(CAMERA_DURATION_MS);
  const undoButton = await page.getByRole('button', { name: 'Undo' }).boundingBox();
  if (!undoButton) {
    throw new Error('The toolbar is not visible');
  }
  const bounds = computeBounds(shape);
  const scale = FRAME.width / bounds.width;
  const frameCenterY = (FRAME.top + undoButton.y - FRAME.toolbarGap) / 2;
  return {
    x: FRAME.left + (x - bounds.minX) * scale,
    y: frameCenterY - (y - getBoundsCenter(bounds).y) * scale,
  };
}

async function tapBracket(page: Page, x: number, y: number, shape = INTACT_BRACKET): Promise<void> {
  const point = await locatePoint(page, shape, { x, y });
  await page.mouse.click(point.x, point.y);
  await page.waitForTimeout(TAP_DELAY_MS);
}

async function mirrorBracket({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openTool(page, 'Mirror repair');
  await waitForText(page, 'The blue side is kept');
  await saveScreenshot('mirror');
  await pressButton(page, 'Mirror');
}

async function showRepair(context: SceneContext): Promise<void> {
  const { page, saveScreenshot } = context;
  await openBracket(page);
  await saveScreenshot('trace');
  await mirrorBracket(context);
  await saveScreenshot('contours');
  await pressButton(page, 'Tools');
  await saveScreenshot('menu');
  await pressButton(page, 'Measure');
  await tapBracket(page, -38, -14);
  await tapBracket(page, 16, -14);
  await saveScreenshot('measure');
  await pressButton(page, 'Distance');
  await saveScreenshot('distance');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Done');
  await selectTab(page, 'Trace');
  await tapBracket(page, 16, -14);
  await chooseOption(page, /^M5/);
  await saveScreenshot('hole');
  await pressButton(page, 'Done');
  await openTool(page, 'Add slot');
  await tapBracket(page, 0, -9);
  await saveScreenshot('slot');
  const slot = await locatePoint(page, INTACT_BRACKET, { x: 0, y: -9 });
  await dragAndHold(page, slot, { ...slot, y: slot.y + 40 });
  await page.mouse.up();
  await waitForText(page, 'Lines cross');
  await saveScreenshot('crossing');
  await pressButton(page, 'Export');
  await waitForText(page, 'Fix the crossing');
  await saveScreenshot('export-crossing');
}

async function showCutting(context: SceneContext): Promise<void> {
  const { page, saveScreenshot } = context;
  await openBracket(page);
  await selectTab(page, 'Nodes');
  await pressButton(page, 'Next node');
  await saveScreenshot('nodes');
  await pressButton(page, 'Bridge a gap');
  await tapBracket(page, 0, 40, BROKEN_BRACKET);
  await tapBracket(page, 32.5, -4, BROKEN_BRACKET);
  await tapBracket(page, 42.5, -24, BROKEN_BRACKET);
  await saveScreenshot('bridge');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Done');
  await mirrorBracket(context);
  await openTool(page, 'Flip and rotate');
  await saveScreenshot('orient');
  await pressButton(page, 'Done');
  await selectTab(page, 'Kerf');
  await typeValue(page, 'Kerf width', '0.2');
  await saveScreenshot('laser');
  await chooseOption(page, 'Router');
  await chooseOption(page, '4 mm');
  await waitForText(page, 'can’t reach');
  await saveScreenshot('router');
  await page.getByRole('switch', { name: 'Dogbones' }).click();
  await saveScreenshot('dogbones');
  await pressButton(page, 'Export');
  await waitForText(page, 'Offset for the bit');
  await saveScreenshot('export');
  await chooseOption(page, 'PDF');
  await saveScreenshot('pdf');
}

async function showSmallPhone(context: SceneContext): Promise<void> {
  const { page, saveScreenshot } = context;
  await openBracket(page);
  await mirrorBracket(context);
  await pressButton(page, 'Contour 5');
  await page.getByLabel('Type the diameter').click();
  await saveScreenshot('diameter');
  await pressButton(page, 'Apply');
  await saveScreenshot('hole');
  await pressButton(page, 'Done');
  await pressButton(page, 'Tools');
  await saveScreenshot('menu');
  await pressButton(page, 'Done');
  await selectTab(page, 'Nodes');
  await saveScreenshot('nodes');
  await selectTab(page, 'Kerf');
  await saveScreenshot('laser');
  await chooseOption(page, 'Router');
  await saveScreenshot('router');
}

export const scenes: Scene[] = [
  { name: 'repair', run: showRepair },
  { name: 'cutting', colorScheme: 'dark', run: showCutting },
  { name: 'small', size: SMALL_PHONE_SIZE, run: showSmallPhone },
];
