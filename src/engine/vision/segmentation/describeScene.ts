import { computeMedian, computeQuantile } from '../../../core/statistics';
import { labelComponents, paintComponent } from '../image/labelComponents';
import type { PhotoRaster, Raster } from '../image/Raster';
import type { ReducedImage } from '../image/reduceImage';
import { computeEdgeMaps, type EdgeMaps } from './edgeMaps';
import { estimateIllumination, type Illumination } from './illumination';
import { convertToLogColor } from './logColor';
import { buildRegionGraph, type RegionGraph } from './RegionGraph';
import { findSuperpixels, type Superpixels } from './superpixels';
import { createTileMask, getTileIndex, measureTiles, type TileGrid } from './tiles';

/** Tiles of background around each outlier that are examined with it, and that teach its colours. */
const CONTEXT_RADIUS = 3;
/** The same for a group of outliers too small for a typical part, such as a stain. */
const SPECK_CONTEXT_RADIUS = 1;
const MAX_SPECK_TILE_COUNT = 3;
/** A prime, so that the sample does not follow the rows or a pattern. */
const STEP_SAMPLE_INTERVAL = 37;
const HIGH_STEP_QUANTILE = 0.93;
/** The grain of paper stays below this step, even in a noisy photo. */
const MAX_SMOOTH_STEP = 0.06;

/** The superpixels of the parts of a photo that differ from its background, with their surroundings. */
export interface Scene {
  readonly superpixels: Superpixels;
  readonly graph: RegionGraph;
  /** Each superpixel's log colour, less the background's colour at its position. */
  readonly relativeColors: Float32Array;
  /** Area of each superpixel that is certainly background, and 0 for the others. */
  readonly backgroundWeights: Float32Array;
  /** Typical log colour of the background. */
  readonly backgroundColor: readonly number[];
  /** The colour step that the background's grain typically has, and the one that it rarely exceeds. */
  readonly typicalStep: number;
  readonly highStep: number;
  /** True for wood, cloth or a mat, whose pattern can pass for small objects. */
  readonly isTextured: boolean;
}

/** Returns the mask of the tiles near an outlier. The rest is background, and is not examined. */
function findActiveTiles(grid: TileGrid, { outlierTiles }: Illumination): Raster {
  const largeGroups = createTileMask(grid, outlierTiles, 0);
  const groups = labelComponents(largeGroups).filter(({ value }) => value);
  const specks = groups.filter(({ cellCount }) => cellCount <= MAX_SPECK_TILE_COUNT);
  for (const speck of specks.length < groups.length ? specks : []) {
    paintComponent(largeGroups, speck, 0);
  }
  const largeTiles = outlierTiles.filter((tile) => largeGroups.values[getTileIndex(grid, tile)]);
  const activeTiles = createTileMask(grid, largeTiles, CONTEXT_RADIUS);
  createTileMask(grid, outlierTiles, SPECK_CONTEXT_RADIUS).values.forEach((value, index) => {
    activeTiles.values[index] |= value;
  });
  return activeTiles;
}

/** Returns the cells of `searchArea` that lie in the set tiles of `tileMask`. */
function restrictToTiles(searchArea: PhotoRaster, tileMask: Raster, tileSide: number): PhotoRaster {
  const { width, height } = searchArea;
  const values = searchArea.values.slice();
  for (let y = 0; y < height; y++) {
    const firstTile = Math.floor(y / tileSide) * tileMask.width;
    for (let column = 0; column < tileMask.width; column++) {
      if (!tileMask.values[firstTile + column]) {
        values.fill(
          0,
          y * width + column * tileSide,
          y * width + Math.min(width, (column + 1) * tileSide),
        );
      }
    }
  }
  return { ...searchArea, values };
}

/** Returns the steps of a sparse sample of the cells that are certainly background. */
function sampleBackgroundSteps(
  { labels }: Superpixels,
  backgroundWeights: Float32Array,
  { horizontalSteps, verticalSteps }: EdgeMaps,
): number[] {
  const steps: number[] = [];
  for (let cell = 0; cell < labels.length; cell += STEP_SAMPLE_INTERVAL) {
    if (labels[cell] >= 0 && backgroundWeights[labels[cell]] > 0) {
      steps.push(Math.max(horizontalSteps[cell], verticalSteps[cell]));
    }
  }
  return steps;
}

/** Estimates the illumination, and divides whatever deviates from it into superpixels. */
export function describeScene(reducedImage: ReducedImage, searchArea: PhotoRaster): Scene {
  const image = convertToLogColor(reducedImage);
  const grid = measureTiles(image, searchArea);
  const illumination = estimateIllumination(grid);
  const { field, backgroundTiles } = illumination;
  const activeArea = restrictToTiles(
    searchArea,
    findActiveTiles(grid, illumination),
    grid.tileSide,
  );
  const edgeMaps = computeEdgeMaps(image, activeArea);
  const superpixels = findSuperpixels(image, edgeMaps.gradients, activeArea);
  const { count, colors, centers, cellCounts } = superpixels;
  const backgroundMask = createTileMask(grid, backgroundTiles, 0);
  const relativeColors = new Float32Array(count * 3);
  const backgroundWeights = new Float32Array(count);
  for (let label = 0; label < count; label++) {
    const column = Math.floor(centers[label * 2] / grid.tileSide);
    const tile = Math.floor(centers[label * 2 + 1] / grid.tileSide) * grid.columnCount + column;
    for (let channel = 0; channel < 3; channel++) {
      relativeColors[label * 3 + channel] = colors[label * 3 + channel] - field[tile * 3 + channel];
    }
    backgroundWeights[label] = backgroundMask.values[tile] * cellCounts[label];
  }
  const backgroundSteps = sampleBackgroundSteps(superpixels, backgroundWeights, edgeMaps);
  const highStep = computeQuantile(backgroundSteps, HIGH_STEP_QUANTILE);
  return {
    typicalStep: computeMedian(backgroundSteps),
    highStep,
    isTextured: highStep > MAX_SMOOTH_STEP,
    superpixels,
    graph: buildRegionGraph(superpixels, edgeMaps, image.width),
    relativeColors,
    backgroundWeights,
    backgroundColor: [0, 1, 2].map((channel) =>
      computeMedian(backgroundTiles.map(({ features }) => features[channel])),
    ),
  };
}
