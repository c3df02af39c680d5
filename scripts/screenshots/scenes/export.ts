import type { Page } from 'playwright-core';

import {
  openSampleCalibration,
  pressButton,
  setDiskFull,
  typeValue,
  waitForText,
} from '../actions';
import { runSql, setEngineFault } from '../faultActions';
import { addView, BROKEN_TORUS, getViewPhoto, openMeshCapture, pickStl } from '../meshActions';
import { choosePreset, openNewPart, selectTab } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';

async function openEditor(page: Page, calibrationButton: string): Promise<void> {
  await openSampleCalibration(page);
  await pressButton(page, calibrationButton);
  await waitForText(page, 'Threshold');
}

async function openExport(page: Page): Promise<void> {
  await pressButton(page, 'Export');
  await waitForText(page, 'ZIP pack');
}

async function pressControl(
  page: Page,
  role: 'radio' | 'checkbox' | 'switch',
  name: string | RegExp,
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).last().click();
}

async function scrollToOption(page: Page, name: string): Promise<void> {
  await page
    .getByText(name, { exact: true })
    .last()
    .evaluate((option) => option.scrollIntoView());
}

async function showVectorStates({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openEditor(page, 'Continue');
  await openExport(page);
  await saveScreenshot('formats');

  await pressButton(page, 'Save to files');
  await saveScreenshot('reminder');
  await Promise.all([page.waitForEvent('download'), pressButton(page, 'Continue export')]);
  await saveScreenshot('saved');
  await page.getByText(/^Saved /).waitFor({ state: 'detached' });

  await setDiskFull(page, true);
  await pressButton(page, 'Save to files');
  await waitForText(page, 'Not enough storage');
  await saveScreenshot('storage-full');
}

async function showVectorOptions({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openEditor(page, 'Continue');
  await selectTab(page, 'Kerf');
  await typeValue(page, 'Kerf width', '0,2');
  await openExport(page);
  await saveScreenshot('kerf');
  await pressControl(page, 'radio', 'PDF');
  await scrollToOption(page, 'Paper');
  await saveScreenshot('pdf');

  await pressButton(page, 'Close');
  await pressControl(page, 'radio', 'Router');
  await pressControl(page, 'radio', /^6\smm/);
  await openExport(page);
  await scrollToOption(page, 'Lines-only DXF');
  await saveScreenshot('router');
  await pressControl(page, 'switch', 'ZIP pack');
  await pressControl(page, 'checkbox', 'DXF');
  await saveScreenshot('empty-zip');
}

/** Scales the drawing to `widthText` millimetres, from the Trace tab. */
async function typeOverallWidth(page: Page, widthText: string): Promise<void> {
  await page.getByLabel('Type the width').click();
  await page.getByRole('textbox', { name: 'Overall width' }).fill(widthText);
  await pressButton(page, 'Apply');
}

async function showSizeLimits({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openEditor(page, 'Continue');
  await typeOverallWidth(page, '3000');
  await selectTab(page, 'Kerf');
  await pressButton(page, 'Fit clearance');
  await typeValue(page, 'Fit clearance', '1');
  await openExport(page);
  await waitForText(page, 'for the fit');
  await saveScreenshot('fit-clearance');
  await pressControl(page, 'radio', 'PDF');
  await waitForText(page, 'too large to print');
  await saveScreenshot('pdf-too-large');

  await pressButton(page, 'Close');
  await selectTab(page, 'Trace');
  await typeOverallWidth(page, '1');
  await openExport(page);
  await pressButton(page, 'Close');
  // The editor disables Export once it knows the result, so the kerf changes in storage only.
  await runSql(page, 'UPDATE vector_settings SET kerf_mm = 0.8');
  await pressButton(page, 'Export');
  await waitForText(page, 'Every contour is too small to cut');
  await saveScreenshot('all-collapsed');
}

async function showUncalibrated({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openEditor(page, 'Skip');
  await openExport(page);
  await saveScreenshot('formats');
  await pressControl(page, 'radio', 'PDF');
  await saveScreenshot('pdf');
}

async function showVectorFaults({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openEditor(page, 'Continue');
  await setEngineFault(page, 'computeCutPlan', 'stalled');
  await pressButton(page, 'Export');
  await saveScreenshot('loading');
  await setEngineFault(page, 'computeCutPlan', 'failing');
  await waitForText(page, 'Couldn’t load the drawing');
  await saveScreenshot('load-failed');
  await setEngineFault(page, 'computeCutPlan', null);
  await pressButton(page, 'Try again');

  await setEngineFault(page, 'exportVector', 'stalled');
  await pressButton(page, 'Share');
  await pressButton(page, 'Continue export');
  await waitForText(page, 'Creating the file');
  await saveScreenshot('progress');
  await setEngineFault(page, 'exportVector', null);
  await waitForText(page, 'Couldn’t share the file');
  await saveScreenshot('share-failed');
  await pressButton(page, 'Save to files');
  await waitForText(page, 'Couldn’t save the file');
  await saveScreenshot('save-failed');

  await pressButton(page, 'Close');
  await runSql(page, 'UPDATE vector_paths SET enabled = 0');
  await pressButton(page, 'Export');
  await waitForText(page, 'Nothing to export');
  await saveScreenshot('nothing');
}

async function showParametricStates({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openNewPart(page);
  await choosePreset(page, 'Enclosure');
  await setEngineFault(page, 'renderSolidThumbnails', 'failing');
  await pressButton(page, 'Export');
  await waitForText(page, 'Couldn’t build the model');
  await saveScreenshot('build-failed');
  await setEngineFault(page, 'renderSolidThumbnails', null);
  await pressButton(page, 'Try again');
  await waitForText(page, 'ZIP pack');
  await saveScreenshot('formats');

  await pressControl(page, 'radio', 'GLB');
  await setEngineFault(page, 'exportSolid', 'failing');
  await pressButton(page, 'Share');
  await waitForText(page, 'Couldn’t create the file');
  await scrollToOption(page, 'ZIP pack');
  await saveScreenshot('glb-failed');
}

async function showSolidPack({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openNewPart(page);
  await openExport(page);
  await pressControl(page, 'switch', 'ZIP pack');
  await pressControl(page, 'checkbox', 'STEP');
  await pressControl(page, 'checkbox', 'OBJ');
  await pressControl(page, 'radio', 'in');
  await saveScreenshot('inches');
}

async function showImportedMesh({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openMeshCapture(page);
  await pickStl(page, 'Open STL', BROKEN_TORUS);
  await waitForText(page, 'open edges');
  await openExport(page);
  await saveScreenshot('broken-question');
  await pressButton(page, 'Export anyway');
  await pressControl(page, 'radio', 'STEP');
  await saveScreenshot('step-limit');
}

async function showUncalibratedMesh({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openMeshCapture(page);
  await addView(page, getViewPhoto('front'), 1);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Skip');
  await waitForText(page, 'Manifold');
  await openExport(page);
  await saveScreenshot('uncalibrated');
}

export const scenes: Scene[] = [
  { name: 'vector', run: showVectorStates },
  { name: 'options', run: showVectorOptions },
  { name: 'limits', run: showSizeLimits },
  { name: 'uncalibrated', scenario: { allowance: 'used' }, run: showUncalibrated },
  { name: 'faults', scenario: { sharing: 'failing' }, run: showVectorFaults },
  { name: 'parametric', run: showParametricStates },
  { name: 'pack', scenario: { store: 'pro' }, run: showSolidPack },
  { name: 'imported', run: showImportedMesh },
  { name: 'mesh', run: showUncalibratedMesh },
];
