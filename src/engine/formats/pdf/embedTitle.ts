import type { PDFDocument, PDFFont, PDFImage } from '@cantoo/pdf-lib';

import type { Point } from '../../../core/geometry/point';
import { encodePng } from '../imageEncoders';
import { FONT_SIZE_MM, type PdfPen } from './PdfPen';

const MAX_TITLE_WIDTH_MM = 80;
const ELLIPSIS = '…';
/** About 600 dpi. */
const PIXELS_PER_MM = 24;
/** The picture's extent about the baseline, in font sizes. It leaves room for Arabic marks. */
const LINE = { ascent: 1.2, descent: 0.6 };

/** Draws the title with the right end of its baseline at `position`. */
type TitleDrawer = (pen: PdfPen, position: Point) => void;

function splitGraphemes(text: string): string[] {
  return Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);
}

function shortenTitle(title: string, measureWidthMm: (text: string) => number): string {
  const graphemes = splitGraphemes(title);
  let text = title;
  while (measureWidthMm(text) > MAX_TITLE_WIDTH_MM) {
    graphemes.pop();
    text = graphemes.join('') + ELLIPSIS;
  }
  return text;
}

/** Replaces each run of characters that `font` lacks with an ellipsis. */
function replaceMissingGlyphs(title: string, font: PDFFont): string {
  const codePoints = new Set(font.getCharacterSet());
  const hasGlyph = (character: string): boolean => codePoints.has(character.codePointAt(0) ?? 0);
  return splitGraphemes(title)
    .map((grapheme) => ([...grapheme].every(hasGlyph) ? grapheme : '\0'))
    .join('')
    .replace(/\0(?: *\0)*/g, ELLIPSIS);
}

/** Directional isolates take the direction of `text` from its first letter. */
function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}

/** The WebView shapes the text and picks the system's fonts, so this suits every script and emoji. */
async function embedTitlePicture(
  pdf: PDFDocument,
  title: string,
  canvas: OffscreenCanvasRenderingContext2D,
): Promise<PDFImage> {
  const { width, height } = canvas.canvas;
  canvas.font = `${FONT_SIZE_MM * PIXELS_PER_MM}px sans-serif`;
  const text = shortenTitle(title, (part) => canvas.measureText(part).width / PIXELS_PER_MM);
  canvas.fillStyle = 'white';
  canvas.fillRect(0, 0, width, height);
  canvas.fillStyle = 'black';
  canvas.textAlign = 'right';
  canvas.fillText(isolateDirection(text), width, LINE.ascent * FONT_SIZE_MM * PIXELS_PER_MM);
  return pdf.embedPng(await encodePng(canvas.getImageData(0, 0, width, height)));
}

/** Returns null under Node, and in a WebView whose Workers have no canvas. */
function createTitleCanvas(): OffscreenCanvasRenderingContext2D | null {
  const heightMm = (LINE.ascent + LINE.descent) * FONT_SIZE_MM;
  return typeof OffscreenCanvas === 'undefined'
    ? null
    : new OffscreenCanvas(
        MAX_TITLE_WIDTH_MM * PIXELS_PER_MM,
        Math.ceil(heightMm * PIXELS_PER_MM),
      ).getContext('2d');
}

/**
 * Prepares `title` for every page: as text when `font` has its characters, and otherwise as a picture
 * that carries the text. Without a canvas, an ellipsis stands for the missing characters.
 */
export async function embedTitle(
  pdf: PDFDocument,
  font: PDFFont,
  title: string,
): Promise<TitleDrawer> {
  const printableTitle = replaceMissingGlyphs(title, font);
  const canvas = printableTitle === title ? null : createTitleCanvas();
  if (canvas === null) {
    const text = shortenTitle(printableTitle, (part) => font.widthOfTextAtSize(part, FONT_SIZE_MM));
    return (pen, position) => pen.drawText(text, position, { anchor: 1 });
  }
  const image = await embedTitlePicture(pdf, title, canvas);
  const size = { width: image.width / PIXELS_PER_MM, height: image.height / PIXELS_PER_MM };
  return (pen, { x, y }) =>
    pen.drawTextPicture(
      image,
      { ...size, x: x - size.width, y: y - LINE.descent * FONT_SIZE_MM },
      title,
    );
}
