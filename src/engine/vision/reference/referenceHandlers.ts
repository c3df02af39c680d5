import type { Handlers } from '../../CallContext';
import type { PhotoCache } from '../../photos/PhotoCache';
import type { ReferenceApi } from '../../protocol/referenceApi';
import { detectReferences } from './detectReferences';
import { refineCorners } from './refineCorners';

export function createReferenceHandlers(photoCache: PhotoCache): Handlers<ReferenceApi> {
  return {
    async detectReferences({ photo }, context) {
      const image = await photoCache.loadImage(photo.path, context);
      return detectReferences(image, photoCache.getReducedImage(image), photo);
    },

    async refineCorners({ photo, corners }, context) {
      return refineCorners(await photoCache.loadImage(photo.path, context), corners, photo);
    },
  };
}
