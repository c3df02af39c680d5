import { PLATE_DOCUMENT } from '../../../../test/support/storedVectorProject';
import { snapPoint } from '../../../core/geometry/editing/snap';
import type { Point } from '../../../core/geometry/point';
import { resizeHoles } from '../document/holeEdits';
import { measureSnaps } from './measurement';

const TYPED_HOLE_DOCUMENT = resizeHoles(PLATE_DOCUMENT, ['path-2'], { diameter: 10 });

function measureTaps(...points: Point[]) {
  const contours = TYPED_HOLE_DOCUMENT.paths.map(({ contour }) => contour);
  const snaps = points.map((point) => snapPoint(contours, point, 2));
  return measureSnaps(TYPED_HOLE_DOCUMENT, snaps);
}

test('from the rim of a typed hole, the distance from its centre is what scales', () => {
  expect(measureTaps({ x: 30, y: 26 }, { x: 50, y: 20 })).toMatchObject({
    length: expect.closeTo(20, 9),
    scalableLength: expect.closeTo(25, 9),
  });
});

test('nothing scales across a typed hole', () => {
  expect(measureTaps({ x: 30, y: 25 }, { x: 20, y: 25 })?.scalableLength).toBeCloseTo(0, 9);
});
