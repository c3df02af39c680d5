import type { Base64 } from '../../core/base64';

/** An image file as its source gave it, before any validation. */
export interface SourcePhoto {
  readonly data: Base64;
  /** The 35 mm equivalent focal length, when the source reports one apart from the file. */
  readonly focalLength35Mm: number | null;
}
