import { Matrix, solve } from 'ml-matrix';

import { computeMedian, SIGMA_PER_MEDIAN_DEVIATION } from '../../../core/statistics';
import { createTileMask, getTileIndex, TILES_PER_SIDE, type Tile, type TileGrid } from './tiles';

/** The first iterations fit the outer tiles only, and the rest extend the fit inwards. */
const OUTER_ITERATION_COUNT = 2;
const ITERATION_COUNT = 5;
/** Tiles beyond this many standard deviations from the fit hold a part or a shadow. */
const MAX_DEVIATION = 3;
/** Misfit of a quadratic to a real, empty background, for each tile feature. */
const MIN_SIGMAS = [0.02, 0.008, 0.01, 0.2];
/** Ridge for each tile. A larger one steadies a fit to few tiles, and flattens real gradients. */
const RIDGE_WEIGHT = 1e-4;
/** Reach of the local correction to the quadratic, in tiles. */
const LOCAL_RADIUS = 4;
/** Weight of the quadratic against the tiles. It fades the correction out where tiles are few. */
const QUADRATIC_WEIGHT = 0.5;
const TERM_COUNT = 6;

/** The coefficients of 1, x, y, x², xy and y². */
type Quadratic = readonly number[];

export interface Illumination {
  /** The log colour that the lit background has, or would have, in each tile; three values each. */
  readonly field: Float32Array;
  /** Tiles that certainly show lit background. */
  readonly backgroundTiles: readonly Tile[];
  /** Tiles that differ from the background: parts, shadows and stains. */
  readonly outlierTiles: readonly Tile[];
}

function computeTerms(column: number, row: number): number[] {
  const x = column / TILES_PER_SIDE - 0.5;
  const y = row / TILES_PER_SIDE - 0.5;
  return [1, x, y, x * x, x * y, y * y];
}

function evaluateQuadratic(quadratic: Quadratic, column: number, row: number): number {
  const x = column / TILES_PER_SIDE - 0.5;
  const y = row / TILES_PER_SIDE - 0.5;
  const xFactor = quadratic[1] + quadratic[3] * x + quadratic[4] * y;
  return quadratic[0] + x * xFactor + y * (quadratic[2] + quadratic[5] * y);
}

function computeResidual(quadratics: readonly Quadratic[], tile: Tile, feature: number): number {
  return tile.features[feature] - evaluateQuadratic(quadratics[feature], tile.column, tile.row);
}

/** Returns the first and last tile of each row and column. A part rarely covers half of them. */
function selectOuterTiles(tiles: readonly Tile[]): Tile[] {
  const lines = new Map<number, [Tile, Tile]>();
  for (const tile of tiles) {
    for (const key of [tile.row, -1 - tile.column]) {
      lines.set(key, [lines.get(key)?.[0] ?? tile, tile]);
    }
  }
  return [...lines.values()].flat();
}

/** Fits one quadratic to each feature by least squares, with a weak ridge on the slopes. */
function fitQuadratics(tiles: readonly Tile[]): Quadratic[] {
  const normalRows = Matrix.diag([0, 1, 1, 1, 1, 1])
    .mul(RIDGE_WEIGHT * tiles.length)
    .to2DArray();
  const targetRows = Matrix.zeros(TERM_COUNT, MIN_SIGMAS.length).to2DArray();
  for (const { column, row, features } of tiles) {
    const terms = computeTerms(column, row);
    for (let term = 0; term < TERM_COUNT; term++) {
      for (let other = 0; other < TERM_COUNT; other++) {
        normalRows[term][other] += terms[term] * terms[other];
      }
      for (let feature = 0; feature < features.length; feature++) {
        targetRows[term][feature] += terms[term] * features[feature];
      }
    }
  }
  return solve(new Matrix(normalRows), new Matrix(targetRows)).transpose().to2DArray();
}

/** Grows the set of background tiles inwards from the outer ones, by trimmed least squares. */
function fitBackground(tiles: readonly Tile[]): { quadratics: Quadratic[]; inliers: Tile[] } {
  let inliers = selectOuterTiles(tiles);
  let quadratics: Quadratic[] = MIN_SIGMAS.map((_, feature) => {
    const median = computeMedian(inliers.map(({ features }) => features[feature]));
    return [median, 0, 0, 0, 0, 0];
  });
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const getDeviation = (tile: Tile, feature: number): number =>
      Math.abs(computeResidual(quadratics, tile, feature));
    const limits = MIN_SIGMAS.map((minSigma, feature) => {
      const deviation = computeMedian(inliers.map((tile) => getDeviation(tile, feature)));
      return MAX_DEVIATION * Math.max(minSigma, SIGMA_PER_MEDIAN_DEVIATION * deviation);
    });
    inliers = (iteration < OUTER_ITERATION_COUNT ? inliers : tiles).filter((tile) =>
      limits.every((limit, feature) => getDeviation(tile, feature) <= limit),
    );
    quadratics = inliers.length > 0 ? fitQuadratics(inliers) : quadratics;
  }
  return { quadratics, inliers };
}

/** Returns the quadratics plus the smoothed residuals of `tiles` (normalised convolution). */
function computeField(
  { columnCount, rowCount }: TileGrid,
  quadratics: readonly Quadratic[],
  tiles: readonly Tile[],
): Float32Array {
  const field = new Float32Array(columnCount * rowCount * 3);
  const weights = new Float32Array(columnCount * rowCount).fill(QUADRATIC_WEIGHT);
  for (const tile of tiles) {
    const { column, row } = tile;
    const residuals = [0, 1, 2].map((channel) => computeResidual(quadratics, tile, channel));
    const maxRow = Math.min(rowCount - 1, row + LOCAL_RADIUS);
    const maxColumn = Math.min(columnCount - 1, column + LOCAL_RADIUS);
    for (let y = Math.max(0, row - LOCAL_RADIUS); y <= maxRow; y++) {
      for (let x = Math.max(0, column - LOCAL_RADIUS); x <= maxColumn; x++) {
        const index = y * columnCount + x;
        const squaredDistance = (x - column) * (x - column) + (y - row) * (y - row);
        const weight = Math.max(0, 1 - squaredDistance / (LOCAL_RADIUS * (LOCAL_RADIUS + 1)));
        weights[index] += weight;
        field[index * 3] += weight * residuals[0];
        field[index * 3 + 1] += weight * residuals[1];
        field[index * 3 + 2] += weight * residuals[2];
      }
    }
  }
  return field.map((sum, offset) => {
    const index = Math.floor(offset / 3);
    const row = Math.floor(index / columnCount);
    return (
      sum / weights[index] + evaluateQuadratic(quadratics[offset % 3], index % columnCount, row)
    );
  });
}

/** Estimates the background's colour everywhere, which removes uneven light and vignetting. */
export function estimateIllumination(grid: TileGrid): Illumination {
  const { quadratics, inliers } = fitBackground(grid.tiles);
  const inlierSet = new Set(inliers);
  const outlierTiles = grid.tiles.filter((tile) => !inlierSet.has(tile));
  const nearOutliers = createTileMask(grid, outlierTiles, 1);
  const isolatedTiles = inliers.filter((tile) => !nearOutliers.values[getTileIndex(grid, tile)]);
  const backgroundTiles = isolatedTiles.length * 4 > inliers.length ? isolatedTiles : inliers;
  return { field: computeField(grid, quadratics, backgroundTiles), backgroundTiles, outlierTiles };
}
