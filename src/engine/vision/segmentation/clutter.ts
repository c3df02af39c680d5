import type { ImagePoint } from '../../../core/geometry/point';
import {
  labelComponents,
  paintComponent,
  visitCells,
  type Component,
} from '../image/labelComponents';
import { paintStroke } from '../image/paintRaster';
import { createPhotoRaster, type PhotoRaster } from '../image/Raster';

/** An object that the search area cuts off is the subject when its centroid is this central (0–1). */
const MAX_SUBJECT_ECCENTRICITY = 0.6;
/** A complete object of this share of a cut-off object's area is more probably the subject. */
const MIN_SUBJECT_AREA_RATIO = 0.05;
/** A ruler line lies within this many cells of the ruler, which covers this share of that band. */
const RULER_BAND_RADIUS_CELLS = 4;
const MIN_RULER_BAND_SHARE = 0.15;
/** Knots and chips of a textured background reach this many cells: about 7 mm across. */
const MAX_CHIP_CELL_COUNT = 300;

function touchesBorder({ width, values }: PhotoRaster, part: Component): boolean {
  let isTouching = false;
  visitCells(part, (cell) => {
    isTouching ||= !(
      values[cell - 1] &&
      values[cell + 1] &&
      values[cell - width] &&
      values[cell + width]
    );
  });
  return isTouching;
}

/** Returns how far the centroid of `part` is from the centre of `area`: 0 there, and 1 at its bounds. */
function computeEccentricity({ width, values }: PhotoRaster, part: Component): number {
  const columns = [width, 0];
  const rows = [values.indexOf(1), values.lastIndexOf(1)].map((cell) => Math.floor(cell / width));
  for (let row = rows[0]; row <= rows[1]; row++) {
    const cells = values.subarray(row * width, (row + 1) * width);
    columns[0] = Math.min(columns[0], cells.includes(1) ? cells.indexOf(1) : width);
    columns[1] = Math.max(columns[1], cells.lastIndexOf(1));
  }
  const centroid = [0, 0];
  visitCells(part, (cell) => {
    centroid[0] += (cell % width) / part.cellCount;
    centroid[1] += cell / width / part.cellCount;
  });
  return Math.max(
    ...[columns, rows].map(
      ([min, max], axis) => Math.abs(2 * centroid[axis] - min - max) / (max - min + 1),
    ),
  );
}

function findParts(mask: PhotoRaster): Component[] {
  return labelComponents(mask).filter(({ value }) => value === 1);
}

function hasRival(part: Component, rivals: readonly Component[]): boolean {
  return rivals.some(({ cellCount }) => cellCount > MIN_SUBJECT_AREA_RATIO * part.cellCount);
}

/** Erases the objects that are as small as the pattern of a textured background. */
export function removePatternChips(mask: PhotoRaster): void {
  for (const part of findParts(mask).filter(({ cellCount }) => cellCount < MAX_CHIP_CELL_COUNT)) {
    paintComponent(mask, part, 0);
  }
}

/** Erases objects that reach in from the border of `area`, such as a foot or a table's edge. */
export function removeBorderClutter(mask: PhotoRaster, area: PhotoRaster): void {
  const parts = findParts(mask);
  const cutOffParts = parts.filter((part) => touchesBorder(area, part));
  const peripheralParts = cutOffParts.filter(
    (part) => computeEccentricity(area, part) > MAX_SUBJECT_ECCENTRICITY,
  );
  const subjects = parts.filter((part) => !peripheralParts.includes(part));
  for (const part of peripheralParts.filter((candidate) => hasRival(candidate, subjects))) {
    paintComponent(mask, part, 0);
  }
}

/** Erases the object under the ruler line, unless it is the only one: then the line measures the part. */
export function removeRuler(mask: PhotoRaster, endpoints: readonly ImagePoint[]): void {
  const band = createPhotoRaster(mask);
  paintStroke(band, endpoints, RULER_BAND_RADIUS_CELLS * mask.cellSizePx, 1);
  let maxOverlap = MIN_RULER_BAND_SHARE * band.values.reduce((sum, value) => sum + value, 0);
  let ruler: Component | null = null;
  const parts = findParts(mask);
  for (const part of parts) {
    let overlap = 0;
    visitCells(part, (cell) => (overlap += band.values[cell]));
    if (overlap > maxOverlap) {
      maxOverlap = overlap;
      ruler = part;
    }
  }
  if (
    ruler &&
    hasRival(
      ruler,
      parts.filter((part) => part !== ruler),
    )
  ) {
    paintComponent(mask, ruler, 0);
  }
}
