import { useState } from 'react';

import { StorageFullError } from '../../platform/files/StorageFullError';
import { usePlatform } from '../../platform/PlatformContext';
import type { Preferences } from '../../storage/PreferenceStore';
import { useStorage } from '../../storage/StorageContext';

type PreferenceSheet = 'language' | 'appearance' | 'kerf';

export interface PreferenceEditor {
  readonly sheet: PreferenceSheet | null;
  readonly failure: 'storageFull' | 'unknown' | null;
  /** Opens `sheet`, or closes the open one when it is null. */
  showSheet(sheet: PreferenceSheet | null): void;
  /** Closes the sheet once `changes` are stored. After a failure it stays open, with its input. */
  savePreferences(changes: Partial<Preferences>): void;
}

export function usePreferenceEditor(): PreferenceEditor {
  const { preferences } = useStorage();
  const { haptics } = usePlatform();
  const [sheet, setSheet] = useState<PreferenceEditor['sheet']>(null);
  const [failure, setFailure] = useState<PreferenceEditor['failure']>(null);

  function showSheet(nextSheet: PreferenceSheet | null): void {
    setSheet(nextSheet);
    setFailure(null);
  }

  function reportFailure(error: unknown): void {
    haptics.playFeedback('error');
    if (error instanceof StorageFullError) {
      setFailure('storageFull');
    } else {
      console.warn('Could not store the preferences', error);
      setFailure('unknown');
    }
  }

  return {
    sheet,
    failure,
    showSheet,
    savePreferences: (changes) =>
      void preferences.updatePreferences(changes).then(() => showSheet(null), reportFailure),
  };
}
