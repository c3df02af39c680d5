import type { AdService } from './ads/AdService';
import type { Camera } from './camera/Camera';
import type { SqlDatabase } from './database/SqlDatabase';
import type { Downloader } from './downloads/Downloader';
import type { EngineAssetReader } from './engine-host/engineAssets';
import type { EngineHost } from './engine-host/EngineHost';
import type { FilePicker } from './files/FilePicker';
import type { FileStore } from './files/FileStore';
import type { Haptics } from './haptics/Haptics';
import type { Network } from './network/Network';
import type { PhotoConverter, PhotoLibrary } from './photos/PhotoLibrary';
import type { TiltSensor } from './sensors/TiltSensor';
import type { FileSharing } from './sharing/FileSharing';
import type { SubscriptionService } from './subscription/SubscriptionService';
import type { SystemServices } from './system/SystemServices';

/** Every outside service that the app uses. An entry point passes its own implementations. */
export interface Platform {
  readonly openDatabase: () => Promise<SqlDatabase>;
  readonly files: FileStore;
  readonly filePicker: FilePicker;
  readonly downloader: Downloader;
  readonly createUuid: () => string;
  readonly EngineHost: EngineHost;
  readonly readEngineAsset: EngineAssetReader;
  readonly haptics: Haptics;
  readonly camera: Camera;
  readonly photoLibrary: PhotoLibrary;
  readonly convertPhoto: PhotoConverter;
  readonly tiltSensor: TiltSensor;
  readonly sharing: FileSharing;
  readonly subscriptions: SubscriptionService;
  readonly ads: AdService;
  readonly network: Network;
  readonly system: SystemServices;
}
