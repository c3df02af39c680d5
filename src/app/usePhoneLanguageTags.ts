import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../platform/PlatformContext';

/** Returns the phone's BCP 47 tags. Android changes them without restarting the app. */
export function usePhoneLanguageTags(): readonly string[] {
  const { system } = usePlatform();
  const [languageTags, setLanguageTags] = useState(() => system.getLocales());

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setLanguageTags(system.getLocales()),
    );
    return () => subscription.remove();
  }, [system]);

  return languageTags;
}
