import { createCircle, type Contour } from '../src/core/geometry/contour';
import {
  extrudeContours,
  intersectSolids,
  transformSolid,
  UPRIGHT_ROTATION_DEG,
  type CsgBody,
} from '../src/core/geometry/csg';

const QUARTER_CIRCLE_BULGE = Math.tan(Math.PI / 8);

function createOutline(
  vertices: readonly (readonly [x: number, y: number, bulge?: number])[],
): Contour {
  return { closed: true, vertices: vertices.map(([x, y, bulge = 0]) => ({ x, y, bulge })) };
}

const FRONT_OUTLINE = createOutline([
  [-42, 0],
  [42, 0],
  [42, 8],
  [25, 8, -QUARTER_CIRCLE_BULGE],
  [20, 13],
  [20, 28, 1],
  [-20, 28],
  [-20, 13, -QUARTER_CIRCLE_BULGE],
  [-25, 8],
  [-42, 8],
]);

const TOP_OUTLINE = createOutline([
  [-35, -14],
  [35, -14, QUARTER_CIRCLE_BULGE],
  [41, -8],
  [41, 8, QUARTER_CIRCLE_BULGE],
  [35, 14],
  [-35, 14, QUARTER_CIRCLE_BULGE],
  [-41, 8],
  [-41, -8, QUARTER_CIRCLE_BULGE],
]);

const frontPrism = extrudeContours([FRONT_OUTLINE, createCircle({ x: 0, y: 28 }, 11)], 40);
const boltHoles = [-33, 33].map((x) => createCircle({ x, y: 0 }, 3.5));

/** The part that stands for mesh projects: the intersection of a front and a top outline. */
export const SHAFT_SUPPORT: CsgBody = {
  name: 'shaft_support',
  node: intersectSolids([
    transformSolid(frontPrism, { rotationDeg: UPRIGHT_ROTATION_DEG, translation: [0, 20, 0] }),
    extrudeContours([TOP_OUTLINE, ...boltHoles], 60),
  ]),
};
