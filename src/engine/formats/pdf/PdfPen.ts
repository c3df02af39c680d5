import {
  clip,
  closePath,
  concatTransformationMatrix,
  degrees,
  endPath,
  LineJoinStyle,
  lineTo,
  moveTo,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setLineJoin,
  setLineWidth,
  stroke,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';

import { createPolarPoint, type Point } from '../../../core/geometry/point';
import { MM_PER_INCH } from '../../../core/units';
import type { Size } from '../../../core/vector/templateLayout';

export const POINTS_PER_MM = 72 / MM_PER_INCH;
const FONT_SIZE_MM = 3;

export interface TextOptions {
  /** The share of the text's width that lies before its position: 0, 0.5 or 1. */
  readonly anchor?: number;
  readonly isVertical?: boolean;
}

/** Draws black lines and text on a page, in millimetres from its lower left corner. */
export class PdfPen {
  constructor(
    private readonly page: PDFPage,
    private readonly font: PDFFont,
  ) {
    page.pushOperators(
      concatTransformationMatrix(POINTS_PER_MM, 0, 0, POINTS_PER_MM, 0, 0),
      setLineJoin(LineJoinStyle.Round),
    );
  }

  strokePolyline([start, ...points]: readonly Point[], widthMm: number, closed = false): void {
    this.page.pushOperators(setLineWidth(widthMm), moveTo(start.x, start.y));
    for (const { x, y } of points) {
      this.page.pushOperators(lineTo(x, y));
    }
    this.page.pushOperators(...(closed ? [closePath()] : []), stroke());
  }

  strokeCross(center: Point, sizeMm: number, widthMm: number): void {
    for (const angleRad of [0, Math.PI / 2]) {
      const ends = [-0.5, 0.5].map((share) => createPolarPoint(center, share * sizeMm, angleRad));
      this.strokePolyline(ends, widthMm);
    }
  }

  /** Sums single characters, because the library measures with kerning and draws without. */
  measureText(text: string): number {
    return [...text].reduce(
      (width, character) => width + this.font.widthOfTextAtSize(character, FONT_SIZE_MM),
      0,
    );
  }

  /** The font has the glyphs of Windows-1252 only. */
  canDrawText(text: string): boolean {
    const codePoints = new Set(this.font.getCharacterSet());
    return [...text].every((character) => codePoints.has(character.codePointAt(0) ?? 0));
  }

  drawText(
    text: string,
    position: Point,
    { anchor = 0, isVertical = false }: TextOptions = {},
  ): void {
    const angleRad = isVertical ? Math.PI / 2 : 0;
    this.page.drawText(text, {
      ...createPolarPoint(position, -anchor * this.measureText(text), angleRad),
      font: this.font,
      size: FONT_SIZE_MM,
      rotate: degrees(isVertical ? 90 : 0),
    });
  }

  /** Runs `draw` clipped to a window at `position`, whose lower left corner has the coordinates `origin`. */
  drawInWindow(position: Point, size: Size, origin: Point, draw: () => void): void {
    this.page.pushOperators(
      pushGraphicsState(),
      rectangle(position.x, position.y, size.width, size.height),
      clip(),
      endPath(),
      concatTransformationMatrix(1, 0, 0, 1, position.x - origin.x, position.y - origin.y),
    );
    draw();
    this.page.pushOperators(popGraphicsState());
  }
}
