import type { Photo, Reference } from '../../core/calibration/calibration';
import type { ImagePoint } from '../../core/geometry/point';
import type { PartGuide } from '../../core/vector/partGuide';

interface PartGuideRequest {
  readonly photo: Photo;
  /** Hidden from the model, which would otherwise select the card or the sheet. */
  readonly reference: Reference;
  /** A point on the part. */
  readonly point: ImagePoint;
  /** The U²-Netp file in the data directory. */
  readonly modelPath: string;
}

export interface CutOutApi {
  /** `guide` is null when no object lies at the point. Reports progress, and can be cancelled. */
  findPartGuide(request: PartGuideRequest): { readonly guide: PartGuide | null };
}
