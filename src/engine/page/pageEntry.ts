/** Relays string messages between the page's host and the engine Worker. */
import { startBlobWorker } from '../modules/startWorker';
import { PAGE_FAILED_MESSAGE, PAGE_UNSUPPORTED_MESSAGE } from '../protocol/channel';

/** The bundled `workerEntry.ts`, defined by the engine build. */
declare const WORKER_SCRIPT: string;

declare global {
  interface Window {
    readonly ReactNativeWebView?: { postMessage(message: string): void };
  }
}

function sendToHost(message: string): void {
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(message);
  } else {
    window.parent.postMessage(message, '*');
  }
}

function relayMessages(): void {
  const worker = startBlobWorker<string>(WORKER_SCRIPT, {
    onMessage: sendToHost,
    onError: () => sendToHost(PAGE_FAILED_MESSAGE),
  });
  // iOS dispatches on `window` and Android on `document`; the capture phase sees both.
  window.addEventListener('message', ({ data }) => worker.postMessage(data), true);
}

if (typeof WebAssembly === 'undefined') {
  window.addEventListener('load', () => sendToHost(PAGE_UNSUPPORTED_MESSAGE));
} else {
  relayMessages();
}
