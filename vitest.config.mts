import { defineConfig, type Plugin } from 'vitest/config';

/** Loads `.wasm` imports as bytes, like esbuild's `binary` loader in the engine build. */
const wasmBytesLoader: Plugin = {
  name: 'wasm-bytes-loader',
  enforce: 'pre',
  load: (id) =>
    id.endsWith('.wasm')
      ? `import { readFileSync } from 'node:fs'; export default readFileSync(${JSON.stringify(id)});`
      : null,
};

export default defineConfig({
  plugins: [wasmBytesLoader],
  test: {
    include: ['src/{core,engine,storage}/**/*.test.ts', 'test/engine/**/*.test.ts'],
    setupFiles: ['test/support/seedPropertyTests.ts'],
    server: { deps: { inline: [/\.wasm$/] } },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
