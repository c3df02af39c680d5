import { defineConfig, type Plugin } from 'vitest/config';

const BINARY_FILE_PATTERN = /\.(wasm|ttf)$/;

/** Loads `.wasm` and `.ttf` imports as bytes, like esbuild's `binary` loader in the engine build. */
const binaryLoader: Plugin = {
  name: 'binary-loader',
  enforce: 'pre',
  load: (id) =>
    BINARY_FILE_PATTERN.test(id)
      ? `import { readFileSync } from 'node:fs'; export default readFileSync(${JSON.stringify(id)});`
      : null,
};

export default defineConfig({
  plugins: [binaryLoader],
  test: {
    include: ['src/{core,engine,storage}/**/*.test.ts', 'test/engine/**/*.test.ts'],
    setupFiles: ['test/support/seedPropertyTests.ts'],
    server: { deps: { inline: [BINARY_FILE_PATTERN] } },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
