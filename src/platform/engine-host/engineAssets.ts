import onnxBinary from '../../../assets/engine/onnx-binary.wasm';
import onnxScript from '../../../assets/engine/onnx-script.txt';
import stepBinary from '../../../assets/engine/step-binary.wasm';
import stepScript from '../../../assets/engine/step-script.txt';
import type { Base64 } from '../../core/base64';

/** Returns up to `byteCount` bytes of the engine asset `name`; fewer only at its end. */
export type EngineAssetReader = (
  name: string,
  offset: number,
  byteCount: number,
) => Promise<Base64>;

/** The files of the engine's on-demand modules by name. Metro bundles only static imports. */
const ENGINE_ASSET_MODULES: Readonly<Partial<Record<string, number>>> = {
  'onnx-script.txt': onnxScript,
  'step-script.txt': stepScript,
  // `.wasm` imports are typed as the engine's bundler loads them; Metro gives an asset reference.
  'onnx-binary.wasm': onnxBinary as unknown as number,
  'step-binary.wasm': stepBinary as unknown as number,
};

export function getEngineAssetModule(name: string): number {
  const assetModule = ENGINE_ASSET_MODULES[name];
  if (assetModule === undefined) {
    throw new RangeError(`name must be a bundled engine asset, received "${name}"`);
  }
  return assetModule;
}
