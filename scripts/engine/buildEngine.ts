/** Writes the engine page and the assets of its on-demand modules. */
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import {
  getModuleBinaryName,
  getModuleScriptName,
  type ModuleName,
} from '../../src/engine/modules/engineModules';
import {
  ENGINE_ASSET_DIRECTORY,
  ENGINE_INPUTS_DIRECTORY,
  ENGINE_PAGE_PATH,
  ENGINE_WORKER_PATH,
} from './enginePaths';
import { ENGINE_BUILD_OPTIONS } from './esbuildOptions';

const MODULE_SOURCES: readonly { name: ModuleName; entryPath: string; binaryPath: string }[] = [
  {
    name: 'step',
    entryPath: 'src/engine/formats/solid/step/stepEntry.ts',
    binaryPath: require.resolve('replicad-opencascadejs/wasm'),
  },
  {
    name: 'onnx',
    entryPath: 'src/engine/smart-cut-out/onnxEntry.ts',
    binaryPath: require.resolve('onnxruntime-web/ort-wasm-simd-threaded.wasm'),
  },
];

/** Blocks all network access. OpenCascade needs `unsafe-eval`. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'unsafe-eval'; worker-src blob:";

async function bundleScript(
  entryPath: string,
  define: Record<string, string> = {},
): Promise<string> {
  const { outputFiles, metafile } = await build({
    ...ENGINE_BUILD_OPTIONS,
    entryPoints: [entryPath],
    write: false,
    metafile: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    // Emscripten's loaders import these only when they detect Node.
    external: ['node:*', 'module', 'fs', 'path', 'crypto', 'url'],
    define: { 'import.meta.url': '"https://localhost/"', ...define },
  });
  writeOutput(
    path.join(ENGINE_INPUTS_DIRECTORY, `${path.parse(entryPath).name}.json`),
    JSON.stringify(Object.keys(metafile.inputs)),
  );
  return outputFiles[0].text;
}

/** Replaces the file in one step, so that a running bundler or test never reads half of it. */
function writeOutput(outputPath: string, content: string | Uint8Array): void {
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, outputPath);
}

async function buildPage(): Promise<void> {
  const workerScript = await bundleScript('src/engine/page/workerEntry.ts');
  // esbuild escapes `</script` in string literals, so the result is safe to inline.
  const pageScript = await bundleScript('src/engine/page/pageEntry.ts', {
    WORKER_SCRIPT: JSON.stringify(workerScript),
  });
  writeOutput(ENGINE_WORKER_PATH, workerScript);
  writeOutput(
    ENGINE_PAGE_PATH,
    `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}"><script>${pageScript}</script>`,
  );
}

async function buildModules(): Promise<void> {
  for (const { name, entryPath, binaryPath } of MODULE_SOURCES) {
    const script = await bundleScript(entryPath);
    writeOutput(path.join(ENGINE_ASSET_DIRECTORY, getModuleScriptName(name)), script);
    writeOutput(
      path.join(ENGINE_ASSET_DIRECTORY, getModuleBinaryName(name)),
      readFileSync(binaryPath),
    );
  }
}

void Promise.all([buildPage(), buildModules()]);
