/** Exports both phone bundles, and checks that they hold the engine and no development tooling. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ENGINE_ASSET_DIRECTORY, PHONE_EXPORT_DIRECTORY } from '../engine/enginePaths';

const PLATFORMS = ['android', 'ios'];

/** Source paths of tooling, of browser-only packages, and of engine code that Hermes must not load. */
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|test|bench|scripts)\/|node_modules\/(sql\.js|react-dom|react-native-web)\/|^\/?src\/engine\/(?!client\/|protocol\/)/;

interface PlatformMetadata {
  readonly bundle: string;
  readonly assets: readonly { readonly path: string }[];
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(PHONE_EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function formatSize(relativePaths: readonly string[]): string {
  const byteCount = [...new Set(relativePaths)].reduce(
    (sum, relativePath) => sum + statSync(path.join(PHONE_EXPORT_DIRECTORY, relativePath)).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

function checkPlatform(platform: string, { bundle, assets }: PlatformMetadata): void {
  const assetPaths = assets.map((asset) => asset.path);
  for (const fileName of readdirSync(ENGINE_ASSET_DIRECTORY)) {
    // The export names each asset by the MD5 of its content.
    const content = readFileSync(path.join(ENGINE_ASSET_DIRECTORY, fileName));
    const hash = createHash('md5').update(content).digest('hex');
    assert(assetPaths.includes(`assets/${hash}`), `The ${platform} export lacks ${fileName}`);
  }

  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  assert(sources.includes('/index.tsx'), `The ${platform} source map lacks /index.tsx`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: code ${formatSize([bundle])}, assets ${formatSize(assetPaths)}`);
}

execFileSync(
  'npx',
  [
    ...['expo', 'export', '--source-maps', '--output-dir', PHONE_EXPORT_DIRECTORY],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // Hermes ships no bytecode compiler for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ],
  { stdio: ['ignore', 'ignore', 'inherit'] },
);
const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformMetadata> }>(
  'metadata.json',
);
PLATFORMS.forEach((platform) => checkPlatform(platform, fileMetadata[platform]));
