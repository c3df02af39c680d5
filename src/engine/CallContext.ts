import type { RunModule } from './modules/engineModules';

/** The services that one engine call receives from its caller. */
export interface CallContext {
  /** Reads a file of the app's data directory. Rejects with `fileUnreadable`. */
  readFile(path: string): Promise<Uint8Array>;
  /** Reads up to `byteCount` bytes of such a file; fewer only at its end, and none beyond it. */
  readFileRange(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Reports `fraction` (0–1) of the work as done. Rejects with `cancelled` after a cancellation. */
  reportProgress(fraction: number): Promise<void>;
  readonly runModule: RunModule;
}

/** The implementation of the protocol interface `Api`. */
export type Handlers<Api> = {
  readonly [Method in keyof Api]: Api[Method] extends (request: infer Request) => infer Result
    ? (request: Request, context: CallContext) => Result | Promise<Result>
    : never;
};
