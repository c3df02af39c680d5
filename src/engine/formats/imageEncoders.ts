import jpegEncoderWasm from '@jsquash/jpeg/codec/enc/mozjpeg_enc.wasm';
import encodeJpegPixels, { init as initJpegEncoder } from '@jsquash/jpeg/encode.js';
import encodePngPixels from '@jsquash/png/encode.js';

import { MM_PER_INCH } from '../../core/units';
import { concatenateBytes, createDataView } from '../bytes';
import { memoizeInitializer } from '../memoizeInitializer';
import { loadPngCodec } from '../photos/codecs';
import { compositeOnMatte } from '../photos/compositeOnMatte';
import { createPngChunk, PNG_HEADER_LENGTH } from '../photos/pngContainer';
import type { RgbaImage } from '../photos/RgbaImage';

/** Baseline coding without optimisation is about eight times faster, for a larger file. */
const JPEG_OPTIONS = { quality: 92, baseline: true, progressive: false, optimize_coding: false };
/** Offset of the density unit in the JFIF segment with which the encoder starts each file. */
const JFIF_DENSITY_OFFSET = 13;
const JFIF_UNIT_INCH = 1;
const PNG_UNIT_METRE = 1;

const loadJpegEncoder = memoizeInitializer(async () =>
  initJpegEncoder({ module: await WebAssembly.compile(jpegEncoderWasm) }),
);

function createPngDensityChunk(pixelsPerInch: number): Uint8Array {
  const pixelsPerMetre = Math.round((pixelsPerInch * 1000) / MM_PER_INCH);
  const payload = new Uint8Array(9);
  const view = createDataView(payload);
  view.setUint32(0, pixelsPerMetre);
  view.setUint32(4, pixelsPerMetre);
  view.setUint8(8, PNG_UNIT_METRE);
  return createPngChunk('pHYs', payload);
}

/** Encodes `image` with its transparency. `pixelsPerInch` records the physical size. */
export async function encodePng(image: RgbaImage, pixelsPerInch?: number): Promise<Uint8Array> {
  await loadPngCodec();
  const bytes = new Uint8Array(await encodePngPixels(image));
  if (pixelsPerInch === undefined) {
    return bytes;
  }
  return concatenateBytes([
    bytes.subarray(0, PNG_HEADER_LENGTH),
    createPngDensityChunk(pixelsPerInch),
    bytes.subarray(PNG_HEADER_LENGTH),
  ]);
}

/** Encodes `image` over white. `pixelsPerInch`, an integer, records the physical size. */
export async function encodeJpeg(image: RgbaImage, pixelsPerInch?: number): Promise<Uint8Array> {
  await loadJpegEncoder();
  const bytes = new Uint8Array(await encodeJpegPixels(compositeOnMatte(image, 255), JPEG_OPTIONS));
  if (pixelsPerInch !== undefined) {
    const view = createDataView(bytes);
    view.setUint8(JFIF_DENSITY_OFFSET, JFIF_UNIT_INCH);
    view.setUint16(JFIF_DENSITY_OFFSET + 1, pixelsPerInch);
    view.setUint16(JFIF_DENSITY_OFFSET + 3, pixelsPerInch);
  }
  return bytes;
}
