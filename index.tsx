import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/app/App';
import { createPhonePlatform } from './src/platform/createPhonePlatform';
import { deleteTemporaryFiles } from './src/platform/files/temporaryFiles';

const platform = createPhonePlatform();

function PhoneApp(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App platform={platform} />
    </SafeAreaProvider>
  );
}

void preventAutoHideAsync();
deleteTemporaryFiles();
registerRootComponent(PhoneApp);
