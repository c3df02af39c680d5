import { openSampleCalibration, pressButton, waitForText } from '../actions';
import { PHONE_SIZE, SMALL_PHONE_SIZE } from '../openPreview';
import { choosePreset, selectTab } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';

const LANDSCAPE_TABLET_SIZE = { width: 1024, height: 768 };
const PORTRAIT_TABLET_SIZE = { width: 820, height: 1180 };

/** Software WebGL draws a tablet's canvas well after the views above it. */
const CANVAS_DELAY_MS = 2000;

async function showMainScreens({ page, saveScreenshot }: SceneContext): Promise<void> {
  async function saveCanvasScreenshot(stateName: string): Promise<void> {
    await page.waitForTimeout(CANVAS_DELAY_MS);
    await saveScreenshot(stateName);
  }

  await pressButton(page, 'Settings');
  await saveScreenshot('settings');
  await pressButton(page, 'Get Pro');
  await waitForText(page, 'Yearly');
  await saveScreenshot('paywall');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await openSampleCalibration(page);
  await saveCanvasScreenshot('calibration');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Threshold');
  await saveCanvasScreenshot('vector-trace');
  await selectTab(page, 'Kerf');
  await saveScreenshot('vector-kerf');
  await pressButton(page, 'Export');
  await waitForText(page, 'ZIP pack');
  await saveCanvasScreenshot('export');
  await pressButton(page, 'Close');

  await pressButton(page, 'Make 3D');
  await pressButton(page, 'Create mesh project');
  await waitForText(page, 'Manifold');
  await saveCanvasScreenshot('mesh');
  await pressButton(page, 'Back');
  await waitForText(page, 'Nodes');
  await pressButton(page, 'Back');
  await saveCanvasScreenshot('home');

  await pressButton(page, 'New');
  await pressButton(page, 'Parametric');
  await selectTab(page, 'Dimensions');
  await saveCanvasScreenshot('parametric-dimensions');
  await selectTab(page, 'Print');
  await saveScreenshot('parametric-print');
}

async function showSmallPhone({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openSampleCalibration(page);
  const corner = await page.getByLabel('Corner 1').boundingBox();
  if (corner === null) {
    throw new Error('The first calibration handle is not visible');
  }
  await page.mouse.click(corner.x + corner.width / 2, corner.y + corner.height / 2);
  await saveScreenshot('tapped-handle');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Threshold');
  await saveScreenshot('vector-trace');
  await pressButton(page, 'Back');

  await pressButton(page, 'New');
  await pressButton(page, 'Parametric');
  await choosePreset(page, 'Enclosure');
  await selectTab(page, 'Dimensions');
  // Unlike click(), dispatchEvent() leaves the scrolling to the app.
  await page.getByRole('button', { name: 'Chamfer', exact: true }).dispatchEvent('click');
  await saveScreenshot('revealed-field');
}

export const scenes: Scene[] = [
  { name: 'small', size: SMALL_PHONE_SIZE, run: showSmallPhone },
  { name: 'landscape', size: LANDSCAPE_TABLET_SIZE, pixelRatio: 1, run: showMainScreens },
  { name: 'portrait', size: PORTRAIT_TABLET_SIZE, pixelRatio: 1, run: showMainScreens },
  {
    name: 'large-text',
    size: PHONE_SIZE,
    pixelRatio: 1,
    scenario: { text: 'large' },
    run: showMainScreens,
  },
];
