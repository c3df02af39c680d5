import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { EngineProvider } from '../engine/client/EngineProvider';
import { AdProvider } from '../features/ads';
import { ModelFilesProvider } from '../features/model-files';
import { useEntitlementRefresh, useIsPro } from '../features/subscription';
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
            <FreeTierAds>
              <ModelFilesProvider>
                <RootNavigator />
              </ModelFilesProvider>
            </FreeTierAds>
          </ToastProvider>
        </ErrorBoundary>
      </EngineProvider>
    </AppearanceProvider>
  );
}

/** Keeps the entitlement current. Ads wait for the first check, because a reinstall has no cache. */
function FreeTierAds({ children }: { readonly children: ReactNode }): ReactElement {
  const { hasSettled } = useEntitlementRefresh();
  const isPro = useIsPro();
  return <AdProvider isEnabled={hasSettled && !isPro}>{children}</AdProvider>;
}
