import type { CsgBody } from '../../core/geometry/csg';
import type { ImagePoint } from '../../core/geometry/point';
import type { DrawingUnit } from '../../core/units';
import type { PartGuide } from '../../core/vector/partGuide';
import type { MaskedImage } from '../smart-cut-out/crop';

/**
 * Large WebAssembly modules that load on demand, each in a disposable Worker. Inputs and outputs
 * cross by structured clone. `scripts/engine/buildEngine.ts` lists the entry and binary of each.
 */
export interface EngineModules {
  readonly step: {
    readonly input: { readonly bodies: readonly CsgBody[]; readonly unit: DrawingUnit };
    readonly output: Uint8Array;
  };
  readonly onnx: {
    readonly input: {
      readonly model: Uint8Array;
      readonly photo: MaskedImage;
      readonly point: ImagePoint;
    };
    readonly output: PartGuide | null;
  };
}

export type ModuleName = keyof EngineModules;

/** Runs the module `name` once. Its Worker ends on completion, failure or a rejected `reportProgress`. */
export type RunModule = <Name extends ModuleName>(
  name: Name,
  input: EngineModules[Name]['input'],
  reportProgress: (fraction: number) => Promise<void>,
) => Promise<EngineModules[Name]['output']>;

export interface ModuleRequest<Input> {
  readonly binary: Uint8Array<ArrayBuffer>;
  readonly input: Input;
}

export type ModuleResponse<Output> =
  | { readonly type: 'progress'; readonly fraction: number }
  | { readonly type: 'result'; readonly output: Output }
  | { readonly type: 'error'; readonly message: string };

// The file stems differ because Android drops the extension of a bundled asset.

export function getModuleScriptName(name: ModuleName): string {
  return `${name}-script.txt`;
}

export function getModuleBinaryName(name: ModuleName): string {
  return `${name}-binary.wasm`;
}
