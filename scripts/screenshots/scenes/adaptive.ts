import { openSampleCalibration, pressButton, waitForText } from '../actions';
import { LANDSCAPE_SIZE, SMALL_PHONE_SIZE } from '../openPreview';
import { choosePreset, openNewPart, selectTab } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';

const PORTRAIT_TABLET_SIZE = { width: 820, height: 1180 };

async function showMainScreens({ page, saveScreenshot }: SceneContext): Promise<void> {
  await pressButton(page, 'Settings');
  await saveScreenshot('settings');
  await pressButton(page, 'Get Pro');
  await waitForText(page, 'Yearly');
  await saveScreenshot('paywall');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await openSampleCalibration(page);
  await saveScreenshot('calibration');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Threshold');
  await saveScreenshot('vector-trace');
  await selectTab(page, 'Kerf');
  await saveScreenshot('vector-kerf');
  await pressButton(page, 'Export');
  await waitForText(page, 'ZIP pack');
  await saveScreenshot('export');
  await pressButton(page, 'Close');

  await pressButton(page, 'Make 3D');
  await pressButton(page, 'Create mesh project');
  await waitForText(page, 'Manifold');
  await saveScreenshot('mesh');
  await pressButton(page, 'Back');
  await waitForText(page, 'Nodes');
  await pressButton(page, 'Back');
  await saveScreenshot('home');

  await pressButton(page, 'New');
  await pressButton(page, 'Parametric');
  await selectTab(page, 'Dimensions');
  await saveScreenshot('parametric-dimensions');
  await selectTab(page, 'Print');
  await saveScreenshot('parametric-print');
}

async function showSmallPhone({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openNewPart(page);
  await choosePreset(page, 'Enclosure');
  await selectTab(page, 'Dimensions');
  // Unlike click(), dispatchEvent() leaves the scrolling to the app.
  await page.getByRole('button', { name: 'Chamfer', exact: true }).dispatchEvent('click');
  await saveScreenshot('revealed-field');
}

/** The sizes that the contact sheets lack, and what only a small phone does. */
export const scenes: Scene[] = [
  { name: 'small', size: SMALL_PHONE_SIZE, run: showSmallPhone },
  { name: 'landscape-phone', size: LANDSCAPE_SIZE, pixelRatio: 1, run: showMainScreens },
  { name: 'portrait-tablet', size: PORTRAIT_TABLET_SIZE, pixelRatio: 1, run: showMainScreens },
];
