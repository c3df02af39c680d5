import type { Constraint } from './Preset';

/** The thinnest web or gap of a part. Thinner ones collapse in a float32 mesh of a large part. */
export const MIN_FEATURE_MM = 0.1;

/** Absorbs rounding in sums of decimal lengths, so that a value exactly on its limit passes. */
const ROUNDING_TOLERANCE_MM = 1e-9;

export function isAtMost(valueMm: number, limitMm: number): boolean {
  return valueMm <= limitMm + ROUNDING_TOLERANCE_MM;
}

/** Returns whether `sizeMm` is smaller than `spaceMm` by at least `MIN_FEATURE_MM`. */
export function fitsWithin(sizeMm: number, spaceMm: number): boolean {
  return isAtMost(sizeMm + MIN_FEATURE_MM, spaceMm);
}

export const WALL_CONSTRAINT: Constraint<{ wallMm: number; widthMm: number; depthMm?: number }> = {
  reason: 'wallTooThick',
  parameter: 'wallMm',
  isSatisfied: ({ wallMm, widthMm, depthMm = widthMm }) =>
    fitsWithin(2 * wallMm, Math.min(widthMm, depthMm)),
};

export const BORE_CONSTRAINT: Constraint<{ boreMm: number; widthMm: number; wallMm: number }> = {
  reason: 'boreTooWide',
  parameter: 'boreMm',
  isSatisfied: ({ boreMm, widthMm, wallMm }) => fitsWithin(boreMm, widthMm - 2 * wallMm),
};

export const CHAMFER_CONSTRAINT: Constraint<{ chamferMm: number; wallMm: number }> = {
  reason: 'chamferExceedsWall',
  parameter: 'chamferMm',
  isSatisfied: ({ chamferMm, wallMm }) => isAtMost(chamferMm, wallMm),
};

export const CHAMFERED_HEIGHT_CONSTRAINT: Constraint<{
  heightMm: number;
  wallMm: number;
  chamferMm: number;
}> = {
  reason: 'heightTooLow',
  parameter: 'heightMm',
  isSatisfied: ({ heightMm, wallMm, chamferMm }) => fitsWithin(wallMm + chamferMm, heightMm),
};
