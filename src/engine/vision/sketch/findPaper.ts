import {
  labelComponents,
  paintComponent,
  visitCells,
  type Component,
} from '../image/labelComponents';
import { createPhotoRaster, type PhotoRaster } from '../image/Raster';
import { dilateRaster } from './morphology';

/** An object's edge changes the brightness by this fraction within two cells; a penumbra does not. */
const MIN_EDGE_CONTRAST = 0.16;
/** The shadow line along an edge would pass for a stroke, so this many cells beside it are ignored. */
const EDGE_MARGIN_CELLS = 3;
const BRIGHTNESS_SAMPLE_RUN_STRIDE = 8;

export interface Paper {
  /** 1 where a stroke can be. */
  readonly mask: PhotoRaster;
  /** Mean brightness, 0–255. */
  readonly brightness: number;
  /** The paper's share of the search area. */
  readonly coverage: number;
  /** Cells of the solid objects that lie on the paper. */
  readonly objectCellCount: number;
}

function findSharpEdges(background: PhotoRaster): PhotoRaster {
  const { width, values } = background;
  const edges = createPhotoRaster(background);
  for (let cell = width; cell < values.length - width; cell++) {
    const column = cell % width;
    const deltaX = column > 0 && column < width - 1 ? values[cell + 1] - values[cell - 1] : 0;
    const deltaY = values[cell + width] - values[cell - width];
    const minStep = MIN_EDGE_CONTRAST * values[cell];
    edges.values[cell] = deltaX * deltaX + deltaY * deltaY > minStep * minStep ? 1 : 0;
  }
  return edges;
}

function computeMeanBrightness({ values }: PhotoRaster, { runs }: Component): number {
  let sum = 0;
  let cellCount = 0;
  for (let index = 0; index < runs.length; index += 2 * BRIGHTNESS_SAMPLE_RUN_STRIDE) {
    for (let cell = runs[index]; cell < runs[index + 1]; cell++, cellCount++) {
      sum += values[cell];
    }
  }
  return sum / cellCount;
}

/** Counts the cells in the holes of `paperMask`, except for the hole that the reference leaves. */
function countObjectCells(paperMask: PhotoRaster, searchMask: PhotoRaster): number {
  let objectCellCount = 0;
  for (const hole of labelComponents(paperMask)) {
    if (hole.value === 0 && hole.parent) {
      let searchedCellCount = 0;
      visitCells(hole, (cell) => {
        searchedCellCount += searchMask.values[cell];
      });
      objectCellCount += 2 * searchedCellCount > hole.cellCount ? searchedCellCount : 0;
    }
  }
  return objectCellCount;
}

/**
 * Finds the drawing surface: the large, bright region of `background` (the photo without its
 * strokes) that no sharp edge divides. A desk around the sheet and objects on it stay out.
 */
export function findPaper(background: PhotoRaster, searchMask: PhotoRaster): Paper {
  const candidates = dilateRaster(findSharpEdges(background), EDGE_MARGIN_CELLS);
  let searchCellCount = 0;
  for (let cell = 0; cell < candidates.values.length; cell++) {
    candidates.values[cell] = searchMask.values[cell] & (1 - candidates.values[cell]);
    searchCellCount += searchMask.values[cell];
  }
  const [best] = labelComponents(candidates)
    .filter(({ value }) => value === 1)
    .map((component) => {
      const brightness = computeMeanBrightness(background, component);
      return { component, brightness, score: component.cellCount * brightness ** 3 };
    })
    .sort((first, second) => second.score - first.score);
  const mask = createPhotoRaster(background);
  if (!best) {
    return { mask, brightness: 0, coverage: 0, objectCellCount: 0 };
  }
  paintComponent(mask, best.component, 1);
  return {
    mask,
    brightness: best.brightness,
    coverage: best.component.cellCount / searchCellCount,
    objectCellCount: countObjectCells(mask, searchMask),
  };
}
