import { PDFDocument, PrintScaling } from '@cantoo/pdf-lib';

import type { PaperSize } from '../../../core/calibration/calibration';
import { computeBounds } from '../../../core/geometry/bounds';
import type { Contour } from '../../../core/geometry/contour';
import type { Point } from '../../../core/geometry/point';
import type { LengthUnit } from '../../../core/units';
import {
  countPages,
  FOOTER_HEIGHT_MM,
  layoutTemplate,
  MAX_TEMPLATE_PAGE_COUNT,
  PAGE_MARGIN_MM,
  TILE_OVERLAP_MM,
  type TemplateLayout,
} from '../../../core/vector/templateLayout';
import { APPLICATION_NAME } from '../applicationName';
import { toSingleLine } from '../projectTitle';
import { ANNOTATION_WIDTH_MM, CONTOUR_WIDTH_MM, embedPart } from './drawPart';
import { embedFont } from './embedFont';
import { embedTitle } from './embedTitle';
import { PdfPen, POINTS_PER_MM } from './PdfPen';

const CHECK_BAR = { lengthMm: 100, tickSpacingMm: 10, tickHeightMm: 1.5, endHeightMm: 3 };
const CHECK_BAR_LABELS: Readonly<Record<LengthUnit, string>> = {
  mm: '100 mm',
  in: '100 mm = 3.937 in',
};
const CAPTION_RISE_MM = 5;
const REGISTRATION_MARK_SIZE_MM = 7;
const TILE_POSITION = { x: PAGE_MARGIN_MM, y: PAGE_MARGIN_MM + FOOTER_HEIGHT_MM };

export interface TemplateOptions {
  readonly unit: LengthUnit;
  readonly paperSize: PaperSize;
  readonly title: string;
}

interface Tile {
  readonly columnIndex: number;
  /** 0 is the top row. */
  readonly rowIndex: number;
  /** Its lower left corner in drawing space. */
  readonly origin: Point;
}

/** Returns the tiles in reading order. */
function listTiles(layout: TemplateLayout): Tile[] {
  const { tile, columnCount, rowCount, origin } = layout;
  return Array.from({ length: countPages(layout) }, (_, index) => {
    const columnIndex = index % columnCount;
    const rowIndex = Math.floor(index / columnCount);
    const x = origin.x + columnIndex * (tile.width - TILE_OVERLAP_MM);
    const y = origin.y + (rowCount - 1 - rowIndex) * (tile.height - TILE_OVERLAP_MM);
    return { columnIndex, rowIndex, origin: { x, y } };
  });
}

function drawCheckBar(pen: PdfPen, unit: LengthUnit): void {
  const { lengthMm, tickSpacingMm, tickHeightMm, endHeightMm } = CHECK_BAR;
  const getPoint = (x: number, y: number): Point => ({
    x: PAGE_MARGIN_MM + x,
    y: PAGE_MARGIN_MM + y,
  });
  pen.strokePolyline([getPoint(0, 0), getPoint(lengthMm, 0)], CONTOUR_WIDTH_MM);
  for (let x = 0; x <= lengthMm; x += tickSpacingMm) {
    const heightMm = x % (lengthMm / 2) === 0 ? endHeightMm : tickHeightMm;
    pen.strokePolyline([getPoint(x, 0), getPoint(x, heightMm)], CONTOUR_WIDTH_MM);
  }
  pen.drawText(CHECK_BAR_LABELS[unit], getPoint(lengthMm / 2, CAPTION_RISE_MM), { anchor: 0.5 });
}

/** The page holds only figures and symbols, so that it reads the same in every language. */
function drawCaption(pen: PdfPen, layout: TemplateLayout, tile: Tile): void {
  const { page, columnCount, rowCount } = layout;
  const x = page.width - PAGE_MARGIN_MM;
  const position = `x ${tile.columnIndex + 1}/${columnCount}   y ${tile.rowIndex + 1}/${rowCount}`;
  const caption = countPages(layout) > 1 ? `${position}   1:1 (100%)` : '1:1 (100%)';
  pen.drawText(caption, { x, y: PAGE_MARGIN_MM }, { anchor: 1 });
}

/** Draws the line to trim along, and marks that coincide with those of the neighbouring pages. */
function drawRegistration(pen: PdfPen, { tile }: TemplateLayout): void {
  const getCorners = (insetMm: number): Point[] =>
    [
      { x: insetMm, y: insetMm },
      { x: tile.width - insetMm, y: insetMm },
      { x: tile.width - insetMm, y: tile.height - insetMm },
      { x: insetMm, y: tile.height - insetMm },
    ].map(({ x, y }) => ({ x: TILE_POSITION.x + x, y: TILE_POSITION.y + y }));
  pen.strokePolyline(getCorners(0), ANNOTATION_WIDTH_MM, true);
  for (const corner of getCorners(TILE_OVERLAP_MM / 2)) {
    pen.strokeCross(corner, REGISTRATION_MARK_SIZE_MM, CONTOUR_WIDTH_MM);
  }
}

/**
 * Returns a PDF of `contours` at a scale of 1:1, on as many pages as they need. `title` is the
 * document's title, and is printed on each page.
 */
export async function encodeTemplate(
  contours: readonly Contour[],
  { unit, paperSize, title }: TemplateOptions,
): Promise<Uint8Array> {
  const layout = layoutTemplate(computeBounds(contours), paperSize);
  const pageCount = countPages(layout);
  if (pageCount > MAX_TEMPLATE_PAGE_COUNT) {
    throw new RangeError(
      `pageCount must be at most ${MAX_TEMPLATE_PAGE_COUNT}, received ${pageCount}`,
    );
  }
  const pdf = await PDFDocument.create();
  const singleLineTitle = toSingleLine(title).normalize('NFC');
  pdf.setTitle(singleLineTitle);
  pdf.setCreator(APPLICATION_NAME);
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const font = await embedFont(pdf);
  const drawPart = embedPart(pdf, contours, unit);
  const drawTitle = await embedTitle(pdf, font, singleLineTitle);
  const { width, height } = layout.page;
  for (const tile of listTiles(layout)) {
    const pen = new PdfPen(pdf.addPage([width * POINTS_PER_MM, height * POINTS_PER_MM]), font);
    pen.drawInWindow(TILE_POSITION, layout.tile, tile.origin, () => drawPart(pen));
    if (pageCount > 1) {
      drawRegistration(pen, layout);
    }
    drawCheckBar(pen, unit);
    drawCaption(pen, layout, tile);
    drawTitle(pen, { x: width - PAGE_MARGIN_MM, y: PAGE_MARGIN_MM + CAPTION_RISE_MM });
  }
  return pdf.save();
}
