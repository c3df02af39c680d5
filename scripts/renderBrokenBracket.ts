/** Renders the photo of a broken 3 mm bracket beside a card, lit by a lamp, for the repair journey. */
import { writeFileSync } from 'node:fs';

import { computeBounds } from '../src/core/geometry/bounds';
import { getSegments } from '../src/core/geometry/contour';
import { containsPoint } from '../src/core/geometry/nesting';
import type { Point } from '../src/core/geometry/point';
import { computeSegmentDistance } from '../src/core/geometry/segment';
import { encodeJpeg } from '../src/engine/formats/imageEncoders';
import { BROKEN_BRACKET, BROKEN_BRACKET_PHOTO_PATH } from '../test/support/bracketShape';
import { renderScene, SCENE_CARD, type SceneObject } from '../test/support/renderScene';
import { SCENE_CAMERA } from '../test/support/sceneCamera';

const SEGMENTS = BROKEN_BRACKET.flatMap(getSegments);
const BOUNDS = computeBounds(BROKEN_BRACKET);

function measureBracketDistanceMm(point: Point): number {
  const { minX, minY, maxX, maxY } = BOUNDS;
  const boundsDistanceMm = Math.max(minX - point.x, point.x - maxX, minY - point.y, point.y - maxY);
  if (boundsDistanceMm > 1) {
    return boundsDistanceMm;
  }
  const distanceMm = Math.min(...SEGMENTS.map((segment) => computeSegmentDistance(segment, point)));
  const isInside = BROKEN_BRACKET.filter((contour) => containsPoint(contour, point)).length === 1;
  return isInside ? -distanceMm : distanceMm;
}

const BRACKET: SceneObject = {
  widthMm: BOUNDS.width,
  heightMm: BOUNDS.height,
  thicknessMm: 3,
  cornerRadiusMm: 0,
  center: { x: -48, y: -5 },
  angleDeg: 11,
  shadowOffset: { x: 1.2, y: -0.9 },
  penumbraMm: 0.8,
  measureShapeDistanceMm: measureBracketDistanceMm,
  wallColor: [128, 54, 24],
  paint: (x, y) => [196 + x / 8, 84 + y / 6, 36],
};

async function renderBrokenBracket(): Promise<void> {
  const image = renderScene({
    camera: { ...SCENE_CAMERA, widthPx: 2400, heightPx: 1800, distanceMm: 230, tiltDeg: 7 },
    table: (x, y) => [214 + x / 30, 212 + y / 25, 204],
    objects: [SCENE_CARD, BRACKET],
  });
  writeFileSync(BROKEN_BRACKET_PHOTO_PATH, await encodeJpeg(image));
}

void renderBrokenBracket();
