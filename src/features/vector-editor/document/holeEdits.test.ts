import { createCircle, type Contour } from '../../../core/geometry/contour';
import { createRoundHole } from '../../../core/geometry/hole';
import { parseSvgPathData } from '../../../core/geometry/svgPathData';
import type { VectorPath } from '../../../core/vector/vectorDocument';
import { classifyPaths, createDrawing } from './drawing';
import { findEqualHoleIds } from './holeEdits';

const [PLATE] = parseSvgPathData('M-20 -20 H40 V20 H-20 Z');
const TAPPED_CENTER = { x: 20, y: 0 };

/** Returns the holes that equal a circle of diameter 10, in a plate that also has `otherHole`. */
function findEqualIds(otherHole: Contour): string[] {
  const contours = { plate: PLATE, tapped: createCircle(TAPPED_CENTER, 5), other: otherHole };
  const paths = Object.entries(contours).map(([id, contour]): VectorPath => ({
    id,
    contour,
    enabled: true,
    kerfMode: 'inside',
  }));
  const drawing = createDrawing(classifyPaths(paths));
  return findEqualHoleIds(drawing, createRoundHole(TAPPED_CENTER, 10)).sort();
}

test('a circle of about the same diameter is an equal hole', () => {
  expect(findEqualIds(createCircle({ x: 0, y: 0 }, 5.2))).toEqual(['other', 'tapped']);
});

test.each([
  ['a deep flat', 'M4 3 A5 5 0 1 1 4 -3 Z'],
  ['a shallow flat', 'M4.8 1.4 A5 5 0 1 1 4.8 -1.4 Z'],
  ['a keyway', 'M4.8 1.4 A5 5 0 1 1 4.8 -1.4 H6.4 V1.4 Z'],
])('a hole with %s is not equal to a circle', (_, pathData) => {
  const [contour] = parseSvgPathData(pathData);

  expect(findEqualIds(contour)).toEqual(['tapped']);
});
