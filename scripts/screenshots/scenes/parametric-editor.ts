import { pressButton, setDiskFull, typeValue, waitForText } from '../actions';
import { setDatabaseUnreadable, setEngineFault } from '../faultActions';
import { choosePreset, openNewPart, selectTab } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';

/** Makes the 3D view's shaders fail to link. Skia's contexts are left alone. */
const LINK_FAILURE_SCRIPT = `{
  const { getProgramParameter } = WebGL2RenderingContext.prototype;
  WebGL2RenderingContext.prototype.getProgramParameter = function (...parameters) {
    const isViewer = this.canvas.closest('[data-testid="solid-surface"]') !== null;
    return !isViewer && getProgramParameter.apply(this, parameters);
  };
}`;

async function showEnclosure({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openNewPart(page);
  await choosePreset(page, 'Enclosure');
  await selectTab(page, 'Dimensions');
  await saveScreenshot('dimensions');
  await pressButton(page, 'Chamfer');
  await typeValue(page, 'Chamfer', '2.4');
  await pressButton(page, 'Increase Chamfer');
  await waitForText(page, 'Showing last valid model');
  await saveScreenshot('invalid');
  await pressButton(page, 'Wall');
  await typeValue(page, 'Wall', '35');
  await saveScreenshot('typed-error');
  await pressButton(page, 'Cancel');
  await page.getByRole('switch', { name: 'Lid' }).click();
  await saveScreenshot('lid');
  await pressButton(page, 'View controls');
  await pressButton(page, 'Top');
  await saveScreenshot('view-controls');
}

async function showPresets({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openNewPart(page);
  await saveScreenshot('new');
  await selectTab(page, 'Dimensions');
  await pressButton(page, 'Bore');
  await saveScreenshot('bracket');
  await selectTab(page, 'Preset');
  await choosePreset(page, 'Spur gear');
  await selectTab(page, 'Dimensions');
  await saveScreenshot('gear');
  await selectTab(page, 'Preset');
  await choosePreset(page, 'Flange');
  await selectTab(page, 'Dimensions');
  await pressButton(page, 'Bolt circle');
  await pressButton(page, 'Show inches');
  await saveScreenshot('flange-inches');
}

async function showPrint({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openNewPart(page);
  await choosePreset(page, 'Enclosure');
  await selectTab(page, 'Print');
  await saveScreenshot('estimates');
  await pressButton(page, 'Nozzle');
  await typeValue(page, 'Nozzle', '0.2');
  await pressButton(page, 'Layer');
  await typeValue(page, 'Layer', '0.3');
  await waitForText(page, 'no thicker than the nozzle');
  await saveScreenshot('thick-layer');
}

async function showFaults({ page, saveScreenshot }: SceneContext): Promise<void> {
  await waitForText(page, 'No projects yet');
  await setDatabaseUnreadable(page, true);
  await pressButton(page, /^Parametric/);
  await waitForText(page, 'This project can’t be opened');
  await saveScreenshot('load-error');
  await setDatabaseUnreadable(page, false);
  await setEngineFault(page, 'previewSolid', 'stalled');
  await pressButton(page, 'Try again');
  await selectTab(page, 'Print');
  await saveScreenshot('loading');
  await setEngineFault(page, 'previewSolid', null);
  await selectTab(page, 'Dimensions');

  await setEngineFault(page, 'previewSolid', 'failing');
  await pressButton(page, 'Increase Width');
  await waitForText(page, 'The preview couldn’t be updated');
  await saveScreenshot('build-failed');
  await setEngineFault(page, 'previewSolid', null);
  await setDiskFull(page, true);
  await pressButton(page, 'Increase Width');
  await waitForText(page, 'Not enough storage');
  await saveScreenshot('storage-full');
}

async function showViewFailure({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openNewPart(page);
  await waitForText(page, 'The 3D view couldn’t be drawn');
  await saveScreenshot('notice');
}

export const scenes: readonly Scene[] = [
  { name: 'enclosure', run: showEnclosure },
  { name: 'presets', run: showPresets },
  { name: 'print', run: showPrint },
  { name: 'faults', run: showFaults },
  { name: 'view-failure', initScript: LINK_FAILURE_SCRIPT, run: showViewFailure },
];
