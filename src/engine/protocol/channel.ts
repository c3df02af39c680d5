import type { Base64 } from '../../core/base64';
import { EngineError, type EngineErrorCode } from './EngineError';
import type { EngineMethod } from './engineApi';

/** Functions that the app calls in the Worker. */
export interface WorkerFunctions {
  runCall(callId: number, method: EngineMethod, request: unknown): Promise<unknown>;
  cancelCall(callId: number): void;
}

/** Functions that the Worker calls in the app. */
export interface AppFunctions {
  reportProgress(callId: number, fraction: number): void;
  readFile(path: string): Promise<Base64>;
  /** Returns up to `byteCount` bytes of a stored file; fewer only at its end. */
  readFileRange(path: string, offset: number, byteCount: number): Promise<Base64>;
  /** Returns up to `byteCount` bytes of a bundled asset; fewer only at its end. */
  readAsset(name: string, offset: number, byteCount: number): Promise<Base64>;
}

// Messages from the page itself. No frame equals one, because a frame starts with a prefix.
export const PAGE_UNSUPPORTED_MESSAGE = 'unsupported';
export const PAGE_FAILED_MESSAGE = 'failed';

/** Longer messages are split, because a WebView delivers each one as a single script string. */
export const MAX_FRAME_LENGTH = 1_000_000;

/** Large files are read in chunks of this size. As base64, one chunk fits one frame. */
export const CHUNK_BYTE_COUNT = 720_000;

const PARTIAL_FRAME_PREFIX = '+';
const FINAL_FRAME_PREFIX = '.';

/** The transport of one side of the RPC connection, in the shape that birpc expects. */
export interface Channel {
  readonly post: (message: unknown) => void;
  readonly on: (listener: (message: unknown) => void) => void;
  readonly receiveFrame: (frame: string) => void;
}

interface RpcMessage {
  /** birpc's field for a rejection. */
  readonly e?: unknown;
}

interface SerializedError {
  readonly code: EngineErrorCode;
  readonly message: string;
}

export function createChannel(sendFrame: (frame: string) => void): Channel {
  let receivedParts: string[] = [];
  let messageListener: ((message: unknown) => void) | null = null;
  return {
    post: (message) =>
      splitIntoFrames(serializeMessage(message as RpcMessage)).forEach((frame) => sendFrame(frame)),
    on: (listener) => {
      messageListener = listener;
    },
    receiveFrame: (frame) => {
      receivedParts.push(frame.slice(1));
      if (frame.startsWith(FINAL_FRAME_PREFIX)) {
        const text = receivedParts.join('');
        receivedParts = [];
        messageListener?.(parseMessage(text));
      }
    },
  };
}

function splitIntoFrames(text: string): string[] {
  const frames: string[] = [];
  let start = 0;
  while (text.length - start > MAX_FRAME_LENGTH) {
    // A native bridge would replace each half of a split surrogate pair.
    const splitsSurrogatePair = (text.codePointAt(start + MAX_FRAME_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + MAX_FRAME_LENGTH - Number(splitsSurrogatePair);
    frames.push(PARTIAL_FRAME_PREFIX + text.slice(start, end));
    start = end;
  }
  return [...frames, FINAL_FRAME_PREFIX + text.slice(start)];
}

function serializeMessage(message: RpcMessage): string {
  if (message.e === undefined) {
    return JSON.stringify(message);
  }
  const error: SerializedError =
    message.e instanceof EngineError
      ? { code: message.e.code, message: message.e.message }
      : { code: 'internal', message: String(message.e) };
  return JSON.stringify({ ...message, e: error });
}

function parseMessage(text: string): RpcMessage {
  const message: { readonly e?: SerializedError } = JSON.parse(text);
  return message.e
    ? { ...message, e: new EngineError(message.e.code, message.e.message) }
    : message;
}
