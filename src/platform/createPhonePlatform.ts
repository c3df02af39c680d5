import { randomUUID } from 'expo-crypto';
import { Platform as NativePlatform } from 'react-native';

import { loadStoreBillingModule } from '../../modules/store-billing';
import ownerConfig from '../../owner.config.json';
import { GoogleAdService } from './ads/GoogleAdService';
import { expoCamera } from './camera/expoCamera';
import { openOpSqliteDatabase } from './database/openOpSqliteDatabase';
import { createExpoDownloader } from './downloads/createExpoDownloader';
import { createBundledAssetReader } from './engine-host/createBundledAssetReader';
import { WebViewEngineHost } from './engine-host/WebViewEngineHost';
import { createExpoFilePicker } from './files/createExpoFilePicker';
import { getDataDirectory } from './files/dataDirectory';
import { excludeFromBackup } from './files/excludeFromBackup';
import { ExpoFileStore } from './files/ExpoFileStore';
import { expoHaptics } from './haptics/expoHaptics';
import { expoNetwork } from './network/expoNetwork';
import { convertPhotoWithCompressor } from './photos/convertPhotoWithCompressor';
import { expoPhotoLibrary } from './photos/expoPhotoLibrary';
import type { Platform } from './Platform';
import { expoTiltSensor } from './sensors/expoTiltSensor';
import { expoFileSharing } from './sharing/expoFileSharing';
import { StoreSubscriptionService } from './subscription/StoreSubscriptionService';
import { expoSystemServices } from './system/expoSystemServices';

export function createPhonePlatform(): Platform {
  const dataDirectory = getDataDirectory();
  return {
    // Opening the database is the app's first write.
    openDatabase: async () => {
      await excludeFromBackup(dataDirectory.uri);
      return openOpSqliteDatabase(dataDirectory.uri);
    },
    files: new ExpoFileStore(dataDirectory),
    filePicker: createExpoFilePicker(dataDirectory),
    downloader: createExpoDownloader(dataDirectory),
    createUuid: randomUUID,
    EngineHost: WebViewEngineHost,
    readEngineAsset: createBundledAssetReader(),
    haptics: expoHaptics,
    camera: expoCamera,
    photoLibrary: expoPhotoLibrary,
    convertPhoto: convertPhotoWithCompressor,
    tiltSensor: expoTiltSensor,
    sharing: expoFileSharing,
    subscriptions: new StoreSubscriptionService(loadStoreBillingModule(), ownerConfig.productIds),
    ads: new GoogleAdService(ownerConfig.adMob[NativePlatform.OS === 'ios' ? 'ios' : 'android']),
    network: expoNetwork,
    system: expoSystemServices,
  };
}
