import { useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { Autosaver, type SaveFailure, type SaveStatus } from './Autosaver';

export interface Autosave {
  readonly hasUnsavedChanges: boolean;
  readonly failure: SaveFailure | null;
  /** Saves now. Resolves to whether the latest state is stored. */
  readonly flushSave: () => Promise<boolean>;
}

/**
 * Saves `state` shortly after each change, when the app leaves the foreground, and on unmount.
 * The first `state` counts as saved, and the first `saveState` is used throughout.
 */
export function useAutosave<State>(
  state: State,
  saveState: (state: State) => Promise<void>,
): Autosave {
  const { haptics } = usePlatform();
  const [status, setStatus] = useState<SaveStatus<State>>({ savedState: state, failure: null });
  const [autosaver] = useState(() => new Autosaver(state, saveState, setStatus));
  const scheduledStateRef = useRef(state);

  useEffect(() => {
    if (state !== scheduledStateRef.current) {
      scheduledStateRef.current = state;
      autosaver.scheduleSave(state);
    }
  }, [autosaver, state]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        void autosaver.flushSave();
      }
    });
    return () => {
      subscription.remove();
      void autosaver.flushSave();
    };
  }, [autosaver]);

  useEffect(() => {
    if (status.failure) {
      haptics.playFeedback('error');
    }
  }, [haptics, status]);

  const hasUnsavedChanges = state !== status.savedState;
  return useMemo(
    () => ({ hasUnsavedChanges, failure: status.failure, flushSave: autosaver.flushSave }),
    [hasUnsavedChanges, status.failure, autosaver],
  );
}
