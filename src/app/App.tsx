import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Platform } from '../platform/Platform';
import { PlatformContext } from '../platform/PlatformContext';
import { createQueryClient } from './createQueryClient';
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
