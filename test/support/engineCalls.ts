import { EngineClient, type CallOptions } from '../../src/engine/client/EngineClient';
import type { EngineMethod, EngineResult } from '../../src/engine/protocol/engineApi';

/** Answers `replacedMethod` with `respond`. The real engine answers every other call. */
export function replaceEngineCalls<Method extends EngineMethod>(
  replacedMethod: Method,
  respond: (options?: CallOptions) => Promise<EngineResult<Method>>,
) {
  const { call } = EngineClient.prototype;
  return jest.spyOn(EngineClient.prototype, 'call').mockImplementation(function (
    this: EngineClient,
    method,
    request,
    options,
  ) {
    return method === replacedMethod ? respond(options) : call.call(this, method, request, options);
  });
}

/** Keeps every call of `heldMethod` pending. Returns the list that receives their abort signals. */
export function holdEngineCalls(heldMethod: EngineMethod): (AbortSignal | undefined)[] {
  const signals: (AbortSignal | undefined)[] = [];
  replaceEngineCalls(heldMethod, (options) => {
    signals.push(options?.signal);
    return new Promise(() => undefined);
  });
  return signals;
}
