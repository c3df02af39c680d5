import type { Page } from 'playwright-core';

import { dragAndHold, pressButton, setDiskFull, waitForText } from '../actions';
import { SMALL_PHONE_SIZE } from '../openPreview';
import { choosePreset, findSliderCenter, openNewPart, selectTab } from '../parametricActions';
import type { Scene, SceneContext } from '../Scene';

async function typeValue(page: Page, label: string, text: string): Promise<void> {
  await pressButton(page, label);
  await page.getByRole('textbox', { name: label }).fill(text);
  await pressButton(page, 'Apply');
}

async function dragSlider(page: Page, distancePt: number): Promise<void> {
  const center = await findSliderCenter(page);
  await dragAndHold(
    page,
    { x: center.x + distancePt / 2, y: center.y },
    { x: center.x - distancePt / 2, y: center.y },
  );
  await page.mouse.up();
}

async function runMainJourney({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openNewPart(page);
  await choosePreset(page, 'Flange');
  await saveScreenshot('presets');
  await choosePreset(page, 'Enclosure');
  await selectTab(page, 'Dimensions');
  await saveScreenshot('dimensions');
  await pressButton(page, 'Chamfer');
  await dragSlider(page, 180);
  await dragSlider(page, 90);
  await waitForText(page, 'Showing last valid model');
  await saveScreenshot('invalid');
  await selectTab(page, 'Print');
  await saveScreenshot('print');
  await pressButton(page, 'Export');
  await waitForText(page, 'Manifold');
  await saveScreenshot('export');
}

async function runPresetJourney({ page, saveScreenshot }: SceneContext): Promise<void> {
  await saveScreenshot('empty-home');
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
  await pressButton(page, 'Back');
  await waitForText(page, /Today/);
  await saveScreenshot('home');
}

async function runEnclosureJourney({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openNewPart(page);
  await choosePreset(page, 'Enclosure');
  await selectTab(page, 'Dimensions');
  await typeValue(page, 'Width', '40');
  await pressButton(page, 'Wall');
  await typeValue(page, 'Wall', '25');
  await saveScreenshot('typed-error');
  await pressButton(page, 'Cancel');
  await page.getByRole('switch', { name: 'Lid' }).click();
  await saveScreenshot('lid');
  await dragAndHold(page, { x: 300, y: 140 }, { x: 40, y: 130 });
  await page.mouse.up();
  await saveScreenshot('orbit');
  await setDiskFull(page, true);
  await pressButton(page, 'Increase Wall');
  await waitForText(page, 'Not enough storage');
  await saveScreenshot('storage-full');
}

async function runExportJourney({ page, saveScreenshot }: SceneContext): Promise<void> {
  await openNewPart(page);
  await pressButton(page, 'Export');
  await page.getByRole('switch', { name: 'ZIP pack' }).click();
  await page.getByRole('checkbox', { name: '3MF' }).click();
  await page.getByRole('checkbox', { name: 'STEP' }).click();
  await page.getByRole('radio', { name: 'in', exact: true }).click();
  await saveScreenshot('zip-inches');
  await pressButton(page, 'Save to files');
  await waitForText(page, 'Creating the file…');
  await saveScreenshot('progress');
}

export const scenes: readonly Scene[] = [
  { name: 'light', run: runMainJourney },
  { name: 'dark', colorScheme: 'dark', run: runMainJourney },
  { name: 'small', size: SMALL_PHONE_SIZE, run: runMainJourney },
  { name: 'presets', run: runPresetJourney },
  { name: 'enclosure', run: runEnclosureJourney },
  { name: 'export', run: runExportJourney },
];
