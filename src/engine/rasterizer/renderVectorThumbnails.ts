import { computeBounds } from '../../core/geometry/bounds';
import type { Contour } from '../../core/geometry/contour';
import { COLORS } from '../../core/rendering/colors';
import type { Thumbnails } from '../../core/rendering/thumbnail';
import { transformToOutputSpace } from '../formats/transformToOutputSpace';
import { encodeThumbnails, THUMBNAIL_HEIGHT_PX, THUMBNAIL_WIDTH_PX } from '../formats/thumbnails';
import { computeFillCoverage, computeStrokeCoverage } from './coverage';
import { paintLayers } from './paintLayers';

const SIZE = { width: THUMBNAIL_WIDTH_PX, height: THUMBNAIL_HEIGHT_PX };
const CONTENT_WIDTH_PX = 375;
const CONTENT_HEIGHT_PX = 336;
const STROKE_WIDTH_PX = 4.5;

/** Draws `contours` centred on a transparent card. Without contours the card is empty. */
export function renderVectorThumbnails(contours: readonly Contour[]): Promise<Thumbnails> {
  const { width, height } = computeBounds(contours);
  const scale = 1 / (Math.max(width / CONTENT_WIDTH_PX, height / CONTENT_HEIGHT_PX) || 1);
  const offset = { x: (SIZE.width - width * scale) / 2, y: (SIZE.height - height * scale) / 2 };
  const imageContours = transformToOutputSpace(contours, { scale, isYDown: true, offset });
  const fill = computeFillCoverage(imageContours, SIZE);
  const stroke = computeStrokeCoverage(imageContours, SIZE, STROKE_WIDTH_PX);
  return encodeThumbnails((scheme) =>
    paintLayers(SIZE, [
      { coverage: fill, color: COLORS[scheme].accentSubtle },
      { coverage: stroke, color: COLORS[scheme].accent },
    ]),
  );
}
