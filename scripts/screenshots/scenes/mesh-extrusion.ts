import {
  openSampleCalibration,
  pressButton,
  setDiskFull,
  typeValue,
  waitForText,
} from '../actions';
import { damageFiles, setEngineFault } from '../faultActions';
import {
  addView,
  BLANK_PHOTO,
  createPhotoProject,
  getViewPhoto,
  openMeshCapture,
  reopenProject,
} from '../meshActions';
import { selectTab } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';

const FRONT_PHOTO = getViewPhoto('front');

async function showFromVector({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openSampleCalibration(page);
  await pressButton(page, 'Continue');
  await waitForText(page, /\d+\scontours/);
  await pressButton(page, 'Make 3D');
  await saveScreenshot('make-3d');
  await setDiskFull(page, true);
  await pressButton(page, 'Create mesh project');
  await waitForText(page, 'Not enough storage');
  await saveScreenshot('make-3d-failed');
  await setDiskFull(page, false);
  await pressButton(page, 'Create mesh project');
  await waitForText(page, 'Manifold');
  await saveScreenshot('thin');

  await typeValue(page, 'Extrusion depth', '250');
  await saveScreenshot('typed-error');
  await page.getByRole('textbox').fill('14');
  await pressButton(page, 'Apply');
  await waitForText(page, '14.0');
  await waitForText(page, 'Manifold');
  await saveScreenshot('depth');
  await selectTab(page, 'Check');
  await saveScreenshot('check');
  await selectTab(page, 'Print');
  await saveScreenshot('print');
  await selectTab(page, 'Depth');
  await pressButton(page, 'Edit outline');
  await saveScreenshot('outline');
}

async function showUncalibrated({ page, saveScreenshot }: SceneContext): Promise<void> {
  await createPhotoProject(page, [FRONT_PHOTO], 'Skip');
  await waitForText(page, 'Manifold');
  await saveScreenshot('depth');
  await selectTab(page, 'Views');
  await saveScreenshot('views');
  await selectTab(page, 'Print');
  await saveScreenshot('print');
}

async function showFaults({ page, saveScreenshot }: SceneContext): Promise<void> {
  await setEngineFault(page, 'traceOutlines', 'stalled');
  await createPhotoProject(page, [FRONT_PHOTO]);
  await waitForText(page, 'Tracing outlines');
  await saveScreenshot('tracing');
  await pressButton(page, 'Cancel');
  await saveScreenshot('trace-cancelled');
  await setEngineFault(page, 'traceOutlines', 'failing');
  await pressButton(page, 'Trace outlines');
  await waitForText(page, 'Tracing didn’t finish');
  await saveScreenshot('trace-failed');
  await setEngineFault(page, 'traceOutlines', null);
  await pressButton(page, 'Try again');
  await waitForText(page, 'Manifold');

  await setEngineFault(page, 'previewSolid', 'failing');
  await typeValue(page, 'Extrusion depth', '20');
  await waitForText(page, 'The model couldn’t be built');
  await saveScreenshot('build-failed');
  await setEngineFault(page, 'previewSolid', null);
  await setDiskFull(page, true);
  await typeValue(page, 'Extrusion depth', '25');
  await waitForText(page, 'Not enough storage');
  await saveScreenshot('storage-full');
}

async function showNoOutline({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openMeshCapture(page);
  await addView(page, BLANK_PHOTO, 1);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Skip');
  await waitForText(page, 'No closed outline to extrude');
  await saveScreenshot('notice');
}

async function showDamagedPhoto({ page, saveScreenshot }: SceneContext): Promise<void> {
  await setEngineFault(page, 'traceOutlines', 'failing');
  await createPhotoProject(page, [FRONT_PHOTO]);
  await waitForText(page, 'Tracing didn’t finish');
  await damageFiles(page, 'photo');
  await reopenProject(page);
  await waitForText(page, 'Its photo is missing or damaged');
  await saveScreenshot('notice');
}

export const scenes: readonly Scene[] = [
  { name: 'from-vector', run: showFromVector },
  { name: 'uncalibrated', run: showUncalibrated },
  { name: 'faults', run: showFaults },
  { name: 'no-outline', run: showNoOutline },
  { name: 'damaged-photo', run: showDamagedPhoto },
];
