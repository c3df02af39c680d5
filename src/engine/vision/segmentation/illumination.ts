import { Matrix, solve } from 'ml-matrix';

import type { Raster } from '../image/Raster';
import { computeMedian } from '../image/statistics';
import type { LogColorImage } from './logColor';
import type { Superpixels } from './superpixels';

/** Tiles along the longer side. A tile averages out grain, and is smaller than most parts. */
const TILES_PER_SIDE = 48;
const FIT_ITERATION_COUNT = 5;
/** Tiles beyond this many standard deviations from the fit hold a part or a shadow. */
const MAX_DEVIATION = 3;
/** Misfit of a quadratic to real lighting, for each channel. */
const MIN_SIGMAS = [0.02, 0.008, 0.01];
const SIGMA_PER_MEDIAN_DEVIATION = 1.4826;
/** Reach of the local correction to the quadratic, in tiles. */
const LOCAL_RADIUS = 4;

interface Tile {
  readonly column: number;
  readonly row: number;
  /** The terms of a quadratic at the tile's centre. */
  readonly terms: readonly number[];
  readonly color: readonly number[];
}

export interface Illumination {
  /** Each superpixel's log colour, less the background's colour at its position. */
  readonly relativeColors: Float32Array;
  /** Area of each superpixel that is certainly background, and 0 for the others. */
  readonly backgroundWeights: Float32Array;
  /** Typical log colour of the background. */
  readonly backgroundColor: readonly number[];
}

function computeTerms(column: number, row: number): number[] {
  const x = column / TILES_PER_SIDE - 0.5;
  const y = row / TILES_PER_SIDE - 0.5;
  return [1, x, y, x * x, x * y, y * y];
}

function getTileKey(column: number, row: number): number {
  return (row + LOCAL_RADIUS) * (TILES_PER_SIDE + 2 * LOCAL_RADIUS + 2) + column + LOCAL_RADIUS;
}

/** Returns the tiles that lie mostly in `searchArea`, with their mean colours. */
function measureTiles(image: LogColorImage, searchArea: Raster, tileSide: number): Tile[] {
  const { width, height, colors } = image;
  const tiles: Tile[] = [];
  for (let row = 0; row * tileSide < height; row++) {
    for (let column = 0; column * tileSide < width; column++) {
      const sums = [0, 0, 0];
      let count = 0;
      for (let y = row * tileSide; y < Math.min(height, (row + 1) * tileSide); y++) {
        for (let x = column * tileSide; x < Math.min(width, (column + 1) * tileSide); x++) {
          const cell = y * width + x;
          if (searchArea.values[cell]) {
            sums[0] += colors[cell * 3];
            sums[1] += colors[cell * 3 + 1];
            sums[2] += colors[cell * 3 + 2];
            count++;
          }
        }
      }
      if (count * 2 > tileSide * tileSide) {
        const color = sums.map((sum) => sum / count);
        tiles.push({ column, row, terms: computeTerms(column, row), color });
      }
    }
  }
  return tiles;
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

/** Returns the least-squares coefficients of a quadratic for each channel, with a weak ridge. */
function fitQuadratics(tiles: readonly Tile[]): number[][] {
  const design = new Matrix(tiles.map(({ terms }) => [...terms]));
  const transposed = design.transpose();
  const ridge = Matrix.diag([0, 1, 1, 1, 1, 1]).mul(1e-4 * tiles.length);
  const targets = transposed.mmul(new Matrix(tiles.map(({ color }) => [...color])));
  return solve(transposed.mmul(design).add(ridge), targets).transpose().to2DArray();
}

function evaluateQuadratic(coefficients: readonly number[], terms: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < terms.length; index++) {
    sum += coefficients[index] * terms[index];
  }
  return sum;
}

/** Grows the set of background tiles inwards from the outer ones, by trimmed least squares. */
function fitBackground(tiles: readonly Tile[]): { quadratics: number[][]; inliers: Tile[] } {
  let inliers = selectOuterTiles(tiles);
  let quadratics = MIN_SIGMAS.map((_, channel) => [
    computeMedian(inliers.map(({ color }) => color[channel])),
    ...[0, 0, 0, 0, 0],
  ]);
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    const getDeviation = ({ color, terms }: Tile, channel: number): number =>
      Math.abs(color[channel] - evaluateQuadratic(quadratics[channel], terms));
    const limits = MIN_SIGMAS.map((minSigma, channel) => {
      const deviation = computeMedian(inliers.map((tile) => getDeviation(tile, channel)));
      return MAX_DEVIATION * Math.max(minSigma, SIGMA_PER_MEDIAN_DEVIATION * deviation);
    });
    inliers = (iteration < 2 ? inliers : tiles).filter((tile) =>
      limits.every((limit, channel) => getDeviation(tile, channel) <= limit),
    );
    quadratics = inliers.length > 0 ? fitQuadratics(inliers) : quadratics;
  }
  return { quadratics, inliers };
}

