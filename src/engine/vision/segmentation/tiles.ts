import type { Raster } from '../image/Raster';
import type { LogColorImage } from './logColor';

/** Tiles along the longer side. A tile averages out grain, and is smaller than most parts. */
export const TILES_PER_SIDE = 48;
/** Keeps the logarithm of a perfectly flat tile's roughness finite. About one sRGB level. */
const MIN_ROUGHNESS = 0.006;

export interface Tile {
  readonly column: number;
  readonly row: number;
  /** The three means of the log colour, then the logarithm of the roughness. */
  readonly features: readonly number[];
}

/** A coarse summary of the search area. */
export interface TileGrid {
  /** Side of a tile, in cells. */
  readonly tileSide: number;
  readonly columnCount: number;
  readonly rowCount: number;
  /** The tiles that lie mostly in the search area, in row-major order. */
  readonly tiles: readonly Tile[];
}

/** Samples every second cell, as on a chessboard. Returns null for a tile mostly outside the area. */
function measureTile(
  { width, height, colors }: LogColorImage,
  searchArea: Raster,
  startX: number,
  startY: number,
  tileSide: number,
): number[] | null {
  const endX = Math.min(width, startX + tileSide);
  let lightness = 0;
  let redness = 0;
  let yellowness = 0;
  let squaredGradient = 0;
  let count = 0;
  for (let y = startY; y < Math.min(height, startY + tileSide); y++) {
    for (let cell = y * width + startX + (y & 1); cell < y * width + endX; cell += 2) {
      if (searchArea.values[cell]) {
        const offset = cell * 3;
        const deltaX = colors[offset + 3] - colors[offset - 3];
        const deltaY = colors[offset + width * 3] - colors[offset - width * 3];
        lightness += colors[offset];
        redness += colors[offset + 1];
        yellowness += colors[offset + 2];
        squaredGradient += deltaX * deltaX + deltaY * deltaY;
        count++;
      }
    }
  }
  const logRoughness = Math.log(MIN_ROUGHNESS + Math.sqrt(squaredGradient / count));
  return count * 4 > tileSide * tileSide
    ? [lightness / count, redness / count, yellowness / count, logRoughness]
    : null;
}

export function measureTiles(image: LogColorImage, searchArea: Raster): TileGrid {
  const tileSide = Math.ceil(Math.max(image.width, image.height) / TILES_PER_SIDE);
  const columnCount = Math.ceil(image.width / tileSide);
  const rowCount = Math.ceil(image.height / tileSide);
  const tiles: Tile[] = [];
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const features = measureTile(image, searchArea, column * tileSide, row * tileSide, tileSide);
      if (features) {
        tiles.push({ column, row, features });
      }
    }
  }
  return { tileSide, columnCount, rowCount, tiles };
}

/** Returns a mask with one cell for each tile, set within `radius` tiles of any of `tiles`. */
export function createTileMask(grid: TileGrid, tiles: readonly Tile[], radius: number): Raster {
  const { columnCount: width, rowCount: height } = grid;
  const values = new Uint8Array(width * height);
  for (const { column, row } of tiles) {
    for (let y = Math.max(0, row - radius); y <= Math.min(height - 1, row + radius); y++) {
      const start = y * width + Math.max(0, column - radius);
      values.fill(1, start, y * width + Math.min(width, column + radius + 1));
    }
  }
  return { width, height, values };
}

export function getTileIndex({ columnCount }: TileGrid, { column, row }: Tile): number {
  return row * columnCount + column;
}
