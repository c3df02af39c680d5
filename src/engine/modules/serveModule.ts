import type { EngineModules, ModuleName, ModuleRequest, ModuleResponse } from './engineModules';

/** Makes the current Worker answer one `runModule` request with `computeOutput`. */
export function serveModule<Name extends ModuleName>(
  computeOutput: (
    request: ModuleRequest<EngineModules[Name]['input']>,
    reportProgress: (fraction: number) => void,
  ) => Promise<EngineModules[Name]['output']>,
): void {
  const sendResponse = (response: ModuleResponse<EngineModules[Name]['output']>): void =>
    self.postMessage(response);
  self.onmessage = ({ data }) =>
    computeOutput(data, (fraction) => sendResponse({ type: 'progress', fraction })).then(
      (output) => sendResponse({ type: 'result', output }),
      (error: unknown) => sendResponse({ type: 'error', message: String(error) }),
    );
}
