export const MM_PER_INCH = 25.4;
export const MM3_PER_CM3 = 1000;
export const BYTES_PER_MEGABYTE = 1_000_000;

/** A physical unit that the user can choose. */
export type LengthUnit = 'mm' | 'in';

/** The unit of a displayed or exported length. `px` marks an uncalibrated project. */
export type DrawingUnit = LengthUnit | 'px';

/** Converts a stored length (millimetres, or pixels when uncalibrated) to `unit`. */
export function convertToUnit(lengthMm: number, unit: DrawingUnit): number {
  return unit === 'in' ? lengthMm / MM_PER_INCH : lengthMm;
}

/** Converts `length` in `unit` to a stored length. */
export function convertFromUnit(length: number, unit: DrawingUnit): number {
  return unit === 'in' ? length * MM_PER_INCH : length;
}
