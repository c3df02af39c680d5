import jpegDecoderWasm from '@jsquash/jpeg/codec/dec/mozjpeg_dec.wasm';
import decodeJpeg, { init as initJpegDecoder } from '@jsquash/jpeg/decode.js';
import pngCodecWasm from '@jsquash/png/codec/pkg/squoosh_png_bg.wasm';
import { decode as decodePng, init as initPngCodec } from '@jsquash/png/decode.js';
import webpDecoderWasm from '@jsquash/webp/codec/dec/webp_dec.wasm';
import decodeWebp, { init as initWebpDecoder } from '@jsquash/webp/decode.js';

import { copyToArrayBuffer } from './bytes';
import { memoizeInitializer } from './memoizeInitializer';
import type { RgbaImage } from './RgbaImage';

const loadJpegDecoder = memoizeInitializer(async () =>
  initJpegDecoder({ module: await WebAssembly.compile(jpegDecoderWasm) }),
);
const loadPngCodec = memoizeInitializer(() => initPngCodec({ module: pngCodecWasm }));
const loadWebpDecoder = memoizeInitializer(() => {
  const options = { noInitialRun: true, wasmBinary: webpDecoderWasm };
  return initWebpDecoder(options);
});

const CODECS = {
  jpeg: { load: loadJpegDecoder, decode: decodeJpeg },
  png: { load: loadPngCodec, decode: decodePng },
  webp: { load: loadWebpDecoder, decode: decodeWebp },
};

/** Decodes `bytes` as stored, without applying the orientation. */
export async function decodePixels(
  bytes: Uint8Array,
  format: keyof typeof CODECS,
): Promise<RgbaImage> {
  await CODECS[format].load();
  const { width, height, data } = await CODECS[format].decode(copyToArrayBuffer(bytes));
  return { width, height, data };
}
