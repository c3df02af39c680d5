import { computeBounds } from '../../core/geometry/bounds';
import { getSegments, type Contour } from '../../core/geometry/contour';
import { flattenContour } from '../../core/geometry/flatten';
import { createRotation, createScaling, multiplyMatrices } from '../../core/geometry/matrix3';
import { computeDistance } from '../../core/geometry/point';
import { transformContour } from '../../core/geometry/transformContour';
import type { QuarterTurnCount, ViewLabel } from '../../core/mesh/views';
import { computeUprightRotation, QUARTER_TURN_RAD } from '../contours/fit/computeUprightRotation';
import { RELATIVE_FLATTENING_TOLERANCE, type Silhouette } from './Silhouette';
import { VIEW_FRAMES } from './viewFrames';

/** The user lays the part upright by eye. An edge at a larger angle is a slope of the part. */
const MAX_SKEW_RAD = (12 * Math.PI) / 180;
/** Relative to the outline's size. A shorter line gives no reliable direction. */
const MIN_LINE_FRACTION = 0.1;

/** The part's outline as the camera projects it onto the table. The origin is below the camera. */
export interface TableOutline {
  /** The outline, followed by its holes. */
  readonly contours: readonly Contour[];
  /** Above the table, in the unit of `contours`. */
  readonly cameraHeight: number;
  /** True when that unit is the millimetre. Otherwise it is one pixel of this photo. */
  readonly isCalibrated: boolean;
  /** Millimetres for each unit of `contours`, when the user typed the outline's scale. */
  readonly typedScale?: number;
}

/** A table outline in the axes of its view's plane. */
export interface Observation extends Omit<TableOutline, 'contours'> {
  readonly label: ViewLabel;
  readonly silhouette: Silhouette;
}

/** Returns the rotation that puts the longest nearly upright line on an axis, or 0 without one. */
function computeLineRotation(outline: Contour, size: number): number {
  const [longest] = getSegments(outline)
    .filter(({ bulge }) => bulge === 0)
    .map(({ start, end }) => {
      const angleRad = Math.atan2(end.y - start.y, end.x - start.x);
      const rotationRad = Math.round(angleRad / QUARTER_TURN_RAD) * QUARTER_TURN_RAD - angleRad;
      return { rotationRad, length: computeDistance(start, end) };
    })
    .filter(
      ({ rotationRad, length }) =>
        Math.abs(rotationRad) <= MAX_SKEW_RAD && length >= MIN_LINE_FRACTION * size,
    )
    .sort((first, second) => second.length - first.length);
  return longest?.rotationRad ?? 0;
}

/** Straightens `outline`, turns it as the user asked, and mirrors it when the view is an opposite one. */
export function createObservation(
  { contours, ...measurement }: TableOutline,
  label: ViewLabel,
  quarterTurnCount: QuarterTurnCount,
): Observation {
  const { width, height } = computeBounds(contours);
  const size = Math.max(width, height);
  const uprightRad = computeUprightRotation(contours);
  const straighteningRad =
    Math.abs(uprightRad) <= MAX_SKEW_RAD ? uprightRad : computeLineRotation(contours[0], size);
  const tableToPlane = multiplyMatrices(
    createScaling(VIEW_FRAMES[label].isMirrored ? -1 : 1, 1),
    createRotation(straighteningRad - quarterTurnCount * QUARTER_TURN_RAD),
  );
  const silhouette = contours.map((contour) =>
    flattenContour(transformContour(contour, tableToPlane), {
      tolerance: RELATIVE_FLATTENING_TOLERANCE * size,
    }),
  );
  return { ...measurement, label, silhouette };
}
