import type { ColorScheme } from '../../core/rendering/colors';
import type { Thumbnails } from '../../core/rendering/thumbnail';
import { encodeBase64 } from '../base64';
import type { RgbaImage } from '../photos/RgbaImage';
import { encodePng } from './imageEncoders';

/** A project card's 173 × 140 pt at 3×. */
export const THUMBNAIL_WIDTH_PX = 519;
export const THUMBNAIL_HEIGHT_PX = 420;

export async function encodeThumbnails(
  renderImage: (scheme: ColorScheme) => RgbaImage,
): Promise<Thumbnails> {
  return {
    light: encodeBase64(await encodePng(renderImage('light'))),
    dark: encodeBase64(await encodePng(renderImage('dark'))),
  };
}
