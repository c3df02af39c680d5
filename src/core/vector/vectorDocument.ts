import type { Calibration } from '../calibration/calibration';
import type { Contour } from '../geometry/contour';
import type { TraceSettings, TraceSummary } from './traceSettings';

export const MAX_KERF_MM = 2;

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
  /** True when `paths` hold changes that a new trace would discard. */
  readonly hasManualEdits: boolean;
}
