import { EngineError } from '../protocol/EngineError';

interface QueuedCall {
  readonly start: () => void;
  readonly cancel: () => void;
}

/**
 * Runs one call at a time and keeps only the newest waiting call, so that a slider never builds a
 * backlog. The running call still completes, so results keep arriving during a drag.
 */
export class LatestCallRunner {
  private isRunning = false;
  private queuedCall: QueuedCall | null = null;

  /** Rejects with `cancelled` when a newer call replaces this one before it has started. */
  runLatest<Result>(startCall: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.queuedCall?.cancel();
      this.queuedCall = {
        start: () =>
          void startCall()
            .then(resolve, reject)
            .finally(() => this.startQueuedCall()),
        cancel: () => reject(new EngineError('cancelled', 'A newer call replaced this call')),
      };
      if (!this.isRunning) {
        this.startQueuedCall();
      }
    });
  }

  private startQueuedCall(): void {
    const call = this.queuedCall;
    this.queuedCall = null;
    this.isRunning = call !== null;
    call?.start();
  }
}
