import {
  getModuleBinaryName,
  getModuleScriptName,
  type EngineModules,
  type ModuleResponse,
  type RunModule,
} from './engineModules';
import type { StartWorker, WorkerHandle } from './startWorker';

interface ModuleHost {
  readonly loadAsset: (name: string, signal: AbortSignal) => Promise<Uint8Array<ArrayBuffer>>;
  readonly startWorker: StartWorker;
}

/** Returns the `runModule` of one call. Aborting `signal` terminates the module's Worker. */
export function createModuleRunner(
  { loadAsset, startWorker }: ModuleHost,
  signal: AbortSignal,
): RunModule {
  return async (name, input, reportProgress) => {
    type Output = EngineModules[typeof name]['output'];
    const script = new TextDecoder().decode(await loadAsset(getModuleScriptName(name), signal));
    const binary = await loadAsset(getModuleBinaryName(name), signal);
    signal.throwIfAborted();

    let worker: WorkerHandle | undefined;
    const runEnd = new AbortController();
    return new Promise<Output>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason), { signal: runEnd.signal });
      worker = startWorker<ModuleResponse<Output>>(script, {
        onError: reject,
        onMessage: (response) => {
          if (response.type === 'progress') {
            reportProgress(response.fraction).catch(reject);
          } else if (response.type === 'result') {
            resolve(response.output);
          } else {
            reject(new Error(`Module ${name} failed: ${response.message}`));
          }
        },
      });
      worker.postMessage({ binary, input }, [binary.buffer]);
    }).finally(() => {
      runEnd.abort();
      worker?.terminate();
    });
  };
}
