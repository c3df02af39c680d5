import type { Page } from 'playwright-core';

import { BROKEN_BRACKET_PHOTO_PATH } from '../../../test/support/bracketShape';
import { pressButton, typeValue, waitForText } from '../actions';
import { setEngineFault } from '../faultActions';
import { selectTab } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';
import { chooseOption, openCadTool, openPhotoEditor, pressButtons } from '../vectorActions';

async function openRepairedBracket(page: Page): Promise<void> {
  await openPhotoEditor(page, BROKEN_BRACKET_PHOTO_PATH);
  await openCadTool(page, 'Mirror repair');
  await waitForText(page, 'The blue side is kept');
  await pressButton(page, 'Mirror');
}

async function showMirror({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openPhotoEditor(page, BROKEN_BRACKET_PHOTO_PATH);
  await saveScreenshot('trace');
  await selectTab(page, 'Contours');
  await pressButton(page, 'Tools');
  await saveScreenshot('menu');
  await setEngineFault(page, 'findSymmetryAxes', 'stalled');
  await pressButton(page, 'Mirror repair');
  await saveScreenshot('searching');
  await setEngineFault(page, 'findSymmetryAxes', null);
  await waitForText(page, 'The blue side is kept');
  await saveScreenshot('found');
  await chooseOption(page, 'Two points');
  await pressButtons(page, 'Pick with buttons', 'Next point', 'Pick', 'Next contour');
  await saveScreenshot('two-points');
  await chooseOption(page, 'From a pair');
  await waitForText(page, 'Tap two holes or corners');
  await saveScreenshot('pair');
}

async function showMissingAxis({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openPhotoEditor(page, BROKEN_BRACKET_PHOTO_PATH);
  await setEngineFault(page, 'findSymmetryAxes', 'failing');
  await openCadTool(page, 'Mirror repair');
  await waitForText(page, 'No axis found');
  await saveScreenshot('panel');
}

async function showMeasure({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openRepairedBracket(page);
  await openCadTool(page, 'Measure');
  await saveScreenshot('start');
  await pressButtons(page, 'Pick with buttons', 'Next contour', 'Pick', 'Next point');
  await saveScreenshot('cursor');
  await pressButtons(page, 'Pick', 'Pick with buttons');
  await saveScreenshot('result');
  await pressButton(page, 'Distance');
  await saveScreenshot('distance');
  await pressButtons(page, 'Cancel', 'Done');
  await openCadTool(page, 'Flip and rotate');
  await saveScreenshot('orient');
}

async function showHoles({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openRepairedBracket(page);
  await pressButtons(page, 'Contour 5', 'Edit hole', 'Hole diameter');
  await saveScreenshot('diameter');
  await pressButton(page, 'Cancel');
  await chooseOption(page, /^M5/);
  await saveScreenshot('round');
  await pressButton(page, 'Done');
  await openCadTool(page, 'Add slot');
  await pressButton(page, 'Pick with buttons');
  await saveScreenshot('add');
  await typeValue(page, 'From bottom', '-5');
  await pressButton(page, 'Pick');
  await saveScreenshot('missed');
  await typeValue(page, 'From bottom', '15');
  await pressButton(page, 'Pick');
  await saveScreenshot('slot');
  await typeValue(page, 'From bottom', '1');
  await waitForText(page, 'Lines cross');
  await saveScreenshot('crossing');
  await pressButton(page, 'Export');
  await waitForText(page, 'Allow');
  await saveScreenshot('export-crossing');
}

async function showNodeRepairs({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openPhotoEditor(page, 'test/fixtures/photos/square-100mm.jpg');
  await selectTab(page, 'Nodes');
  await pressButtons(page, 'Next node', 'Round corner');
  await page.getByRole('textbox').fill('500');
  await pressButton(page, 'Apply');
  await saveScreenshot('round-corner');
  await page.getByRole('textbox').fill('20');
  await pressButtons(page, 'Apply', 'Next node', 'Bridge a gap');
  await saveScreenshot('bridge');
  await pressButtons(page, 'Pick with buttons', 'Next point', 'Pick', 'Pick with buttons');
  await waitForText(page, 'Bridged');
  await saveScreenshot('bridged');
}

async function showRouter({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openRepairedBracket(page);
  await selectTab(page, 'Kerf');
  await chooseOption(page, 'Router');
  await chooseOption(page, '4 mm');
  await waitForText(page, 'can’t reach');
  await saveScreenshot('unreachable');
  await page.getByRole('switch', { name: 'Dogbones' }).click();
  await saveScreenshot('dogbones');
  await chooseOption(page, '1/4″');
  await waitForText(page, 'contours switched off');
  await saveScreenshot('collapsed');
}

/** Puts the beam of a screw hole in the wall beside it, which is thinner than the kerf. */
async function showCloseEdges({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openRepairedBracket(page);
  await pressButton(page, 'Contour 5');
  await chooseOption(page, 'Outside');
  await pressButton(page, 'Edit hole');
  await typeValue(page, 'From bottom', '3.5');
  await pressButton(page, 'Done');
  await selectTab(page, 'Kerf');
  await typeValue(page, 'Kerf width', '1.5');
  await waitForText(page, 'closer together than the kerf');
  await saveScreenshot('close-edges');
}

export const scenes: Scene[] = [
  { name: 'mirror', run: showMirror },
  { name: 'no-axis', run: showMissingAxis },
  { name: 'measure', run: showMeasure },
  { name: 'holes', run: showHoles },
  { name: 'nodes', run: showNodeRepairs },
  { name: 'router', run: showRouter },
  { name: 'laser', run: showCloseEdges },
];
