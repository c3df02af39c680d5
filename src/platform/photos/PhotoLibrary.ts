import type { Base64 } from '../../core/base64';
import type { SourcePhoto } from './SourcePhoto';

/** The photos that do not come from the camera. No method leaves a temporary file behind. */
export interface PhotoLibrary {
  /** Opens the system's photo picker. Returns null when the user cancels it. */
  pickPhoto(): Promise<SourcePhoto | null>;
  /** Reads the sample photo that is bundled with the app. */
  loadSamplePhoto(): Promise<SourcePhoto>;
}

/** Re-encodes an image that the system can decode as a JPEG of at most `maxSidePx` a side. */
export type PhotoConverter = (data: Base64, maxSidePx: number) => Promise<Base64>;
