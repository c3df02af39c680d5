import packageManifest from '../../package.json';
import type { Platform } from '../../src/platform/Platform';
import { applyDatabaseScenario } from '../applyDatabaseScenario';
import { FakeNetwork } from '../FakeNetwork';
import type { Scenario } from '../scenario';
import { convertPhotoOnCanvas, browserPhotoLibrary } from './browserPhotos';
import { createBrowserFilePicker } from './createBrowserFilePicker';
import { createDownloadSharing } from './createDownloadSharing';
import { createEngineAssetFetcher } from './createEngineAssetFetcher';
import { createIframeEngineHost } from './createIframeEngineHost';
import { createProxyDownloader } from './createProxyDownloader';
import { createSampleCamera } from './createSampleCamera';
import { createScenarioAds } from './createScenarioAds';
import { createScenarioStore } from './createScenarioStore';
import { createSimulatedTiltSensor } from './createSimulatedTiltSensor';
import { exposeStorageFaults } from './exposeFaultControls';
import { openBrowserStorage } from './openBrowserStorage';

declare global {
  interface Window {
    /** Fills or frees the simulated disk while the app runs. */
    setDiskFull: (isDiskFull: boolean) => void;
    /** Changes the simulated phone's language while the app runs. Null is the browser's. */
    setLocale: (locale: Scenario['locale']) => void;
  }
}

/** React Native Web reports this event as the app's return to the foreground. */
function emitForegroundEvent(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

export async function createBrowserPlatform(scenario: Scenario): Promise<Platform> {
  const { database, files } = await openBrowserStorage();
  const { camera, grantPermission } = createSampleCamera(scenario);

  exposeStorageFaults(database, files);
  applyDatabaseScenario(database, scenario.database);
  window.setDiskFull = (isDiskFull) => {
    database.isDiskFull = isDiskFull;
    files.isDiskFull = isDiskFull;
  };

  let { locale } = scenario;
  window.setLocale = (nextLocale) => {
    locale = nextLocale;
    emitForegroundEvent();
  };

  return {
    openDatabase: async () => database,
    files,
    filePicker: createBrowserFilePicker(files),
    downloader: createProxyDownloader(files, scenario),
    createUuid: () => crypto.randomUUID(),
    EngineHost: createIframeEngineHost(scenario.engine),
    readEngineAsset: createEngineAssetFetcher(),
    haptics: { playFeedback: () => undefined },
    camera,
    photoLibrary: browserPhotoLibrary,
    convertPhoto: convertPhotoOnCanvas,
    tiltSensor: createSimulatedTiltSensor(scenario.tilt),
    sharing: createDownloadSharing(scenario.sharing, files),
    subscriptions: createScenarioStore(scenario),
    ads: createScenarioAds(scenario.consent),
    network: new FakeNetwork(scenario.network === 'online'),
    system: {
      openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
      setColorScheme: (scheme) => {
        document.documentElement.style.colorScheme = scheme ?? 'light dark';
      },
      getAppVersion: () => {
        if (scenario.settings === 'crashing') {
          throw new Error('Simulated crash: the scenario has settings=crashing');
        }
        return packageManifest.version;
      },
      openSettings: async () => {
        if (window.confirm('System settings (simulated): allow Photo CAD to use the camera?')) {
          grantPermission();
        }
        emitForegroundEvent();
      },
      getLocales: () => (locale === null ? navigator.languages : [locale]),
      // The disk fills once the app has started, so that a first launch can create its tables.
      hideSplashScreen: () => window.setDiskFull(scenario.storage === 'full'),
    },
  };
}
