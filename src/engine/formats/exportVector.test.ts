import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { createNodeContext } from '../../../scripts/engine/createNodeContext';
import { createSquare } from '../../../test/support/contourFixtures';
import { createVectorPaths } from '../../core/vector/createVectorPaths';
import { decodePixels } from '../photos/codecs';
import type { VectorExportRequest } from '../protocol/vectorApi';
import { exportVector } from './exportVector';
import type { PackagedFile } from './packageFiles';

/** A 10 mm square is rendered at the highest density. */
const PIXELS_PER_MM = 50;

function exportSquare(overrides: Partial<VectorExportRequest>): Promise<PackagedFile> {
  const request: VectorExportRequest = {
    paths: createVectorPaths([createSquare(10)]),
    kerfMm: 0,
    projectName: 'Plate',
    formats: ['svg'],
    isZipPack: false,
    unit: 'mm',
    isDxfLinesOnly: false,
  };
  return exportVector({ ...request, ...overrides }, createNodeContext());
}

async function exportSquareBytes(overrides: Partial<VectorExportRequest>): Promise<Buffer> {
  return Buffer.from((await exportSquare(overrides)).bytes);
}

test('a file is named after its project', async () => {
  expect(await exportSquare({})).toMatchObject({
    fileName: 'Plate.svg',
    mimeType: 'image/svg+xml',
  });
});

test('the kerf is applied', async () => {
  expect(String(await exportSquareBytes({ kerfMm: 0.2 }))).toContain('width="10.2mm"');
});

test('an uncalibrated drawing takes no kerf', async () => {
  expect(String(await exportSquareBytes({ kerfMm: 0.2, unit: 'px' }))).toContain('width="10"');
});

test('a ZIP pack holds one file for each format', async () => {
  const bytes = await exportSquareBytes({
    projectName: '歯車',
    formats: ['dxf', 'png'],
    isZipPack: true,
  });

  expect(Object.keys(unzipSync(bytes))).toEqual(['歯車.dxf', '歯車.png']);
});

test('several formats need a ZIP pack', async () => {
  await expect(exportSquare({ formats: ['dxf', 'svg'] })).rejects.toThrow(RangeError);
});

test('a drawing without cut paths is refused', async () => {
  await expect(exportSquare({ paths: [] })).rejects.toMatchObject({ code: 'nothingToExport' });
});

test('a PNG states its density in pixels per metre', async () => {
  const bytes = await exportSquareBytes({ formats: ['png'] });

  expect(bytes.readUInt32BE(bytes.indexOf('pHYs') + 4)).toBe(PIXELS_PER_MM * 1000);
});

test('the opaque part of a PNG has the true size at that density', async () => {
  const { data } = await decodePixels(await exportSquareBytes({ formats: ['png'] }), 'png');

  const opaqueCount = data.filter((value, offset) => offset % 4 === 3 && value === 255).length;

  expect(opaqueCount).toBe((10 * PIXELS_PER_MM) ** 2);
});

test('a JPG states its density in pixels per inch', async () => {
  const bytes = await exportSquareBytes({ formats: ['jpg'] });
  const unitOffset = bytes.indexOf('JFIF') + 7;

  expect([bytes[unitOffset], bytes.readUInt16BE(unitOffset + 1)]).toEqual([1, 1270]);
});

test('a JPG has a white background', async () => {
  const { data } = await decodePixels(await exportSquareBytes({ formats: ['jpg'] }), 'jpeg');

  expect([...data.subarray(0, 3)]).toEqual([255, 255, 255]);
});
