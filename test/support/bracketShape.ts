import { createCircle, type Contour } from '../../src/core/geometry/contour';
import { parseSvgPathData } from '../../src/core/geometry/svgPathData';

export const BRACKET_WIDTH_MM = 96;
export const BRACKET_SCREW_HOLE_DIAMETER_MM = 5.5;
export const BROKEN_BRACKET_PHOTO_PATH = 'test/fixtures/photos/broken-bracket.jpg';

/** From the right shoulder, over the bearing boss, to the middle of the base. */
const INTACT_PATH_DATA =
  'L26 -4 L12.8 19.6 A16 16 0 0 1 -12.8 19.6 L-26 -4 L-42 -4 A6 6 0 0 1 -48 -10 L-48 -24 Z';

const SHARED_HOLES = [
  createCircle({ x: 0, y: 8 }, 9),
  ...[-38, -16, 16].map((x) => createCircle({ x, y: -14 }, BRACKET_SCREW_HOLE_DIAMETER_MM / 2)),
];

/** A bearing bracket that is symmetric about the y axis. The outline comes first. */
export const INTACT_BRACKET: readonly Contour[] = [
  ...parseSvgPathData(`M48 -24 L48 -10 A6 6 0 0 1 42 -4 ${INTACT_PATH_DATA}`),
  ...SHARED_HOLES,
  createCircle({ x: 38, y: -14 }, BRACKET_SCREW_HOLE_DIAMETER_MM / 2),
];

/** The same bracket with its right corner broken off through the screw hole. */
export const BROKEN_BRACKET: readonly Contour[] = [
  ...parseSvgPathData(
    `M42.5 -24 L41 -21.5 L41.8 -19 L38 -16.75 A2.75 2.75 0 0 0 35.25 -14 L35.6 -11 L33 -8.5 L32.5 -4 ${INTACT_PATH_DATA}`,
  ),
  ...SHARED_HOLES,
];
