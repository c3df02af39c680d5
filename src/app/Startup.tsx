import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';

import { usePlatform } from '../platform/PlatformContext';
import { openStorage } from '../storage/Storage';
import { StorageContext } from '../storage/StorageContext';
import { FONT_ASSETS } from '../ui/theme';
import { AppearanceProvider } from './AppearanceProvider';
import { AppContent } from './AppContent';
import { StartupErrorScreen } from './StartupErrorScreen';

/** Keeps the splash screen up until the fonts and the storage are ready. */
export function Startup(): ReactElement | null {
  const platform = usePlatform();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const {
    data: storage,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['storage'],
    queryFn: () => openStorage(platform),
    staleTime: 'static',
    structuralSharing: false,
  });
  // Without its fonts the app is still usable, in the system's.
  const isReady = !isPending && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      platform.system.hideSplashScreen();
    }
  }, [isReady, platform]);

  useEffect(() => {
    storage?.writer
      .deleteOrphanFiles()
      .catch((cause: unknown) => console.warn('Could not list the project directories', cause));
  }, [storage]);

  if (!isReady) {
    return null;
  }
  if (!storage) {
    return (
      <AppearanceProvider>
        <StartupErrorScreen error={error} onRetry={() => void refetch()} />
      </AppearanceProvider>
    );
  }
  return (
    <StorageContext value={storage}>
      <AppContent />
    </StorageContext>
  );
}
