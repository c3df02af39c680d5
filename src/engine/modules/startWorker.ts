interface WorkerCallbacks<Message> {
  readonly onMessage: (message: Message) => void;
  readonly onError: (error: Error) => void;
}

export interface WorkerHandle {
  readonly postMessage: (message: unknown, transfer?: ArrayBuffer[]) => void;
  readonly terminate: () => void;
}

/** Runs the source text `script` in a new Worker. */
export type StartWorker = <Message>(
  script: string,
  callbacks: WorkerCallbacks<Message>,
) => WorkerHandle;

export const startBlobWorker: StartWorker = (script, { onMessage, onError }) => {
  const scriptUrl = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
  const worker = new Worker(scriptUrl);
  worker.onmessage = ({ data }) => onMessage(data);
  worker.onerror = ({ message }) => onError(new Error(message));
  return {
    postMessage: (message, transfer = []) => worker.postMessage(message, transfer),
    terminate: () => {
      worker.terminate();
      URL.revokeObjectURL(scriptUrl);
    },
  };
};
