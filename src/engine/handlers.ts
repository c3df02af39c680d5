import type { Handlers } from './CallContext';
import { PhotoCache } from './photos/PhotoCache';
import type { EngineApi } from './protocol/engineApi';

/** Creates one engine instance with its own caches. */
export function createEngineHandlers(): Handlers<EngineApi> {
  const photoCache = new PhotoCache();
  return {
    // Handler groups
  };
}
