import { readFileSync } from 'node:fs';

import exifr from 'exifr';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createNodeContext } from '../../../scripts/engine/createNodeContext';
import { EngineError } from '../protocol/EngineError';
import type { PreparePhotoResult } from '../protocol/photoApi';
import { decodePhoto } from './decodePhoto';
import { PhotoCache } from './PhotoCache';
import { createPhotoHandlers } from './photoHandlers';
import type { RgbaImage } from './RgbaImage';

/** Each fixture is 48 × 32 px and white, with a black square of 16 px at the top left. */
function readFixture(fileName: string): Buffer {
  return readFileSync(`test/fixtures/photo-formats/${fileName}`);
}

async function preparePhoto(
  bytes: Buffer,
  { photoCache = new PhotoCache(), focalLength35Mm = null as number | null } = {},
): Promise<PreparePhotoResult> {
  const request = { data: bytes.toString('base64'), path: 'photo', focalLength35Mm };
  return createPhotoHandlers(photoCache).preparePhoto(request, createNodeContext());
}

async function prepareStoredBytes(bytes: Buffer): Promise<Buffer> {
  const result = await preparePhoto(bytes);
  if (result.status !== 'ready') {
    throw new Error(`Expected status ready, received ${result.status}`);
  }
  return Buffer.from(result.data, 'base64');
}

/** Draws each block of 16 px as `#` when dark and `.` when light, with a space between rows. */
function formatBlocks({ width, height, data }: RgbaImage): string {
  return Array.from({ length: height / 16 }, (_, row) =>
    Array.from({ length: width / 16 }, (_, column) =>
      data[((row * 16 + 8) * width + column * 16 + 8) * 4] < 128 ? '#' : '.',
    ).join(''),
  ).join(' ');
}

function createJpegWithSize(width: number, height: number): Buffer {
  const bytes = readFixture('baseline.jpg');
  const frameOffset = bytes.indexOf('ffc0', 0, 'hex');
  bytes.writeUInt16BE(height, frameOffset + 5);
  bytes.writeUInt16BE(width, frameOffset + 7);
  return bytes;
}

describe('formats', () => {
  test.each([
    'baseline.jpg',
    'progressive.jpg',
    'greyscale.jpg',
    '16-bit.png',
    'palette.png',
    'interlaced.png',
    'greyscale.png',
    'alpha.png',
    'lossy.webp',
    'lossless.webp',
    'alpha.webp',
    'tagged.png',
    'tagged.webp',
  ])('%s is stored with its picture', async (fileName) => {
    const image = await decodePhoto(await prepareStoredBytes(readFixture(fileName)));

    expect(formatBlocks(image)).toBe('#.. ...');
  });

  test.each([
    ['a HEIC', readFixture('tagged.heic')],
    ['a CMYK JPEG', readFixture('cmyk.jpg')],
    ['a 48 MP JPEG', createJpegWithSize(8000, 6000)],
    ['a 200 MP JPEG', createJpegWithSize(16320, 12240)],
  ])('%s needs conversion', async (_, bytes) => {
    expect((await preparePhoto(bytes)).status).toBe('needsConversion');
  });

  test('the pixels are cached under the requested path', async () => {
    const photoCache = new PhotoCache();
    await preparePhoto(readFixture('baseline.jpg'), { photoCache });

    expect((await photoCache.loadImage('photo', createNodeContext())).width).toBe(48);
  });
});

describe('orientation', () => {
  test.each(['tagged.jpg', 'rotated.png', 'rotated.webp'])('%s stays upright', async (fileName) => {
    const image = await decodePhoto(await prepareStoredBytes(readFixture(fileName)));

    expect(formatBlocks(image)).toBe('.# .. ..');
  });

  test('the reported size is upright', async () => {
    expect(await preparePhoto(readFixture('tagged.jpg'))).toMatchObject({
      info: { widthPx: 32, heightPx: 48 },
    });
  });

  test('a rotated PNG is stored without an orientation tag', async () => {
    expect((await prepareStoredBytes(readFixture('rotated.png'))).includes('eXIf')).toBe(false);
  });
});

