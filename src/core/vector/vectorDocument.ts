import type { Calibration } from '../calibration/calibration';
import type { Contour } from '../geometry/contour';
import { IDENTITY_MATRIX, type Matrix3 } from '../geometry/matrix3';
import type { TraceSettings, TraceSummary } from './traceSettings';

export const MAX_KERF_MM = 2;
export const MAX_FIT_CLEARANCE_MM = 2;
export const BIT_DIAMETER_RANGE_MM = { min: 0.5, max: 12.7 } as const;
/** Shows a 1/8 inch bit exactly in both units: 3.175 and 0.125. */
export const BIT_FRACTION_DIGITS = 3;

export interface RouterSettings {
  readonly bitDiameterMm: number;
  readonly hasDogbones: boolean;
}

/** The side of a contour on which the cut path runs. */
export type KerfMode = 'outside' | 'inside' | 'none';

export interface VectorPath {
  /** Unique within its document. */
  readonly id: string;
  readonly contour: Contour;
  readonly enabled: boolean;
  readonly kerfMode: KerfMode;
}

/** The saved state of the Vector Editor, which is also one undo snapshot. */
export interface VectorDocument {
  readonly paths: readonly VectorPath[];
  /** The calibration that `paths` are measured in. It lags the photo's until the next trace. */
  readonly calibration: Calibration;
  readonly traceSettings: TraceSettings;
  readonly traceSummary: TraceSummary;
  readonly kerfMm: number;
  /** Null for a laser or a blade. A router's bit takes the place of `kerfMm`. */
  readonly router: RouterSettings | null;
  /** The gap on each side between the part and the opening that it drops into. */
  readonly fitClearanceMm: number;
  /** The user's flips, rotations and rescales, as the similarity that follows every trace. */
  readonly traceToDrawing: Matrix3;
  /** True when a typed length set the scale. Lengths are then millimetres, whatever `calibration` is. */
  readonly hasTypedScale: boolean;
  /** The holes whose size was typed, which a change of scale keeps. */
  readonly typedPathIds: readonly string[];
  /** True when `paths` hold changes that a new trace would discard. */
  readonly hasManualEdits: boolean;
}

/** The fields of a document on which no CAD tool has been used. */
export const UNADJUSTED_FIELDS = {
  router: null,
  fitClearanceMm: 0,
  traceToDrawing: IDENTITY_MATRIX,
  hasTypedScale: false,
  typedPathIds: [],
} as const satisfies Partial<VectorDocument>;

/** Returns whether the lengths of `vectorDocument` are millimetres and not pixels. */
export function hasScale({ calibration, hasTypedScale }: VectorDocument): boolean {
  return hasTypedScale || calibration.reference.method !== 'none';
}
