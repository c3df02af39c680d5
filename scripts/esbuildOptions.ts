import type { BuildOptions } from 'esbuild';

/** Options for every bundle that contains engine code. */
export const ENGINE_BUILD_OPTIONS = {
  bundle: true,
  loader: { '.wasm': 'binary' },
  logLevel: 'warning',
} as const satisfies BuildOptions;
