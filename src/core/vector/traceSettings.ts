import type { Matrix3 } from '../geometry/matrix3';
import type { ImagePoint } from '../geometry/point';
import type { PartGuide } from './partGuide';

/** `part` traces the boundary of each solid region; `sketch` traces the centreline of each stroke. */
export type TraceSubject = 'part' | 'sketch';

/** A manual correction of the segmentation. Corrections apply in order. */
export type RegionCorrection =
  | { readonly kind: 'keep' | 'drop'; readonly point: ImagePoint }
  | {
      readonly kind: 'add' | 'erase';
      readonly points: readonly ImagePoint[];
      readonly radiusPx: number;
    };

/** A null value asks the engine to choose it from the photo. */
export interface TraceSettings {
  /** 0–255 on the foreground map. Values above it belong to the part. */
  readonly threshold: number | null;
  /** 0–10. */
  readonly smoothing: number;
  readonly minAreaPx2: number | null;
  readonly subject: TraceSubject | null;
  /** With any, only the parts that they outline are traced. */
  readonly guides: readonly PartGuide[];
  readonly corrections: readonly RegionCorrection[];
}

export const DEFAULT_TRACE_SETTINGS: TraceSettings = {
  threshold: null,
  smoothing: 4,
  minAreaPx2: null,
  subject: null,
  guides: [],
  corrections: [],
};

/** An action that would reduce a large uncertainty. */
export type AccuracyAdvice = 'enterThickness' | 'stepBack' | 'usePaper' | 'holdLevel';

/** Everything that a trace measured besides its contours. */
export interface TraceSummary {
  /** Maps the photo onto the plane of the part's top face, in the contours' coordinates. */
  readonly imageToDrawing: Matrix3;
  /** The settings in effect, with automatic values resolved. */
  readonly threshold: number;
  readonly minAreaPx2: number;
  readonly subject: TraceSubject;
  /** Pixel counts of the foreground map in 64 equal bins over 0–255. */
  readonly histogram: readonly number[];
  /** Bound on the error of the overall dimensions, or null when uncalibrated. */
  readonly uncertaintyMm: number | null;
  /** Most effective first; empty when the uncertainty is small. */
  readonly advice: readonly AccuracyAdvice[];
  readonly touchesBorder: boolean;
}