describe('metadata', () => {
  test.each(['tagged.jpg', 'tagged.png', 'tagged.webp'])(
    '%s gives its focal length',
    async (fileName) => {
      expect(await preparePhoto(readFixture(fileName))).toMatchObject({
        info: { focalLength35Mm: 26 },
      });
    },
  );

  test('a HEIC gives its focal length before conversion', async () => {
    expect(await preparePhoto(readFixture('tagged.heic'))).toMatchObject({ focalLength35Mm: 26 });
  });

  test('a focal length of 0 is absent', async () => {
    expect(await preparePhoto(readFixture('focal-length-zero.jpg'))).toMatchObject({
      info: { focalLength35Mm: null },
    });
  });

  test('a converted photo keeps the focal length of its request', async () => {
    const result = await preparePhoto(readFixture('baseline.jpg'), { focalLength35Mm: 24 });

    expect(result).toMatchObject({ info: { focalLength35Mm: 24 } });
  });

  test('a JPEG keeps no tag but its orientation', async () => {
    const bytes = await prepareStoredBytes(readFixture('tagged.jpg'));

    expect(await exifr.parse(bytes, { xmp: true, translateValues: false })).toEqual({
      Orientation: 6,
    });
  });

  test.each(['tagged.jpg', 'tagged.png', 'tagged.webp'])(
    '%s loses its EXIF, XMP, comments and appended data',
    async (fileName) => {
      const bytes = Buffer.concat([readFixture(fileName), readFixture('tagged.jpg')]);

      expect((await prepareStoredBytes(bytes)).includes('PRIVATE')).toBe(false);
    },
  );

  test('the scan of a JPEG is not recompressed', async () => {
    const source = readFixture('tagged.jpg');
    const scan = source.subarray(source.lastIndexOf('ffda', undefined, 'hex'));

    expect((await prepareStoredBytes(source)).includes(scan)).toBe(true);
  });
});

describe('refusals', () => {
  const endMarker = Buffer.from('ffd9', 'hex');
  const invertByte = (bytes: Buffer, offset: number): Buffer =>
    bytes.fill(~bytes[offset], offset, offset + 1);
  const arithmeticJpeg = readFixture('baseline.jpg');
  arithmeticJpeg[arithmeticJpeg.indexOf('ffc0', 0, 'hex') + 1] = 0xc9;
  const twelveBitJpeg = readFixture('baseline.jpg');
  twelveBitJpeg[twelveBitJpeg.indexOf('ffc0', 0, 'hex') + 4] = 12;
  const palettePng = readFixture('palette.png');

  test.each([
    ['an empty file', 'imageEmpty', Buffer.alloc(0)],
    ['a PDF', 'imageUnsupported', Buffer.from('%PDF-1.7 document')],
    ['an animated WebP', 'imageAnimated', readFixture('animated.webp')],
    ['an arithmetic-coded JPEG', 'imageJpegCoding', arithmeticJpeg],
    ['a 12-bit JPEG', 'imageJpegCoding', twelveBitJpeg],
    ['a 400 MP JPEG', 'imageTooLarge', createJpegWithSize(20_000, 20_000)],
    ['a JPEG without its end', 'imageTruncated', readFixture('baseline.jpg').subarray(0, -8)],
    [
      'a JPEG that ends in its header',
      'imageTruncated',
      readFixture('baseline.jpg').subarray(0, 40),
    ],
    [
      'a JPEG with a short scan and an end marker',
      'imageTruncated',
      Buffer.concat([readFixture('baseline.jpg').subarray(0, -8), endMarker]),
    ],
    ['half a PNG', 'imageTruncated', readFixture('interlaced.png').subarray(0, 80)],
    ['half a WebP', 'imageTruncated', readFixture('lossy.webp').subarray(0, 40)],
    ['half a HEIC', 'imageTruncated', readFixture('tagged.heic').subarray(0, 2000)],
    ['a JPEG of zero width', 'imageCorrupt', createJpegWithSize(0, 32)],
    [
      'a PNG with damaged pixel data',
      'imageCorrupt',
      invertByte(palettePng, palettePng.indexOf('IDAT') + 8),
    ],
    ['a WebP with a damaged start code', 'imageCorrupt', invertByte(readFixture('lossy.webp'), 23)],
  ])('%s is refused as %s', async (_, code, bytes) => {
    await expect(preparePhoto(bytes)).rejects.toMatchObject({ code });
  });

  test.each(['baseline.jpg', 'progressive.jpg', 'palette.png', 'alpha.webp', 'tagged.heic'])(
    'any damaged byte in %s gives a result or an EngineError',
    async (fileName) => {
      const offsetArbitrary = fc.nat(Math.min(600, readFixture(fileName).length - 1));
      await fc.assert(
        fc.asyncProperty(offsetArbitrary, fc.nat(255), (offset, value) =>
          preparePhoto(readFixture(fileName).fill(value, offset, offset + 1)).then(
            () => true,
            (error: unknown) => error instanceof EngineError,
          ),
        ),
        { numRuns: 200 },
      );
    },
  );

  test('the JPEG decoder works again after a fatal error', async () => {
    const damaged = readFixture('baseline.jpg');
    invertByte(damaged, damaged.indexOf('ffc4', 0, 'hex') + 4);
    await expect(preparePhoto(damaged)).rejects.toMatchObject({ code: 'imageCorrupt' });

    expect((await preparePhoto(readFixture('baseline.jpg'))).status).toBe('ready');
  });
});
