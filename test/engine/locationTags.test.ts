import { readFileSync } from 'node:fs';

import exifr from 'exifr';
import { describe, expect, test } from 'vitest';

import { createNodeContext } from '../../scripts/engine/createNodeContext';
import { exportVector } from '../../src/engine/formats/exportVector';
import { PhotoCache } from '../../src/engine/photos/PhotoCache';
import { createPhotoHandlers } from '../../src/engine/photos/photoHandlers';
import { PLATE_DOCUMENT } from '../support/storedVectorProject';

/** The fixtures' latitude, 48° 6′, as the two EXIF rationals 48/1 and 6/1 in either byte order. */
const LATITUDE_ENCODINGS = ['00000030000000010000000600000001', '30000000010000000600000001000000'];

function hasLatitude(bytes: Buffer): boolean {
  return LATITUDE_ENCODINGS.some((hex) => bytes.includes(hex, 0, 'hex'));
}

describe.each(['tagged.jpg', 'tagged.png', 'tagged.webp'])('%s', (fileName) => {
  const sourceBytes = readFileSync(`test/fixtures/photo-formats/${fileName}`);

  test('carries a location', () => {
    expect(hasLatitude(sourceBytes)).toBe(true);
  });

  test('is stored without its location', async () => {
    const request = { data: sourceBytes.toString('base64'), path: 'photo', focalLength35Mm: null };
    const handlers = createPhotoHandlers(new PhotoCache());

    const { data } = await handlers.preparePhoto(request, createNodeContext());

    expect(hasLatitude(Buffer.from(data, 'base64'))).toBe(false);
  });
});

// The context holds no file, so an export that read the project's photo would reject.
test.each(['png', 'jpg'])('a %s export has no GPS tag', async (format) => {
  const request = { projectName: 'Plate', isZipPack: false, unit: 'mm', formats: [format] };

  const { bytes } = await exportVector({ ...PLATE_DOCUMENT, ...request }, createNodeContext());

  expect(await exifr.gps(bytes)).toBeUndefined();
});
