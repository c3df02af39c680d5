import type { SqlDatabase } from './database/SqlDatabase';
import type { EngineHost } from './engine-host/EngineHost';
import type { FileStore } from './files/FileStore';
import type { Haptics } from './haptics/Haptics';

/** Every outside service that the app uses. An entry point passes its own implementations. */
export interface Platform {
  readonly openDatabase: () => Promise<SqlDatabase>;
  readonly files: FileStore;
  readonly createUuid: () => string;
  readonly EngineHost: EngineHost;
  readonly haptics: Haptics;
}
