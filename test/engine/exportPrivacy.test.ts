import { readFileSync } from 'node:fs';

import { decodePDFRawStream, PDFDocument, PDFRawStream } from '@cantoo/pdf-lib';
import exifr from 'exifr';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { createNodeContext } from '../../scripts/engine/createNodeContext';
import { createVectorPaths } from '../../src/core/vector/createVectorPaths';
import { DEFAULT_TRACE_SETTINGS } from '../../src/core/vector/traceSettings';
import { exportVector } from '../../src/engine/formats/exportVector';
import { exportSolid } from '../../src/engine/formats/solid/exportSolid';
import { createEngineHandlers } from '../../src/engine/handlers';
import { SOLID_FORMATS } from '../../src/engine/protocol/solidApi';
import { VECTOR_FORMATS } from '../../src/engine/protocol/vectorApi';

/** How JPEG, PNG and XMP announce metadata, and the text in the fixture's own tags. */
const METADATA_PATTERN = /Exif\0|eXIf|GPSL|ns\.adobe\.com\/(exif|xap)|PRIVATE/;

/** The engine reads the photo with its tags here, so no result relies on the stripping at import. */
async function createOutputs(photoBytes: Buffer): Promise<Record<string, Buffer>> {
  const context = createNodeContext({ readFile: async () => photoBytes });
  const handlers = createEngineHandlers();
  const data = photoBytes.toString('base64');
  const { info } = await handlers.preparePhoto(
    { data, path: 'copy', focalLength35Mm: null },
    context,
  );
  const { contours } = await handlers.traceOutlines(
    {
      photo: { ...info, path: 'original' },
      calibration: { reference: { method: 'none' }, thicknessMm: null },
      settings: DEFAULT_TRACE_SETTINGS,
    },
    context,
  );
  const source = { kind: 'extrusion', contours, depthMm: 3 };
  const pack = { isZipPack: true, unit: 'mm' };
  const drawing = { paths: createVectorPaths(contours), kerfMm: 0, formats: VECTOR_FORMATS };
  const packs = [
    await exportVector({ ...pack, ...drawing, projectName: 'drawing' }, context),
    await exportSolid({ ...pack, source, formats: SOLID_FORMATS, projectName: 'solid' }, context),
  ];
  const thumbnails = {
    drawing: await handlers.renderVectorThumbnails({ contours }, context),
    solid: await handlers.renderSolidThumbnails({ source }, context),
  };
  const outputs = {};
  for (const { fileName, bytes } of packs) {
    for (const [name, content] of Object.entries({ [fileName]: bytes, ...unzipSync(bytes) })) {
      outputs[name] = Buffer.from(content);
    }
  }
  for (const [name, { light, dark }] of Object.entries(thumbnails)) {
    outputs[`${name}-light.png`] = Buffer.from(light, 'base64');
    outputs[`${name}-dark.png`] = Buffer.from(dark, 'base64');
  }
  return outputs;
}

/** Returns the parts of a 3MF or a PDF, which are compressed. */
async function inflateParts(fileName: string, bytes: Buffer): Promise<Uint8Array[]> {
  if (fileName.endsWith('.pdf')) {
    const { context } = await PDFDocument.load(bytes);
    return context
      .enumerateIndirectObjects()
      .map(([, object]) =>
        object instanceof PDFRawStream
          ? decodePDFRawStream(object).decode()
          : Buffer.from(String(object)),
      );
  }
  return fileName.endsWith('.3mf') ? Object.values(unzipSync(bytes)) : [];
}

const photoBytes = readFileSync('test/fixtures/photos/gps-tagged.jpg');
const outputs = await createOutputs(photoBytes);
const fileNames = Object.keys(outputs);

describe('the source photo', () => {
  test('has a GPS position', async () => {
    expect(await exifr.gps(photoBytes)).toMatchObject({ latitude: expect.any(Number) });
  });

  test('matches the metadata pattern', () => {
    expect(photoBytes.toString('latin1')).toMatch(METADATA_PATTERN);
  });

  test('gives every format, two packs and four thumbnails', () => {
    expect(fileNames).toHaveLength(VECTOR_FORMATS.length + SOLID_FORMATS.length + 2 + 4);
  });
});

test.each(fileNames)('%s holds no EXIF, XMP or GPS data', async (fileName) => {
  const parts = [outputs[fileName], ...(await inflateParts(fileName, outputs[fileName]))];

  expect(METADATA_PATTERN.exec(Buffer.concat(parts).toString('latin1'))?.[0]).toBeUndefined();
});
