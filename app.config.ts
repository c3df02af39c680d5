import type { ExpoConfig } from 'expo/config';

import ownerConfig from './owner.config.json';
import packageManifest from './package.json';
import permissionPrompts from './src/i18n/permissionPrompts.json';

/** The theme's `background` colours, so that the splash screen leads into Home without a flash. */
const LIGHT_BACKGROUND = '#F6F5F1';
const DARK_BACKGROUND = '#0C0D10';

const englishPrompts = permissionPrompts.en.ios;

const { adMob } = ownerConfig;

const config: ExpoConfig = {
  name: 'Photo CAD',
  slug: 'photo-cad',
  version: packageManifest.version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: permissionPrompts,
  ios: {
    bundleIdentifier: ownerConfig.bundleId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Without this text, Save Image in the share sheet crashes the app.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: englishPrompts.NSPhotoLibraryAddUsageDescription,
    },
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
        cameraPermission: englishPrompts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    // `cameraPermission: false` here would block the camera for the whole app.
    [
      'expo-image-picker',
      {
        cameraPermission: englishPrompts.NSCameraUsageDescription,
        photosPermission: englishPrompts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    // The accelerometer shows no prompt. App Store Connect asks for the text whenever the pedometer
    // API is linked, which `motionPermission: false` does not prevent.
    ['expo-sensors', { motionPermission: englishPrompts.NSMotionUsageDescription }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    // The root view mirrors the layout by the app's language. I18nManager would follow the phone's.
    ['expo-localization', { supportedLocales: Object.keys(permissionPrompts), supportsRTL: false }],
    [
      'react-native-google-mobile-ads',
      {
        androidAppId: adMob.android.appId,
        iosAppId: adMob.ios.appId,
        // Without this the SDK reports each launch, before consent and for Pro too.
        delayAppMeasurementInit: true,
        userTrackingUsageDescription: englishPrompts.NSUserTrackingUsageDescription,
        skAdNetworkItems: adMob.skAdNetworkIds,
      },
    ],
    './plugins/withDataExtractionRules',
    './plugins/withoutMp3Codecs',
  ],
};

export default config;
