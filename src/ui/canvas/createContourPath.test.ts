import { createCircle } from '../../core/geometry/contour';
import { createContourPath } from './createContourPath';

const CENTER = { x: 0, y: 0 };

test.each([
  [2, false],
  [9.9, true],
  [10.1, false],
])('the path of a washer at radius %d is filled: %s', (radius, isFilled) => {
  const path = createContourPath([createCircle(CENTER, 10), createCircle(CENTER, 4)]);

  expect(path.contains(radius * Math.cos(0.4), radius * Math.sin(0.4))).toBe(isFilled);
});
