import { StorageFullError } from '../../platform/files/StorageFullError';

/** A shorter delay loses less in a crash, but writes more often during a run of edits. */
export const AUTOSAVE_DELAY_MS = 600;

export type SaveFailure = 'storageFull' | 'unknown';

export interface SaveStatus<State> {
  readonly savedState: State;
  /** Why the last attempt failed, or null when it succeeded. */
  readonly failure: SaveFailure | null;
}

/** Debounces saves and runs them one at a time, each with the latest state. */
export class Autosaver<State> {
  private latestState: State;
  private savedState: State;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;
  private lastAttempt = Promise.resolve(true);

  constructor(
    savedState: State,
    private readonly saveState: (state: State) => Promise<void>,
    private readonly onStatusChange: (status: SaveStatus<State>) => void,
  ) {
    this.latestState = savedState;
    this.savedState = savedState;
  }

  scheduleSave(state: State): void {
    this.latestState = state;
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(() => void this.flushSave(), AUTOSAVE_DELAY_MS);
  }

  /** Saves now. Resolves to whether the latest state is stored, and never rejects. */
  readonly flushSave = (): Promise<boolean> => {
    clearTimeout(this.timeoutId);
    this.lastAttempt = this.lastAttempt.then(() => this.attemptSave());
    return this.lastAttempt;
  };

  private async attemptSave(): Promise<boolean> {
    const state = this.latestState;
    let failure: SaveFailure | null = null;
    try {
      if (state !== this.savedState) {
        await this.saveState(state);
        this.savedState = state;
      }
    } catch (error) {
      failure = error instanceof StorageFullError ? 'storageFull' : 'unknown';
      if (failure === 'unknown') {
        console.warn('Could not save the edited state', error);
      }
    }
    this.onStatusChange({ savedState: this.savedState, failure });
    return failure === null;
  }
}
