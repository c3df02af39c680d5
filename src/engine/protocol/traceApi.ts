import type { Calibration, Photo } from '../../core/calibration/calibration';
import type { Contour } from '../../core/geometry/contour';
import type { TraceSettings, TraceSummary } from '../../core/vector/traceSettings';

export interface TraceRequest {
  readonly photo: Photo;
  readonly calibration: Calibration;
  readonly settings: TraceSettings;
}

export interface TraceResult {
  /** Upright, never mirrored, largest first. Empty when the photo shows no outline. */
  readonly contours: readonly Contour[];
  readonly summary: TraceSummary;
}

export interface TraceApi {
  /** Reports progress. A repeat call with other `settings` reuses the cached foreground map. */
  traceOutlines(request: TraceRequest): TraceResult;
}
