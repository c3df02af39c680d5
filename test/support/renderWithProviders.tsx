import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createQueryClient } from '../../src/app/createQueryClient';
import { EngineProvider } from '../../src/engine/client/EngineProvider';
import { ModelFilesProvider } from '../../src/features/model-files/ModelFilesProvider';
import { PaywallOpenerContext } from '../../src/features/subscription/PaywallOpenerContext';
import { LocalizationProvider } from '../../src/i18n/LocalizationProvider';
import { PlatformContext } from '../../src/platform/PlatformContext';
import { openStorage, type Storage } from '../../src/storage/Storage';
import { StorageContext } from '../../src/storage/StorageContext';
import { ToastProvider } from '../../src/ui/components/ToastProvider';
import { ThemeProvider } from '../../src/ui/theme';
import { createTestPlatform, type TestPlatform } from './createTestPlatform';
import { PhoneSafeArea } from './PhoneSafeArea';

export interface TestServices {
  readonly platform: TestPlatform;
  readonly storage: Storage;
}

/** Returns services that a test can fill with projects before it renders. */
export async function createTestServices(): Promise<TestServices> {
  const platform = await createTestPlatform();
  return { platform, storage: await openStorage(platform) };
}

/** Renders one screen or component inside the app's providers, without navigation. */
export async function renderWithProviders(element: ReactElement, services?: TestServices) {
  const { platform, storage } = services ?? (await createTestServices());
  const queryClient = createQueryClient();
  const openPaywall = jest.fn();

  function Providers({ children }: { readonly children: ReactNode }) {
    return (
      <PlatformContext value={platform}>
        <GestureHandlerRootView>
          <PhoneSafeArea>
            <LocalizationProvider preferredLanguageTags={platform.system.getLocales()}>
              <ThemeProvider>
                <StorageContext value={storage}>
                  <EngineProvider unsupportedNotice={null}>
                    <QueryClientProvider client={queryClient}>
                      <ToastProvider>
                        <PaywallOpenerContext value={openPaywall}>
                          <ModelFilesProvider>{children}</ModelFilesProvider>
                        </PaywallOpenerContext>
                      </ToastProvider>
                    </QueryClientProvider>
                  </EngineProvider>
                </StorageContext>
              </ThemeProvider>
            </LocalizationProvider>
          </PhoneSafeArea>
        </GestureHandlerRootView>
      </PlatformContext>
    );
  }

  render(element, { wrapper: Providers });
  // Lets the effects that read a service on mount finish inside act.
  await act(async () => undefined);
  return { platform, storage, openPaywall };
}
