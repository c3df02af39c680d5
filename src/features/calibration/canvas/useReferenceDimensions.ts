import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { CARD_SIZE, type PhotoInfo } from '../../../core/calibration/calibration';
import { getReferenceSides } from '../../../core/calibration/referenceSize';
import { convertToUnit } from '../../../core/units';
import { useFormat } from '../../../i18n/useFormat';
import { usePreferences } from '../../../storage/StorageContext';
import type {
  Dimension,
  DimensionGeometries,
  LinearGeometry,
} from '../../../ui/canvas/dimensions/dimension';
import type { ScreenPoint } from '../../../ui/canvas/viewTransform';
import type { MeasuredReference } from '../evaluateDraft';
import { countNeededDecimals } from '../lengthFields';
import { computeCentroid, computeImageDistancePx } from '../outlines';

/** Distance between a side and its dimension line. A sheet fills the view, so it has no room. */
const LINE_OFFSETS = { card: 34, paper: 0, rectangle: 0, ruler: 44 };

interface LabelledSide {
  /** The side runs from this handle to the next. */
  readonly index: number;
  readonly lengthMm: number;
}

/** Of two opposite sides, labels the one nearer the photo's centre, where there is room. */
function selectLabelledSides(reference: MeasuredReference, photo: PhotoInfo): LabelledSide[] {
  if (reference.method === 'ruler') {
    return [{ index: 0, lengthMm: reference.lengthMm }];
  }
  const { corners } = reference;
  const center = { xPx: photo.widthPx / 2, yPx: photo.heightPx / 2 };
  const distancesPx = corners.map((corner, index) =>
    computeImageDistancePx(center, computeCentroid([corner, corners[(index + 1) % 4]])),
  );
  const sidesMm = getReferenceSides(reference, photo);
  return [0, 1].map((index) => ({
    index: distancesPx[index] <= distancesPx[index + 2] ? index : index + 2,
    lengthMm: sidesMm[index],
  }));
}

/** Returns the line beside a side: away from the other corners, or below a ruler line. */
function createSideGeometry(
  points: readonly ScreenPoint[],
  index: number,
  offset: number,
): LinearGeometry {
  'worklet';
  const start = points[index];
  const end = points[(index + 1) % points.length];
  const inside = points.length > 2 ? points[(index + 2) % 4] : { x: start.x, y: start.y - 1 };
  const length = Math.max(Math.hypot(end.x - start.x, end.y - start.y), 1);
  const normal = { x: (start.y - end.y) / length, y: (end.x - start.x) / length };
  const pointsInward = normal.x * (inside.x - start.x) + normal.y * (inside.y - start.y) > 0;
  const distance = pointsInward ? -offset : offset;
  return {
    kind: 'linear',
    start: { x: start.x + normal.x * distance, y: start.y + normal.y * distance },
    end: { x: end.x + normal.x * distance, y: end.y + normal.y * distance },
    startFeature: start,
    endFeature: end,
    isLabelUpright: true,
  };
}

/** Returns the dimension lines that state the true size of `reference`, following its handles. */
export function useReferenceDimensions(
  reference: MeasuredReference | null,
  photo: PhotoInfo,
  screenPoints: DerivedValue<readonly ScreenPoint[]>,
): { readonly dimensions: Dimension[]; readonly geometries: DerivedValue<DimensionGeometries> } {
  const format = useFormat();
  const { units } = usePreferences();
  const sides = reference ? selectLabelledSides(reference, photo) : [];
  const offset = reference ? LINE_OFFSETS[reference.method] : 0;

  function formatLabel(lengthMm: number): string {
    if (reference?.method !== 'card') {
      const length = convertToUnit(lengthMm, units);
      return format.formatMeasurement(length, units, countNeededDecimals(length, units));
    }
    // With its unit, the short side's label would cover the card's edge.
    return lengthMm === CARD_SIZE.shortSideMm
      ? format.formatLengthValue(lengthMm, units, 'fine')
      : format.formatLength(lengthMm, units, 'fine');
  }

  const dimensions = sides.map(({ index, lengthMm }): Dimension => ({
    id: String(index),
    label: formatLabel(lengthMm),
    variant: 'selected',
  }));

  const geometries = useDerivedValue<DimensionGeometries>(() => {
    const points = screenPoints.get();
    const geometriesById: Record<string, LinearGeometry> = {};
    for (const { index } of sides) {
      if (index < points.length) {
        geometriesById[index] = createSideGeometry(points, index, offset);
      }
    }
    return geometriesById;
  });

  return { dimensions, geometries };
}
