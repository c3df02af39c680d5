import jpegDecoderWasm from '@jsquash/jpeg/codec/dec/mozjpeg_dec.wasm';
import decodeJpegPixels, {
  dispose as disposeJpegDecoder,
  init as initJpegDecoder,
} from '@jsquash/jpeg/decode.js';
import pngCodecWasm from '@jsquash/png/codec/pkg/squoosh_png_bg.wasm';
import { decode as decodePngPixels, init as initPngCodec } from '@jsquash/png/decode.js';
import webpDecoderWasm from '@jsquash/webp/codec/dec/webp_dec.wasm';
import decodeWebpPixels, { init as initWebpDecoder } from '@jsquash/webp/decode.js';

import { copyToArrayBuffer } from '../bytes';
import { memoizeInitializer } from '../memoizeInitializer';
import { EngineError } from '../protocol/EngineError';
import type { DecodableFormat } from './imageFormat';
import type { RgbaImage } from './RgbaImage';

/** libjpeg's warnings after which it fills the missing part of the image with grey. */
const MISSING_DATA_PATTERN = /premature end/i;
/** libjpeg's warnings after which the rest of the image is shifted or discoloured. */
const DAMAGED_DATA_PATTERN = /bad Huffman code|instead of RST|Inconsistent progression/;

/** Resolves to the list to which the decoder appends its warnings and errors. */
const loadJpegDecoder = memoizeInitializer(async (): Promise<string[]> => {
  const messages: string[] = [];
  const options = {
    module: await WebAssembly.compile(jpegDecoderWasm),
    printErr: (message: string) => messages.push(message),
  };
  await initJpegDecoder(options);
  return messages;
});

export const loadPngCodec = memoizeInitializer(() => initPngCodec({ module: pngCodecWasm }));

const loadWebpDecoder = memoizeInitializer(() => {
  const options = { noInitialRun: true, wasmBinary: webpDecoderWasm };
  return initWebpDecoder(options);
});

function throwCorruptionError(cause: unknown): never {
  throw new EngineError('imageCorrupt', `The decoder rejected the image: ${String(cause)}`);
}

async function decodeJpeg(buffer: ArrayBuffer): Promise<RgbaImage> {
  const messages = await loadJpegDecoder();
  const image = await decodeJpegPixels(buffer).catch((error: unknown) => {
    // A fatal error exits without unwinding the instance's stack. The next call gets a new instance.
    disposeJpegDecoder();
    return throwCorruptionError(messages.splice(0).join(' ') || error);
  });
  const warning = messages.splice(0).join(' ');
  if (MISSING_DATA_PATTERN.test(warning)) {
    throw new EngineError('imageTruncated', warning);
  }
  return DAMAGED_DATA_PATTERN.test(warning) ? throwCorruptionError(warning) : image;
}

async function decodePng(buffer: ArrayBuffer): Promise<RgbaImage> {
  await loadPngCodec();
  return decodePngPixels(buffer).catch(throwCorruptionError);
}

async function decodeWebp(buffer: ArrayBuffer): Promise<RgbaImage> {
  await loadWebpDecoder();
  return decodeWebpPixels(buffer).catch(throwCorruptionError);
}

const DECODERS = { jpeg: decodeJpeg, png: decodePng, webp: decodeWebp };

/** Decodes `bytes` without applying the orientation. Rejects with `imageTruncated` or `imageCorrupt`. */
export async function decodePixels(bytes: Uint8Array, format: DecodableFormat): Promise<RgbaImage> {
  const { width, height, data } = await DECODERS[format](copyToArrayBuffer(bytes));
  return { width, height, data };
}
