import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { Linking } from 'react-native';

import type { SystemServices } from './SystemServices';

export const expoSystemServices: SystemServices = {
  openSettings: () => Linking.openSettings(),
  getLocales: () => getLocales().map(({ languageTag }) => languageTag),
  hideSplashScreen: () => hide(),
};
