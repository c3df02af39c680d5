import type { Calibration } from './calibration';

function areValuesEqual(first: unknown, second: unknown): boolean {
  if (typeof first !== 'object' || typeof second !== 'object' || !first || !second) {
    return first === second;
  }
  const firstEntries = Object.entries(first);
  const secondValues = new Map(Object.entries(second));
  return (
    firstEntries.length === secondValues.size &&
    firstEntries.every(([key, value]) => areValuesEqual(value, secondValues.get(key)))
  );
}

/** Compares by value, because the photo's and the document's calibration are stored separately. */
export function areCalibrationsEqual(first: Calibration, second: Calibration): boolean {
  return areValuesEqual(first, second);
}
