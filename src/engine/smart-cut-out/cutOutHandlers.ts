import type { Handlers } from '../CallContext';
import type { PhotoCache } from '../photos/PhotoCache';
import type { CutOutApi } from '../protocol/cutOutApi';
import { findCell } from '../vision/image/Raster';
import { listSearchAreas, rasterizeSearchArea } from '../vision/segmentation/searchArea';

/** The share of the time that has passed once the photo and the model are read. */
const LOADED_PROGRESS = 0.15;

export function createCutOutHandlers(photoCache: PhotoCache): Handlers<CutOutApi> {
  return {
    async findPartGuide({ photo, reference, point, modelPath }, context) {
      const image = photoCache.getReducedImage(await photoCache.loadImage(photo.path, context));
      const searchMask = listSearchAreas(reference, image)
        .map((area) => rasterizeSearchArea(image, area))
        .find((mask) => mask.values[findCell(mask, point.xPx, point.yPx)] === 1);
      if (!searchMask) {
        return { guide: null };
      }
      const model = await context.readFile(modelPath);
      await context.reportProgress(LOADED_PROGRESS);
      const input = { model, photo: { image, searchMask }, point };
      const guide = await context.runModule('onnx', input, (fraction) =>
        context.reportProgress(LOADED_PROGRESS + (1 - LOADED_PROGRESS) * fraction),
      );
      return { guide };
    },
  };
}
