import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Platform } from '../platform/Platform';
import { PlatformContext } from '../platform/PlatformContext';
import { Startup } from './Startup';

/** The whole app. Its entry point provides the safe area and the outside services. */
export function App({ platform }: { readonly platform: Platform }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PlatformContext value={platform}>
          <QueryClientProvider client={queryClient}>
            <Startup />
          </QueryClientProvider>
        </PlatformContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Queries read local data: they run offline, fail at once, and never outlive their screen. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: 0,
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
