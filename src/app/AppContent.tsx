import { useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { EngineProvider } from '../engine/client/EngineProvider';
import { AdProvider } from '../features/ads';
import { ModelFilesProvider } from '../features/model-files';
import { useEntitlementRefresh, useIsPro } from '../features/subscription';
import { usePreferences } from '../storage/StorageContext';
import { OverlayCountContext } from '../ui/components/Screen';
import { ToastProvider } from '../ui/components/ToastProvider';
import { AppearanceProvider } from './AppearanceProvider';
import { CrashScreen } from './CrashScreen';
import { EngineUnsupportedSheet } from './EngineUnsupportedSheet';
import { RootNavigator } from './navigation/RootNavigator';

/** Everything that needs the storage. */
export function AppContent(): ReactElement {
  const { appearance, language } = usePreferences();
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const unsupportedNotice = (
    <OverlayCountContext value={setOpenSheetCount}>
      <EngineUnsupportedSheet />
    </OverlayCountContext>
  );

  return (
    <AppearanceProvider
      scheme={appearance === 'system' ? undefined : appearance}
      languageCode={language}
    >
      <EngineProvider unsupportedNotice={unsupportedNotice}>
        <View aria-hidden={openSheetCount > 0} style={styles.content}>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <ToastProvider>
              <FreeTierAds>
                <ModelFilesProvider>
                  <RootNavigator />
                </ModelFilesProvider>
              </FreeTierAds>
            </ToastProvider>
          </ErrorBoundary>
        </View>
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

const styles = StyleSheet.create({ content: { flex: 1 } });
