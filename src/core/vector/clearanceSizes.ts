import { MM_PER_INCH } from '../units';

interface ClearanceSize {
  /** The designation of the screw, which is the same in every language. */
  readonly screwName: string;
  readonly diameterMm: number;
}

/** Medium fit of ISO 273. */
const METRIC_DIAMETERS_MM = {
  M2: 2.4,
  'M2.5': 2.9,
  M3: 3.4,
  M4: 4.5,
  M5: 5.5,
  M6: 6.6,
  M8: 9,
  M10: 11,
  M12: 13.5,
  M14: 15.5,
  M16: 17.5,
  M20: 22,
  M24: 26,
};

/** Free fit of the common tap and clearance drill chart. It is not a fit class of ASME B18.2.8. */
const UNIFIED_DIAMETERS_IN = {
  '#2': 0.096,
  '#4': 0.1285,
  '#6': 0.1495,
  '#8': 0.177,
  '#10': 0.201,
  '1/4″': 0.266,
  '5/16″': 0.332,
  '3/8″': 0.397,
  '7/16″': 0.4687,
  '1/2″': 0.5312,
  '5/8″': 0.6562,
  '3/4″': 0.7812,
  '1″': 1.0312,
};

/** A size further than this share of the diameter away is another screw, not a correction. */
const MAX_DEVIATION_RATIO = 0.2;

function findNearestSize(
  diameters: Readonly<Record<string, number>>,
  mmPerUnit: number,
  diameterMm: number,
): ClearanceSize[] {
  const computeDeviation = (size: ClearanceSize): number => Math.abs(size.diameterMm - diameterMm);
  return Object.entries(diameters)
    .map(([screwName, diameter]) => ({ screwName, diameterMm: diameter * mmPerUnit }))
    .filter((size) => computeDeviation(size) <= MAX_DEVIATION_RATIO * diameterMm)
    .sort((first, second) => computeDeviation(first) - computeDeviation(second))
    .slice(0, 1);
}

/** Returns the nearest metric and the nearest inch clearance hole, where one is near. */
export function findClearanceSizes(diameterMm: number): ClearanceSize[] {
  return [
    ...findNearestSize(METRIC_DIAMETERS_MM, 1, diameterMm),
    ...findNearestSize(UNIFIED_DIAMETERS_IN, MM_PER_INCH, diameterMm),
  ];
}
