import { computeVisibleBounds } from './computeVisibleBounds';

const FRAME = { x: 0, y: 0, width: 375, height: 400 };
const PORTRAIT = { widthPx: 3000, heightPx: 4000, focalLength35Mm: null };
const PANORAMA = { widthPx: 4000, heightPx: 2000, focalLength35Mm: null };
const CENTRAL_HANDLES = [{ x: 1500, y: 1500 }];

test("a photo of about the frame's shape fills it", () => {
  expect(computeVisibleBounds(PORTRAIT, FRAME, CENTRAL_HANDLES, true)).toMatchObject({
    width: 3000,
    height: 3200,
  });
});

test('a photo of another shape is shown whole', () => {
  const bounds = computeVisibleBounds(PANORAMA, FRAME, CENTRAL_HANDLES, true);

  expect(bounds.width).toBeCloseTo(4000);
});

test('the crop moves to include a handle near the edge of the photo', () => {
  const bounds = computeVisibleBounds(PORTRAIT, FRAME, [{ x: 1500, y: 3900 }], true);

  expect(bounds.maxY).toBeGreaterThan(3900);
});

test('beside a side panel the photo is shown whole', () => {
  const frame = { x: 0, y: 0, width: 600, height: 700 };

  expect(computeVisibleBounds(PORTRAIT, frame, CENTRAL_HANDLES, false).height).toBeCloseTo(4000);
});
