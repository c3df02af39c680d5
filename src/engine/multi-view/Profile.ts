import type { Contour } from '../../core/geometry/contour';
import type { Plane } from './viewFrames';

/** The orthographic silhouette of the solid on one plane, in model coordinates. */
export interface Profile {
  readonly plane: Plane;
  /** The outline, followed by its holes. */
  readonly contours: readonly Contour[];
}
