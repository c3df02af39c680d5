import { randomUUID } from 'expo-crypto';

import { expoCamera } from './camera/expoCamera';
import { openOpSqliteDatabase } from './database/openOpSqliteDatabase';
import { readBundledEngineAsset } from './engine-host/readBundledEngineAsset';
import { WebViewEngineHost } from './engine-host/WebViewEngineHost';
import { createExpoFilePicker } from './files/createExpoFilePicker';
import { getDataDirectory } from './files/dataDirectory';
import { ExpoFileStore } from './files/ExpoFileStore';
import { expoHaptics } from './haptics/expoHaptics';
import { convertPhotoWithCompressor } from './photos/convertPhotoWithCompressor';
import { expoPhotoLibrary } from './photos/expoPhotoLibrary';
import type { Platform } from './Platform';
import { expoTiltSensor } from './sensors/expoTiltSensor';
import { expoFileSharing } from './sharing/expoFileSharing';
import { expoSystemServices } from './system/expoSystemServices';

export function createPhonePlatform(): Platform {
  const dataDirectory = getDataDirectory();
  return {
    openDatabase: () => openOpSqliteDatabase(dataDirectory.uri),
    files: new ExpoFileStore(dataDirectory),
    filePicker: createExpoFilePicker(dataDirectory),
    createUuid: randomUUID,
    EngineHost: WebViewEngineHost,
    readEngineAsset: readBundledEngineAsset,
    haptics: expoHaptics,
    camera: expoCamera,
    photoLibrary: expoPhotoLibrary,
    convertPhoto: convertPhotoWithCompressor,
    tiltSensor: expoTiltSensor,
    sharing: expoFileSharing,
    system: expoSystemServices,
  };
}
