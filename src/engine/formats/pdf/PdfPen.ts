import {
  clip,
  concatTransformationMatrix,
  degrees,
  endPath,
  LineJoinStyle,
  drawObject,
  endMarkedContent,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setLineJoin,
  TextRenderingMode,
  type PDFFont,
  type PDFImage,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib';

import { createPolarPoint, type Point } from '../../../core/geometry/point';
import { MM_PER_INCH } from '../../../core/units';
import type { Size } from '../../../core/vector/templateLayout';
import { createCrossStroke, createPolylineStroke } from './strokeOperators';

export const POINTS_PER_MM = 72 / MM_PER_INCH;
export const FONT_SIZE_MM = 3;

interface TextOptions {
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

  strokePolyline(points: readonly Point[], widthMm: number, closed = false): void {
    this.page.pushOperators(...createPolylineStroke(points, widthMm, closed));
  }

  strokeCross(center: Point, sizeMm: number, widthMm: number): void {
    this.page.pushOperators(...createCrossStroke(center, sizeMm, widthMm));
  }

  /** Draws a form XObject, which any number of pages can share. */
  drawForm(form: PDFRef): void {
    this.page.pushOperators(drawObject(this.page.node.newXObject('Form', form)));
  }

  measureText(text: string): number {
    return this.font.widthOfTextAtSize(text, FONT_SIZE_MM);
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

  /** Draws `image`, a picture of `text`, so that a viewer can search for that text and copy it. */
  drawTextPicture(image: PDFImage, area: Point & Size, text: string): void {
    const properties = this.page.doc.context.obj({ ActualText: PDFHexString.fromText(text) });
    this.page.drawImage(image, area);
    this.page.pushOperators(
      PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [
        PDFName.of('Span'),
        String(properties),
      ]),
    );
    // A viewer applies `ActualText` only to a span that has a glyph.
    this.page.drawText('_', {
      x: area.x,
      y: area.y,
      font: this.font,
      size: FONT_SIZE_MM,
      renderMode: TextRenderingMode.Invisible,
    });
    this.page.pushOperators(endMarkedContent());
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
