import type { ImagePoint } from '../../../core/geometry/point';
import type { RegionCorrection } from '../../../core/vector/traceSettings';
import { containsCell, labelComponents, paintComponent } from '../image/labelComponents';
import { paintStroke } from '../image/paintRaster';
import { createPhotoRaster, findCell, type PhotoRaster } from '../image/Raster';
import type { ReducedImage } from '../image/reduceImage';
import { combineChannels } from './edgeProfile';

/** A finger misses a thin stroke by up to this many cells. */
const TAP_RADIUS_CELLS = 10;
/** A tap on a weaker value of the map selects by colour instead. */
const MIN_FAINT_VALUE = 24;
/** A tap selects the neighbours with at least this share of its value. */
const FAINT_VALUE_SHARE = 0.5;
/** Colour differences in sRGB levels that a tap selects, tried until the selection is small enough. */
const COLOR_TOLERANCES = [24, 12, 6];
/** A larger selection is the background. */
const MAX_SELECTION_SHARE = 0.3;

interface CorrectionTarget {
  /** Changed in place. */
  readonly mask: PhotoRaster;
  readonly map: PhotoRaster;
  readonly image: ReducedImage;
  /** False for a sketch, in which the inside of a loop is paper. */
  readonly hasHoles: boolean;
}

/** Sets the unset cells around `seed` that `isSimilar` accepts (flood fill), unless they are too many. */
function fillFromSeed(
  { width, values }: PhotoRaster,
  seed: number,
  isSimilar: (cell: number) => boolean,
): boolean {
  const cells = [seed];
  values[seed] = 1;
  const visitCell = (cell: number): void => {
    if (values[cell] === 0 && isSimilar(cell)) {
      values[cell] = 1;
      cells.push(cell);
    }
  };
  for (const cell of cells) {
    if (cells.length > MAX_SELECTION_SHARE * values.length) {
      cells.forEach((filledCell) => (values[filledCell] = 0));
      return false;
    }
    visitCell(cell - width);
    visitCell(cell + width);
    visitCell(cell % width > 0 ? cell - 1 : cell);
    visitCell(cell % width < width - 1 ? cell + 1 : cell);
  }
  return true;
}

/** Returns the cell nearest to `point` that `isMatch` accepts, within the reach of a tap. */
function findTappedCell(
  mask: PhotoRaster,
  { xPx, yPx }: ImagePoint,
  isMatch: (cell: number) => boolean,
): number | null {
  let nearestCell: number | null = null;
  let minDistance = TAP_RADIUS_CELLS;
  for (let y = -TAP_RADIUS_CELLS; y <= TAP_RADIUS_CELLS; y++) {
    for (let x = -TAP_RADIUS_CELLS; x <= TAP_RADIUS_CELLS; x++) {
      const cell = findCell(mask, xPx + x * mask.cellSizePx, yPx + y * mask.cellSizePx);
      if (Math.hypot(x, y) < minDistance && isMatch(cell)) {
        nearestCell = cell;
        minDistance = Math.hypot(x, y);
      }
    }
  }
  return nearestCell;
}

function dropRegion({ mask }: CorrectionTarget, point: ImagePoint): void {
  const cell = findTappedCell(mask, point, (candidate) => mask.values[candidate] === 1);
  const region = labelComponents(mask).find(
    (component) => cell !== null && containsCell(component, cell),
  );
  if (region) {
    paintComponent(mask, region, 0);
  }
}

/** Adds the stroke that the threshold left out, when one lies near `point`. */
function keepStroke({ mask, map }: CorrectionTarget, point: ImagePoint): void {
  const seed = findTappedCell(mask, point, (cell) => map.values[cell] >= MIN_FAINT_VALUE);
  if (seed !== null) {
    fillFromSeed(mask, seed, (cell) => map.values[cell] > FAINT_VALUE_SHARE * MIN_FAINT_VALUE);
  }
}

/** Fills the hole at `point`, or adds the faint object or the patch of one colour that lies there. */
function keepRegion({ mask, map, image: { data } }: CorrectionTarget, point: ImagePoint): void {
  const seed = findCell(mask, point.xPx, point.yPx);
  const region = labelComponents(mask).find((component) => containsCell(component, seed));
  if (region && (region.value === 1 || region.parent)) {
    paintComponent(mask, region, 1);
    return;
  }
  const value = map.values[seed];
  if (
    value >= MIN_FAINT_VALUE &&
    fillFromSeed(mask, seed, (cell) => map.values[cell] > FAINT_VALUE_SHARE * value)
  ) {
    return;
  }
  const computeDifference = (cell: number): number =>
    combineChannels(
      data[cell * 4] - data[seed * 4],
      data[cell * 4 + 1] - data[seed * 4 + 1],
      data[cell * 4 + 2] - data[seed * 4 + 2],
    );
  COLOR_TOLERANCES.some((tolerance) =>
    fillFromSeed(mask, seed, (cell) => computeDifference(cell) < tolerance),
  );
}

/** Applies `corrections` in order. Returns the cells that a brush touched, or null when none did. */
export function applyCorrections(
  target: CorrectionTarget,
  corrections: readonly RegionCorrection[],
): PhotoRaster | null {
  const { mask } = target;
  let brushMask: PhotoRaster | null = null;
  for (const correction of corrections) {
    if ('points' in correction) {
      const radiusPx = Math.max(correction.radiusPx, mask.cellSizePx);
      paintStroke(mask, correction.points, radiusPx, correction.kind === 'add' ? 1 : 0);
      brushMask ??= createPhotoRaster(mask);
      paintStroke(brushMask, correction.points, radiusPx + 2 * mask.cellSizePx, 1);
    } else if (correction.kind === 'drop') {
      dropRegion(target, correction.point);
    } else {
      (target.hasHoles ? keepRegion : keepStroke)(target, correction.point);
    }
  }
  return brushMask;
}
