import type { Raster } from '../image/Raster';
import { UnionFind } from '../../UnionFind';
import type { LogColorImage } from './logColor';

/** Cells with a smaller squared gradient are flat. It is under half the faintest usable edge. */
const FLAT_GRADIENT = 0.02 ** 2;
/** Flat areas are split into blocks of this many cells a side, which bounds a leak through a gap. */
const FLAT_BLOCK_SIDE = 8;

/** Small patches of one colour that cross no edge. */
export interface Superpixels {
  readonly count: number;
  /** The superpixel of each cell, or −1 outside the search area. */
  readonly labels: Int32Array;
  readonly cellCounts: Float32Array;
  /** Number of cells that border on the outside of the area. */
  readonly borderLengths: Float32Array;
  /** Mean log colour, three values each. */
  readonly colors: Float32Array;
  /** Centroid in cells, two values each. */
  readonly centers: Float32Array;
}

/** Joins each cell to the neighbour on its own side of the nearest edge (rainfall watershed). */
function findBasins(image: LogColorImage, gradients: Float32Array, area: Uint8Array): UnionFind {
  const { width, height, colors } = image;
  const basins = new UnionFind(width * height);
  const neighborOffsets = [-1, 1, -width, width];
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1, cell = y * width + 1; x < width - 1; x++, cell++) {
      if (!area[cell]) {
        continue;
      }
      const gradient = gradients[cell];
      if (gradient < FLAT_GRADIENT) {
        if (x % FLAT_BLOCK_SIDE && area[cell - 1] && gradients[cell - 1] < FLAT_GRADIENT) {
          basins.mergeSets(cell, cell - 1);
        }
        if (y % FLAT_BLOCK_SIDE && area[cell - width] && gradients[cell - width] < FLAT_GRADIENT) {
          basins.mergeSets(cell, cell - width);
        }
        continue;
      }
      let target = cell;
      let minDistance = Infinity;
      for (let index = 0; index < 4; index++) {
        const neighbor = cell + neighborOffsets[index];
        if (gradients[neighbor] < gradient && area[neighbor]) {
          const distance =
            gradients[neighbor] +
            (colors[neighbor * 3] - colors[cell * 3]) ** 2 +
            (colors[neighbor * 3 + 1] - colors[cell * 3 + 1]) ** 2 +
            (colors[neighbor * 3 + 2] - colors[cell * 3 + 2]) ** 2;
          if (distance < minDistance) {
            minDistance = distance;
            target = neighbor;
          }
        }
      }
      basins.mergeSets(cell, target);
    }
  }
  return basins;
}

/** Partitions the set cells of `searchArea`, which must exclude the outermost cells. */
export function findSuperpixels(
  image: LogColorImage,
  gradients: Float32Array,
  searchArea: Raster,
): Superpixels {
  const { width, height } = image;
  const basins = findBasins(image, gradients, searchArea.values);
  const labels = new Int32Array(width * height).fill(-1);
  let count = 0;
  for (let cell = 0; cell < labels.length; cell++) {
    if (searchArea.values[cell]) {
      const root = basins.findRoot(cell);
      labels[cell] = root === cell ? count++ : labels[root];
    }
  }
  const cellCounts = new Float32Array(count);
  const borderLengths = new Float32Array(count);
  const weights = new Float32Array(count);
  const colors = new Float32Array(count * 3);
  const centers = new Float32Array(count * 2);
  for (let y = 0, cell = 0; y < height; y++) {
    for (let x = 0; x < width; x++, cell++) {
      const label = labels[cell];
      if (label >= 0) {
        // Cells on an edge mix two colours, so they count less.
        const weight = 1 / (1 + gradients[cell] * 100);
        cellCounts[label]++;
        if (
          (labels[cell - 1] | labels[cell + 1] | labels[cell - width] | labels[cell + width]) <
          0
        ) {
          borderLengths[label]++;
        }
        weights[label] += weight;
        colors[label * 3] += weight * image.colors[cell * 3];
        colors[label * 3 + 1] += weight * image.colors[cell * 3 + 1];
        colors[label * 3 + 2] += weight * image.colors[cell * 3 + 2];
        centers[label * 2] += x + 0.5;
        centers[label * 2 + 1] += y + 0.5;
      }
    }
  }
  for (let label = 0; label < count; label++) {
    colors[label * 3] /= weights[label];
    colors[label * 3 + 1] /= weights[label];
    colors[label * 3 + 2] /= weights[label];
    centers[label * 2] /= cellCounts[label];
    centers[label * 2 + 1] /= cellCounts[label];
  }
  return { count, labels, cellCounts, borderLengths, colors, centers };
}
