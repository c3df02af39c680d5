import { createBirpc, type BirpcReturn } from 'birpc';

import {
  createChannel,
  PAGE_FAILED_MESSAGE,
  PAGE_UNSUPPORTED_MESSAGE,
  type AppFunctions,
  type Channel,
  type WorkerFunctions,
} from '../protocol/channel';
import type { EngineMethod, EngineRequest, EngineResult } from '../protocol/engineApi';
import { EngineError } from '../protocol/EngineError';
import { startWatchdog } from './startWatchdog';

/** The longest silence of a call. Progress restarts it, so it only has to exceed the slowest step. */
export const CALL_TIMEOUT_MS = 120_000;

export interface CallOptions {
  readonly signal?: AbortSignal;
  readonly onProgress?: (fraction: number) => void;
}

type EngineFiles = Pick<AppFunctions, 'readFile' | 'readFileRange' | 'readAsset'>;

/** `stopped` lasts until the next call, so that a page that always fails cannot restart in a loop. */
interface HostState {
  readonly status: 'running' | 'stopped' | 'unsupported';
  /** Changes whenever a new host must be mounted. */
  readonly hostId: number;
}

export const INITIAL_HOST_STATE: HostState = { status: 'running', hostId: 0 };

interface PendingCall {
  readonly send: (rpc: WorkerRpc) => void;
  readonly reportProgress: (fraction: number) => void;
  readonly reject: (error: EngineError) => void;
}

type WorkerRpc = BirpcReturn<WorkerFunctions, AppFunctions>;

/** The app's side of the engine. Calls wait for a connection, and reject with an `EngineError`. */
export class EngineClient {
  private connection: { readonly rpc: WorkerRpc; readonly channel: Channel } | null = null;
  private readonly pendingCalls = new Map<number, PendingCall>();
  private nextCallId = 1;
  private isMounted = true;
  private hostState = INITIAL_HOST_STATE;

  constructor(
    private readonly files: EngineFiles,
    private readonly onHostStateChange: (state: HostState) => void,
  ) {}

  call<Method extends EngineMethod>(
    method: Method,
    request: EngineRequest<Method>,
    { signal, onProgress }: CallOptions = {},
  ): Promise<EngineResult<Method>> {
    const callId = this.nextCallId++;
    const watchdog = startWatchdog(CALL_TIMEOUT_MS, () =>
      this.stopHost(
        new EngineError('timeout', `${method} gave no response within ${CALL_TIMEOUT_MS} ms`),
      ),
    );
    const cancelCall = (): void => {
      this.pendingCalls
        .get(callId)
        ?.reject(new EngineError('cancelled', `${method} was cancelled`));
      void this.connection?.rpc.cancelCall.asEvent(callId);
    };

    return new Promise<EngineResult<Method>>((resolve, reject) => {
      const pendingCall: PendingCall = {
        send: (rpc) =>
          rpc
            .runCall(callId, method, request)
            .then((result) => resolve(result as EngineResult<Method>), reject),
        reportProgress: (fraction) => {
          watchdog.resetTimer();
          onProgress?.(fraction);
        },
        reject: (error) => {
          this.pendingCalls.delete(callId);
          reject(error);
        },
      };
      this.pendingCalls.set(callId, pendingCall);
      signal?.addEventListener('abort', cancelCall);
      if (signal?.aborted || !this.isMounted) {
        cancelCall();
      } else if (this.connection) {
        pendingCall.send(this.connection.rpc);
      } else if (this.hostState.status === 'unsupported') {
        pendingCall.reject(createUnsupportedError());
      } else if (this.hostState.status === 'stopped') {
        this.setHostState({ status: 'running', hostId: this.hostState.hostId + 1 });
      }
    }).finally(() => {
      watchdog.stopTimer();
      signal?.removeEventListener('abort', cancelCall);
      this.pendingCalls.delete(callId);
    });
  }

  /** Starts a connection to a new Worker, and sends it every call that is still unanswered. */
  openConnection(sendFrame: (frame: string) => void): void {
    if (this.hostState.status !== 'running') {
      return;
    }
    const channel = createChannel(sendFrame);
    const appFunctions: AppFunctions = {
      ...this.files,
      reportProgress: (callId, fraction) => this.pendingCalls.get(callId)?.reportProgress(fraction),
    };
    const rpc = createBirpc<WorkerFunctions, AppFunctions>(appFunctions, {
      ...channel,
      timeout: -1,
    });
    this.connection = { rpc, channel };
    this.pendingCalls.forEach((pendingCall) => pendingCall.send(rpc));
  }

  receiveMessage(message: string): void {
    if (message === PAGE_UNSUPPORTED_MESSAGE) {
      this.stopHost(createUnsupportedError());
    } else if (message === PAGE_FAILED_MESSAGE) {
      this.stopHost(new EngineError('terminated', 'The engine Worker crashed'));
    } else {
      this.connection?.channel.receiveFrame(message);
    }
  }

  /** Drops the connection and rejects every unanswered call with `error`. */
  stopHost(error: EngineError): void {
    this.connection = null;
    const status = error.code === 'webAssemblyUnavailable' ? 'unsupported' : 'stopped';
    this.setHostState({ ...this.hostState, status });
    this.pendingCalls.forEach((pendingCall) => pendingCall.reject(error));
  }

  /** While the provider is unmounted no host can answer, so every call rejects with `cancelled`. */
  setIsMounted(isMounted: boolean): void {
    this.isMounted = isMounted;
    if (!isMounted) {
      const error = new EngineError('cancelled', 'The engine provider was unmounted');
      this.pendingCalls.forEach((pendingCall) => pendingCall.reject(error));
    }
  }

  private setHostState(state: HostState): void {
    this.hostState = state;
    this.onHostStateChange(state);
  }
}

function createUnsupportedError(): EngineError {
  return new EngineError('webAssemblyUnavailable', 'The WebView has no WebAssembly global');
}
