import { PAPER_SIZES, type PaperSize } from '../calibration/calibration';
import type { Bounds } from '../geometry/bounds';
import type { Point } from '../geometry/point';

/** Office printers leave up to about 6.4 mm blank. */
export const PAGE_MARGIN_MM = 10;
/** The strip that holds the check bar and the page's name. */
export const FOOTER_HEIGHT_MM = 14;
/** Neighbouring pages both show a strip of this width, with registration marks to align. */
export const TILE_OVERLAP_MM = 10;
/** Nobody tapes more together, and a mistyped scale must not ask for thousands. */
export const MAX_TEMPLATE_PAGE_COUNT = 100;
/** The top and right paddings hold the overall dimensions. */
const PADDING_MM = { near: 2, dimensions: 13 };

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** How a drawing is divided among pages at a scale of 1:1. Lengths are millimetres. */
export interface TemplateLayout {
  readonly page: Size;
  /** The part of a page that shows the drawing. */
  readonly tile: Size;
  readonly columnCount: number;
  readonly rowCount: number;
  /** The lower left corner of the lower left tile, in drawing space. */
  readonly origin: Point;
}

export function countPages({ columnCount, rowCount }: TemplateLayout): number {
  return columnCount * rowCount;
}

/** Returns the tile count along one axis, and the start that centres the drawing on the tiles. */
function divideAxis(min: number, length: number, tileLength: number): [number, number] {
  const paddedLength = length + PADDING_MM.near + PADDING_MM.dimensions;
  const step = tileLength - TILE_OVERLAP_MM;
  const count = Math.max(1, Math.ceil((paddedLength - TILE_OVERLAP_MM) / step));
  const spareLength = count * step + TILE_OVERLAP_MM - paddedLength;
  return [count, min - PADDING_MM.near - spareLength / 2];
}

function layoutPages(bounds: Bounds, page: Size): TemplateLayout {
  const tile = {
    width: page.width - 2 * PAGE_MARGIN_MM,
    height: page.height - 2 * PAGE_MARGIN_MM - FOOTER_HEIGHT_MM,
  };
  const [columnCount, x] = divideAxis(bounds.minX, bounds.width, tile.width);
  const [rowCount, y] = divideAxis(bounds.minY, bounds.height, tile.height);
  return { page, tile, columnCount, rowCount, origin: { x, y } };
}

/** Uses landscape pages only when fewer of them are needed. */
export function layoutTemplate(bounds: Bounds, paperSize: PaperSize): TemplateLayout {
  const { longSideMm, shortSideMm } = PAPER_SIZES[paperSize];
  const portrait = layoutPages(bounds, { width: shortSideMm, height: longSideMm });
  const landscape = layoutPages(bounds, { width: longSideMm, height: shortSideMm });
  return countPages(landscape) < countPages(portrait) ? landscape : portrait;
}
