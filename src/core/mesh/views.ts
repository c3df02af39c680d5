import type { Photo, Reference } from '../calibration/calibration';
import type { Matrix3 } from '../geometry/matrix3';
import type { PartGuide } from '../vector/partGuide';

/** In display order. A project has each at most once. */
export const VIEW_LABELS = ['front', 'back', 'left', 'right', 'top'] as const;
export type ViewLabel = (typeof VIEW_LABELS)[number];

export const MAX_VIEW_COUNT = VIEW_LABELS.length;

export type QuarterTurnCount = 0 | 1 | 2 | 3;

/** A photo from above of the part, which lies with the labelled side up. */
export interface View {
  readonly label: ViewLabel;
  readonly photo: Photo;
  /**
   * Null lets the engine look for a card, and do without one. The front view sets the unit: with
   * no reference there, the model is in pixels.
   */
  readonly reference: Reference | null;
  /** Clockwise quarter turns that bring the photo upright. */
  readonly quarterTurnCount: QuarterTurnCount;
  /** The part's rough outline, once Smart cut-out has found it. */
  readonly guide?: PartGuide;
  /**
   * The scale that the user typed on the front view's outline, as the map from the photo to that
   * outline in millimetres. It takes precedence over `reference`.
   */
  readonly typedImageToDrawing?: Matrix3;
}

/** Overall sizes that the user typed, in the model's unit. Null leaves a size to the photos. */
export interface MeasuredSize {
  /** Along x, left to right in the front view. */
  readonly widthMm: number | null;
  /** Along y, front to back. */
  readonly depthMm: number | null;
  /** Along z. */
  readonly heightMm: number | null;
}

export const UNMEASURED_SIZE: MeasuredSize = { widthMm: null, depthMm: null, heightMm: null };

export type RetakeReason =
  /** The stored photo cannot be read or decoded. */
  | 'photoUnreadable'
  | 'noOutline'
  /** The part reaches the edge of the photo. */
  | 'outlineCutOff'
  /** The outline contradicts the other views: a wrong label, a wrong rotation or another part. */
  | 'mismatch';

export type ViewStatus =
  | { readonly kind: 'used' | 'missing' }
  | { readonly kind: 'retake'; readonly reason: RetakeReason };

export type ViewStatuses = Readonly<Record<ViewLabel, ViewStatus>>;

export function addQuarterTurn(quarterTurnCount: QuarterTurnCount): QuarterTurnCount {
  return ([1, 2, 3, 0] as const)[quarterTurnCount];
}
