import { type } from 'arktype';

import manifest from './manifest.json';

const httpsUrlSchema = type('string').matching(/^https:\/\/\S+$/);

const manifestEntrySchema = type({
  id: "'u2netp'",
  name: 'string > 0',
  version: 'string > 0',
  sizeBytes: 'number.integer > 0',
  sha256: /^[0-9a-f]{64}$/,
  url: httpsUrlSchema,
  license: 'string > 0',
  projectUrl: httpsUrlSchema,
});

export type ManifestEntry = typeof manifestEntrySchema.infer;

export type ModelId = ManifestEntry['id'];

export function parseManifest(json: unknown): ManifestEntry[] {
  return manifestEntrySchema.array().assert(json);
}

export const MODEL_MANIFEST = parseManifest(manifest);
