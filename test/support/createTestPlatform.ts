import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import { FakeAdService } from '../../dev/FakeAdService';
import { FakeNetwork } from '../../dev/FakeNetwork';
import { FakeSubscriptionService } from '../../dev/FakeSubscriptionService';
import { MemoryFileStore } from '../../dev/MemoryFileStore';
import { SqlJsDatabase } from '../../dev/SqlJsDatabase';
import type { PickedFile } from '../../src/platform/files/FilePicker';
import type { HapticFeedback } from '../../src/platform/haptics/Haptics';
import type { PhotoConverter } from '../../src/platform/photos/PhotoLibrary';
import type { SourcePhoto } from '../../src/platform/photos/SourcePhoto';
import { readEngineAsset } from '../../scripts/engine/readEngineAsset';
import type { Platform } from '../../src/platform/Platform';
import type { Tilt } from '../../src/platform/sensors/TiltSensor';
import type { OutgoingFile, SharingOutcome } from '../../src/platform/sharing/FileSharing';
import { FakeCamera } from './FakeCamera';
import { LoopbackDownloader } from './LoopbackDownloader';
import { readSamplePhoto } from './readPhoto';
import { WorkerEngineHost } from './WorkerEngineHost';

export type TestPlatform = Awaited<ReturnType<typeof createTestPlatform>>;

/** Returns a fresh install: the real engine, SQLite in memory, and jest mocks for the rest. */
export async function createTestPlatform() {
  const wasmBinary = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));
  const sqlJs = await initSqlJs({ wasmBinary: new Uint8Array(wasmBinary).buffer });
  const database = new SqlJsDatabase(new sqlJs.Database());
  const files = new MemoryFileStore();
  const tiltListeners = new Set<(tilt: Tilt) => void>();
  const adDialogs = {
    askForConsent: jest.fn(async () => true),
    showInterstitial: jest.fn(async (): Promise<void> => undefined),
  };

  const services = {
    openDatabase: async () => database,
    files,
    filePicker: { pickFile: jest.fn(async (): Promise<PickedFile | null> => null) },
    downloader: new LoopbackDownloader(files),
    createUuid: (): string => randomUUID(),
    EngineHost: WorkerEngineHost as Platform['EngineHost'],
    readEngineAsset,
    haptics: { playFeedback: jest.fn<void, [HapticFeedback]>() },
    camera: new FakeCamera(),
    photoLibrary: {
      pickPhoto: jest.fn<Promise<SourcePhoto | null>, [() => void]>(async () => readSamplePhoto()),
      loadSamplePhoto: jest.fn(async () => readSamplePhoto()),
    },
    convertPhoto: jest.fn<ReturnType<PhotoConverter>, Parameters<PhotoConverter>>(async () => {
      throw new Error('The test did not set a result for convertPhoto');
    }),
    tiltSensor: {
      subscribeToTilt(listener: (tilt: Tilt) => void) {
        tiltListeners.add(listener);
        return () => void tiltListeners.delete(listener);
      },
    },
    sharing: {
      saveFile: jest.fn<Promise<SharingOutcome>, [OutgoingFile]>(async () => 'completed'),
      shareFile: jest.fn<Promise<SharingOutcome>, [OutgoingFile]>(async () => 'completed'),
    },
    subscriptions: FakeSubscriptionService.createFreeAccount(),
    ads: new FakeAdService(adDialogs),
    network: new FakeNetwork(true),
    system: {
      openUrl: jest.fn<Promise<void>, [string]>(async () => undefined),
      setColorScheme: jest.fn(),
      getAppVersion: () => '1.2.3',
      openSettings: jest.fn(async () => undefined),
      getLocales: jest.fn((): readonly string[] => ['en-US']),
      hideSplashScreen: jest.fn(),
    },
  } satisfies Platform;

  return {
    ...services,
    database,
    adDialogs,
    emitTilt: (tilt: Tilt) => tiltListeners.forEach((listener) => listener(tilt)),
    setDiskFull(isDiskFull: boolean) {
      database.isDiskFull = isDiskFull;
      files.isDiskFull = isDiskFull;
    },
  };
}
