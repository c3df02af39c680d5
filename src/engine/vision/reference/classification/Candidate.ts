import type { CardReference, PaperReference } from '../../../../core/calibration/calibration';

/** A quadrilateral of the photo, read as a card or a sheet. */
export interface Candidate {
  readonly reference: CardReference | PaperReference;
  /** 0–1: the product of the factors that each cue contributes. */
  readonly confidence: number;
}
