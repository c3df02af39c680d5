import { createArchiveHandlers } from './archives/archiveHandlers';
import type { Handlers } from './CallContext';
import { createExportHandlers } from './formats/exportHandlers';
import { createVectorHandlers } from './formats/vectorHandlers';
import { createMultiViewHandlers } from './multi-view/multiViewHandlers';
import { PhotoCache } from './photos/PhotoCache';
import { createPhotoHandlers } from './photos/photoHandlers';
import type { EngineApi } from './protocol/engineApi';
import { createCutOutHandlers } from './smart-cut-out/cutOutHandlers';
import { createSolidHandlers } from './solids/solidHandlers';
import { SolidResolver } from './solids/SolidResolver';
import { createReferenceHandlers } from './vision/reference/referenceHandlers';
import { createTraceHandlers } from './vision/traceHandlers';

/** Creates one engine instance with its own caches. */
export function createEngineHandlers(): Handlers<EngineApi> {
  const photoCache = new PhotoCache();
  const solidResolver = new SolidResolver();
  const visionHandlers = {
    ...createReferenceHandlers(photoCache),
    ...createTraceHandlers(photoCache),
  };
  return {
    ...createPhotoHandlers(photoCache),
    ...visionHandlers,
    ...createMultiViewHandlers({ photoCache, handlers: visionHandlers }),
    ...createArchiveHandlers(),
    ...createCutOutHandlers(photoCache),
    ...createSolidHandlers(solidResolver),
    ...createExportHandlers(solidResolver),
    ...createVectorHandlers(),
  };
}
