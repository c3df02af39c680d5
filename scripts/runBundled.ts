/** Usage: runBundled.ts ENTRY [ARGUMENT…]. Bundles ENTRY as the engine is bundled, then runs it. */
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { ENGINE_BUILD_OPTIONS } from './engine/esbuildOptions';

const [entryPath, ...entryArguments] = process.argv.slice(2);
const buildDirectory = path.join(__dirname, '..', 'build');
mkdirSync(buildDirectory, { recursive: true });
const outputDirectory = mkdtempSync(path.join(buildDirectory, 'bundle-'));
const outputPath = path.join(outputDirectory, 'main.mjs');

try {
  buildSync({
    ...ENGINE_BUILD_OPTIONS,
    entryPoints: [entryPath],
    outfile: outputPath,
    platform: 'node',
    format: 'esm',
    // It finds its WebAssembly file through __dirname.
    external: ['sql.js'],
    // CommonJS dependencies need `require` inside an ES module bundle.
    banner: {
      js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
    },
  });
  const { status } = spawnSync(process.execPath, [outputPath, ...entryArguments], {
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
