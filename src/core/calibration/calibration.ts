import type { ImagePoint } from '../geometry/point';
import type { LengthUnit } from '../units';

/** ISO/IEC 7810 ID-1. */
export const CARD_SIZE = {
  longSideMm: 85.6,
  shortSideMm: 53.98,
  cornerRadiusMm: 3.18,
  thicknessMm: 0.76,
} as const;

export const PAPER_SIZES = {
  a4: { longSideMm: 297, shortSideMm: 210 },
  letter: { longSideMm: 279.4, shortSideMm: 215.9 },
} as const;

export type PaperSize = keyof typeof PAPER_SIZES;

/** The sheet that a user of each display unit most likely has. */
export const DEFAULT_PAPER_SIZES: Readonly<Record<LengthUnit, PaperSize>> = {
  mm: 'a4',
  in: 'letter',
};

/**
 * Intersections of a reference's straight edges, in order around it. Either direction and any
 * first corner is valid: the long sides are inferred from the shape.
 */
export type Quadrilateral = readonly [ImagePoint, ImagePoint, ImagePoint, ImagePoint];

export interface CardReference {
  readonly method: 'card';
  readonly corners: Quadrilateral;
}

export interface PaperReference {
  readonly method: 'paper';
  readonly paperSize: PaperSize;
  readonly corners: Quadrilateral;
}

export interface RectangleReference {
  readonly method: 'rectangle';
  readonly widthMm: number;
  readonly heightMm: number;
  readonly corners: Quadrilateral;
}

export interface RulerReference {
  readonly method: 'ruler';
  readonly lengthMm: number;
  readonly endpoints: readonly [ImagePoint, ImagePoint];
}

/** The object of known size in the photo. `none` is Skip: lengths stay in pixels. */
export type Reference =
  | CardReference
  | PaperReference
  | RectangleReference
  | RulerReference
  | { readonly method: 'none' };

export interface Calibration {
  readonly reference: Reference;
  /** Thickness of the part, or null when the user did not give it. */
  readonly thicknessMm: number | null;
}

export const NO_REFERENCE: Reference = { method: 'none' };

/** Stands for the calibration of a photo that has none stored. */
export const SKIPPED_CALIBRATION: Calibration = { reference: NO_REFERENCE, thicknessMm: null };

/** Size of the upright photo, and the 35 mm equivalent focal length when the file stated one. */
export interface PhotoInfo {
  readonly widthPx: number;
  readonly heightPx: number;
  readonly focalLength35Mm: number | null;
}

/** A stored photo. `path` is relative to the data directory, and the file never changes. */
export interface Photo extends PhotoInfo {
  readonly path: string;
}
