import { renderHook } from '@testing-library/react-native';

import { createCircle, type Contour } from '../../core/geometry/contour';
import { useContourPath } from './useContourPath';

/** More than fit in one chunk. */
const HOLES = Array.from({ length: 150 }, (_, index) => createCircle({ x: 3 * index, y: 0 }, 1));
const PLATE = createCircle({ x: 0, y: 0 }, 500);

function renderPlate() {
  return renderHook((contours: readonly Contour[]) => useContourPath(contours), {
    initialProps: [PLATE, ...HOLES],
  });
}

test('a hole stays empty when its outline is in another chunk', () => {
  const { result } = renderPlate();

  expect([result.current.contains(447, 0.2), result.current.contains(447, 5)]).toEqual([
    false,
    true,
  ]);
});

test('removing a hole fills it and no other', () => {
  const { result, rerender } = renderPlate();

  rerender([PLATE, ...HOLES.slice(1)]);

  expect([0, 3, 447].map((x) => result.current.contains(x, 0.2))).toEqual([true, false, false]);
});
