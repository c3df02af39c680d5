import type { ImagePoint } from '../geometry/point';

/**
 * The rough outline of one part in its photo, as Smart cut-out found it. It has no holes and may
 * include a shadow. It is saved with the project, so tracing needs no model file afterwards.
 */
export interface PartGuide {
  readonly outline: readonly ImagePoint[];
}
