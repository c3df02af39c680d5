import { readFileSync } from 'node:fs';

import type { SourcePhoto } from '../../src/platform/photos/SourcePhoto';

/** Reads the image file at `path`, which is relative to the repository root. */
export function readPhoto(path: string): SourcePhoto {
  return { data: readFileSync(path, 'base64'), focalLength35Mm: null };
}

export function readSamplePhoto(): SourcePhoto {
  return readPhoto('assets/samples/gasket.jpg');
}
