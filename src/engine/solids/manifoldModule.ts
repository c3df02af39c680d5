import createManifoldModule, { type ManifoldToplevel } from 'manifold-3d';
import manifoldWasm from 'manifold-3d/manifold.wasm';

import { memoizeInitializer } from '../memoizeInitializer';

export const loadManifold = memoizeInitializer(async (): Promise<ManifoldToplevel> => {
  const options = { wasmBinary: manifoldWasm, locateFile: () => 'manifold.wasm' };
  const manifold = await createManifoldModule(options);
  manifold.setup();
  return manifold;
});
