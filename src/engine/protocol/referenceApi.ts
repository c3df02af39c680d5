import type {
  CardReference,
  PaperReference,
  Photo,
  Quadrilateral,
} from '../../core/calibration/calibration';

export interface ReferenceDetection {
  /** Every card and sheet that fits, most probable first. Empty when none was found. */
  readonly candidates: readonly (CardReference | PaperReference)[];
  /** True when the first candidate is not clearly the best, so the user should confirm it. */
  readonly isAmbiguous: boolean;
  /** True when the photo has no visible content at all. */
  readonly isBlank: boolean;
}

export interface ReferenceApi {
  detectReferences(request: { readonly photo: Photo }): ReferenceDetection;

  /** Snaps hand-placed corners to the edges near them. Returns null when it finds no such edges. */
  refineCorners(request: {
    readonly photo: Photo;
    readonly corners: Quadrilateral;
  }): Quadrilateral | null;
}
