import type { BuildOptions } from 'esbuild';

/** Options for every bundle that contains engine code. */
export const ENGINE_BUILD_OPTIONS = {
  bundle: true,
  loader: { '.wasm': 'binary', '.ttf': 'binary' },
  // Without a target, the binary loader emits Uint8Array.fromBase64, which Node 20 lacks.
  target: 'es2022',
  logLevel: 'warning',
} as const satisfies BuildOptions;
