import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import { strFromU8, unzipSync } from 'fflate';
import type { Page } from 'playwright-core';

import { openCapture, pickGalleryPhoto, pressButton, waitForText } from '../../screenshots/actions';
import type { PreviewOptions } from '../../screenshots/openPreview';
import { choosePreset, openNewPart, selectTab } from '../../screenshots/parametricActions';

const STL_HEADER_BYTE_COUNT = 80;
const STL_TRIANGLE_BYTE_COUNT = 50;

export interface Journey extends Pick<PreviewOptions, 'scenario'> {
  readonly name: string;
  readonly run: (page: Page) => Promise<void>;
}

async function openExport(page: Page, formatName: string): Promise<void> {
  await pressButton(page, 'Export');
  await page.getByRole('radio', { name: formatName }).click();
}

/** Presses the button that ends an export, and returns the downloaded file. */
async function downloadFile(page: Page, buttonName: string, extension: string): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  assert.equal(download.suggestedFilename().split('.').pop(), extension);
  return readFile(await download.path());
}

async function tracePartToDxf(page: Page): Promise<void> {
  await openCapture(page);
  await pressButton(page, 'Take photo');
  await waitForText(page, 'Card found');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Threshold');
  await openExport(page, 'DXF');
  await pressButton(page, 'Save to files');

  const dxfFile = await downloadFile(page, 'Continue export', 'dxf');

  assert.match(String(dxfFile), /^POLYLINE\s[^]*^EOF\s*$/m);
}

async function combineViewsToStl(page: Page): Promise<void> {
  await pressButton(page, /^Mesh/);
  await waitForText(page, 'New mesh');
  for (const [index, label] of ['front', 'back', 'left'].entries()) {
    await pickGalleryPhoto(page, `test/fixtures/views/${label}.jpg`);
    await waitForText(page, `· ${index + 1} of 5`);
  }
  await pressButton(page, 'Continue');
  await waitForText(page, 'Card found');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Manifold');
  await openExport(page, 'STL');
  await pressButton(page, 'Share');

  const stlFile = await downloadFile(page, 'Continue export', 'stl');

  const triangleCount = stlFile.readUInt32LE(STL_HEADER_BYTE_COUNT);
  assert(triangleCount > 0, 'The STL file has no triangles');
  assert.equal(stlFile.length, STL_HEADER_BYTE_COUNT + 4 + triangleCount * STL_TRIANGLE_BYTE_COUNT);
}

async function estimateEnclosureTo3mf(page: Page): Promise<void> {
  await openNewPart(page);
  await choosePreset(page, 'Enclosure');
  await selectTab(page, 'Print');
  await waitForText(page, 'Filament');
  await openExport(page, '3MF');
  await waitForText(page, 'Manifold');

  const archive = await downloadFile(page, 'Save to files', '3mf');

  assert.match(strFromU8(unzipSync(archive)['3D/3dmodel.model']), /<triangle /);
}

export const JOURNEYS: readonly Journey[] = [
  { name: 'A maker traces a bracket for a laser', run: tracePartToDxf },
  { name: 'A fabricator combines three views', scenario: { store: 'pro' }, run: combineViewsToStl },
  { name: 'A printer user sizes an enclosure', run: estimateEnclosureTo3mf },
];
