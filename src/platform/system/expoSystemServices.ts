import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

import type { SystemServices } from './SystemServices';

export const expoSystemServices: SystemServices = {
  openUrl: (url) => Linking.openURL(url),
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified'),
  getAppVersion: () => Constants.expoConfig?.version,
  openSettings: () => Linking.openSettings(),
  getLocales: () => getLocales().map(({ languageTag }) => languageTag),
  hideSplashScreen: () => hide(),
};