/** Drops the tiles next to a part or a shadow, unless too few would remain. */
function erodeTiles(inliers: readonly Tile[], tiles: readonly Tile[]): readonly Tile[] {
  const outlierKeys = new Set(tiles.map(({ column, row }) => getTileKey(column, row)));
  inliers.forEach(({ column, row }) => outlierKeys.delete(getTileKey(column, row)));
  const offsets = [-1, 0, 1];
  const innerTiles = inliers.filter(({ column, row }) =>
    offsets.every((y) => offsets.every((x) => !outlierKeys.has(getTileKey(column + x, row + y)))),
  );
  return innerTiles.length * 4 > inliers.length ? innerTiles : inliers;
}

/** Returns the background colour at each tile key: the quadratic plus its smoothed residuals. */
function computeField(quadratics: readonly number[][], tiles: readonly Tile[]): Float32Array {
  const keyCount = getTileKey(0, TILES_PER_SIDE + LOCAL_RADIUS + 2);
  const field = new Float32Array(keyCount * 3);
  // The initial weight fades the correction out where few background tiles are near.
  const weights = new Float32Array(keyCount).fill(0.5);
  for (const { column, row, terms, color } of tiles) {
    const residuals = color.map(
      (value, channel) => value - evaluateQuadratic(quadratics[channel], terms),
    );
    for (let y = -LOCAL_RADIUS; y <= LOCAL_RADIUS; y++) {
      for (let x = -LOCAL_RADIUS; x <= LOCAL_RADIUS; x++) {
        const key = getTileKey(column + x, row + y);
        const weight = Math.max(0, 1 - (x * x + y * y) / (LOCAL_RADIUS + 0.5) ** 2);
        weights[key] += weight;
        field[key * 3] += weight * residuals[0];
        field[key * 3 + 1] += weight * residuals[1];
        field[key * 3 + 2] += weight * residuals[2];
      }
    }
  }
  for (let row = 0; row <= TILES_PER_SIDE; row++) {
    for (let column = 0; column <= TILES_PER_SIDE; column++) {
      const key = getTileKey(column, row);
      const terms = computeTerms(column, row);
      quadratics.forEach((coefficients, channel) => {
        field[key * 3 + channel] =
          field[key * 3 + channel] / weights[key] + evaluateQuadratic(coefficients, terms);
      });
    }
  }
  return field;
}

/** Estimates the background's colour everywhere, which removes uneven light and vignetting. */
export function estimateIllumination(
  image: LogColorImage,
  searchArea: Raster,
  { count, colors, centers, cellCounts }: Superpixels,
): Illumination {
  const tileSide = Math.ceil(Math.max(image.width, image.height) / TILES_PER_SIDE);
  const tiles = measureTiles(image, searchArea, tileSide);
  const { quadratics, inliers } = fitBackground(tiles);
  const backgroundTiles = erodeTiles(inliers, tiles);
  const backgroundKeys = new Set(backgroundTiles.map(({ column, row }) => getTileKey(column, row)));
  const field = computeField(quadratics, backgroundTiles);
  const relativeColors = new Float32Array(count * 3);
  const backgroundWeights = new Float32Array(count);
  for (let label = 0; label < count; label++) {
    const key = getTileKey(
      Math.floor(centers[label * 2] / tileSide),
      Math.floor(centers[label * 2 + 1] / tileSide),
    );
    for (let channel = 0; channel < 3; channel++) {
      relativeColors[label * 3 + channel] = colors[label * 3 + channel] - field[key * 3 + channel];
    }
    backgroundWeights[label] = backgroundKeys.has(key) ? cellCounts[label] : 0;
  }
  const backgroundColor = MIN_SIGMAS.map((_, channel) =>
    computeMedian(backgroundTiles.map(({ color }) => color[channel])),
  );
  return { relativeColors, backgroundWeights, backgroundColor };
}
