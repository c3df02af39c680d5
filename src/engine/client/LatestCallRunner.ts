import { EngineError } from '../protocol/EngineError';

interface QueuedCall {
  readonly start: () => void;
  readonly cancel: () => void;
}

/**
 * Runs `maxRunningCount` calls at a time and keeps only the newest waiting call, so that a slider
 * never builds a backlog. A running call still completes, so results keep arriving during a drag.
 */
export class LatestCallRunner {
  private runningCount = 0;
  private queuedCall: QueuedCall | null = null;

  constructor(private readonly maxRunningCount = 1) {}

  /** Rejects with `cancelled` when a newer call replaces this one before it has started. */
  runLatest<Result>(startCall: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.queuedCall?.cancel();
      this.queuedCall = {
        start: () =>
          void startCall()
            .then(resolve, reject)
            .finally(() => {
              this.runningCount--;
              this.startQueuedCall();
            }),
        cancel: () => reject(new EngineError('cancelled', 'A newer call replaced this call')),
      };
      this.startQueuedCall();
    });
  }

  private startQueuedCall(): void {
    const call = this.queuedCall;
    if (call && this.runningCount < this.maxRunningCount) {
      this.queuedCall = null;
      this.runningCount++;
      call.start();
    }
  }
}
