import type { CallContext } from '../CallContext';
import { reduceImage, type ReducedImage } from '../vision/image/reduceImage';
import { decodePhoto } from './decodePhoto';
import type { RgbaImage } from './RgbaImage';

/** Holds the pixels of the most recent photo only, because a 12 MP photo takes 48 MB. */
export class PhotoCache {
  private entry: { readonly path: string; readonly image: RgbaImage } | null = null;
  private readonly reducedImages = new WeakMap<RgbaImage, ReducedImage>();

  storeImage(path: string, image: RgbaImage): void {
    this.entry = { path, image };
  }

  async loadImage(path: string, context: CallContext): Promise<RgbaImage> {
    if (this.entry?.path === path) {
      return this.entry.image;
    }
    this.entry = null;
    const image = await decodePhoto(await context.readFile(path));
    this.storeImage(path, image);
    return image;
  }

  /** Returns the low-resolution copy of `image` that detection and segmentation share. */
  getReducedImage(image: RgbaImage): ReducedImage {
    const reducedImage = this.reducedImages.get(image) ?? reduceImage(image);
    this.reducedImages.set(image, reducedImage);
    return reducedImage;
  }
}
