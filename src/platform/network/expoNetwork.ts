import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { Network } from './Network';

export const expoNetwork: Network = {
  subscribeToConnectivity(listener) {
    let needsInitialState = true;
    const subscription = addNetworkStateListener(({ isConnected }) => {
      needsInitialState = false;
      listener(isConnected === true);
    });
    getNetworkStateAsync().then(
      ({ isConnected }) => {
        if (needsInitialState) {
          listener(isConnected === true);
        }
      },
      (error: unknown) => console.warn('Could not read the network state', error),
    );
    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
