import { labelComponents, paintComponent, visitCells } from '../image/labelComponents';
import { createPhotoRaster, type PhotoRaster } from '../image/Raster';

/** Hysteresis: a mark needs one cell this many times as dark as the threshold, or it is a smudge. */
const SEED_FACTOR = 1.4;
/** A hole of up to this many cells is a flaw in the stroke, not a loop. */
const MAX_PINHOLE_CELL_COUNT = 6;

/** The medial lines of the ink, one cell wide and 8-connected. The border cells are clear. */
export interface Skeleton extends PhotoRaster {
  /** Indices of the set cells. */
  readonly cells: readonly number[];
  /** Ink area divided by skeleton length. */
  readonly strokeWidthPx: number;
}

/** The mean length of a step between 8-connected cells, over all directions. */
const MEAN_STEP_LENGTH = 1.11;

function createInkMask(
  inkMap: PhotoRaster,
  threshold: number,
): { mask: PhotoRaster; cells: number[] } {
  const { width, height, values } = inkMap;
  // Ink is the clear value here, because that is the one that labelComponents connects diagonally.
  const paperMask = createPhotoRaster(inkMap, 1);
  for (let y = 1; y < height - 1; y++) {
    for (let cell = y * width + 1; cell < (y + 1) * width - 1; cell++) {
      paperMask.values[cell] = values[cell] > threshold ? 0 : 1;
    }
  }
  const seedLevel = Math.min(SEED_FACTOR * threshold, (threshold + 255) / 2);
  const mask = createPhotoRaster(inkMap);
  const cells: number[] = [];
  for (const component of labelComponents(paperMask)) {
    const { value, parent, cellCount } = component;
    let isKept =
      value === 1 &&
      cellCount <= MAX_PINHOLE_CELL_COUNT &&
      parent !== null &&
      mask.values[parent.firstCell] === 1;
    if (value === 0) {
      visitCells(component, (cell) => {
        isKept ||= values[cell] >= seedLevel;
      });
    }
    if (isKept) {
      paintComponent(mask, component, 1);
      visitCells(component, (cell) => cells.push(cell));
    }
  }
  return { mask, cells };
}

/** The deletion test of Guo and Hall's parallel thinning, for either of its two subiterations. */
function isDeletable({ width, values }: PhotoRaster, cell: number, isFirstPass: boolean): boolean {
  const north = values[cell - width];
  const northEast = values[cell - width + 1];
  const east = values[cell + 1];
  const southEast = values[cell + width + 1];
  const south = values[cell + width];
  const southWest = values[cell + width - 1];
  const west = values[cell - 1];
  const northWest = values[cell - width - 1];
  const branchCount =
    (~north & (northEast | east)) +
    (~east & (southEast | south)) +
    (~south & (southWest | west)) +
    (~west & (northWest | north));
  const neighborCount = Math.min(
    (northWest | north) + (northEast | east) + (southEast | south) + (southWest | west),
    (north | northEast) + (east | southEast) + (south | southWest) + (west | northWest),
  );
  const isOnOtherSide = isFirstPass
    ? (south | southWest | ~northWest) & west
    : (north | northEast | ~southEast) & east;
  return branchCount === 1 && neighborCount >= 2 && neighborCount <= 3 && !isOnOtherSide;
}

/** Thins the cells of `inkMap` above `threshold` to their skeleton. */
export function computeSkeleton(inkMap: PhotoRaster, threshold: number): Skeleton {
  const { mask, cells: inkCells } = createInkMask(inkMap, threshold);
  let cells = inkCells;
  for (let previousCount = Infinity; cells.length < previousCount;) {
    previousCount = cells.length;
    for (const isFirstPass of [true, false]) {
      for (const cell of cells.filter((candidate) => isDeletable(mask, candidate, isFirstPass))) {
        mask.values[cell] = 0;
      }
      cells = cells.filter((cell) => mask.values[cell]);
    }
  }
  const widthCells = inkCells.length / (MEAN_STEP_LENGTH * cells.length || 1);
  return { ...mask, cells, strokeWidthPx: Math.max(1, widthCells) * mask.cellSizePx };
}
