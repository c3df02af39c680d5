import type { Base64 } from '../../core/base64';
import type { SourcePhoto } from './SourcePhoto';

/** The photos that do not come from the camera. No method leaves a temporary file behind. */
export interface PhotoLibrary {
  /**
   * Opens the system's photo picker, and returns null when the user cancels it. `onPicked` is called
   * before the photo is read. Rejects with `PhotoSizeError`, without reading, past the photo limits.
   */
  pickPhoto(onPicked: () => void): Promise<SourcePhoto | null>;
  /** Reads the sample photo that is bundled with the app. */
  loadSamplePhoto(): Promise<SourcePhoto>;
}

/** Re-encodes an image that the system can decode as a JPEG of at most `maxSidePx` a side. */
export type PhotoConverter = (data: Base64, maxSidePx: number) => Promise<Base64>;
