import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { EngineProvider } from '../engine/client/EngineProvider';
import { usePreferences } from '../storage/StorageContext';
import { ToastProvider } from '../ui/components/ToastProvider';
import { AppearanceProvider } from './AppearanceProvider';
import { CrashScreen } from './CrashScreen';
import { EngineUnsupportedSheet } from './EngineUnsupportedSheet';
import { RootNavigator } from './navigation/RootNavigator';

/** Everything that needs the storage. */
export function AppContent(): ReactElement {
  const { appearance, language } = usePreferences();
  return (
    <AppearanceProvider
      scheme={appearance === 'system' ? undefined : appearance}
      languageCode={language}
    >
      <EngineProvider unsupportedNotice={<EngineUnsupportedSheet />}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <ToastProvider>
            <RootNavigator />
          </ToastProvider>
        </ErrorBoundary>
      </EngineProvider>
    </AppearanceProvider>
  );
}
