import { useSyncExternalStore } from 'react';

import { createRequiredContext } from '../platform/createRequiredContext';
import type { Preferences } from './PreferenceStore';
import type { Storage } from './Storage';

export const [StorageContext, useStorage] = createRequiredContext<Storage>('StorageContext');

export function usePreferences(): Preferences {
  const { preferences } = useStorage();
  return useSyncExternalStore(preferences.addListener, preferences.getPreferences);
}
