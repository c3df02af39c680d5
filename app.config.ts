import type { ExpoConfig } from 'expo/config';

import ownerConfig from './owner.config.json';
import packageManifest from './package.json';

/** The theme's `background` colours, so that the splash screen leads into Home without a flash. */
const LIGHT_BACKGROUND = '#F6F5F1';
const DARK_BACKGROUND = '#0C0D10';

const CAMERA_USAGE =
  'Photo CAD uses the camera to photograph the part that you want to trace. Photos stay on this phone.';
const PHOTOS_USAGE = 'Photo CAD traces the photo that you choose. It stays on this phone.';
const TRACKING_USAGE =
  'This lets ads in the free version be more relevant. Your photos and projects are never shared.';

const { adMob } = ownerConfig;

const config: ExpoConfig = {
  name: 'Photo CAD',
  slug: 'photo-cad',
  version: packageManifest.version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: ownerConfig.bundleId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: ownerConfig.bundleId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    permissions: ['android.permission.CAMERA', 'com.android.vending.BILLING'],
    // The project template and the libraries declare these, and no feature uses them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    // `cameraPermission: false` here would block the camera for the whole app.
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USAGE,
        photosPermission: PHOTOS_USAGE,
        microphonePermission: false,
      },
    ],
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    'expo-localization',
    [
      'react-native-google-mobile-ads',
      {
        androidAppId: adMob.android.appId,
        iosAppId: adMob.ios.appId,
        // Without this the SDK reports each launch, before consent and for Pro too.
        delayAppMeasurementInit: true,
        userTrackingUsageDescription: TRACKING_USAGE,
        skAdNetworkItems: adMob.skAdNetworkIds,
      },
    ],
    './plugins/withDataExtractionRules',
  ],
};

export default config;
