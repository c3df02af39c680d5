import { computeMenuPlacement } from './computeMenuPlacement';

function computePlacement({ x = 10, y = 100, safeWidth = 374, safeHeight = 750 }) {
  return computeMenuPlacement({
    previewFrame: { x, y, width: 180, height: 200 },
    menuSize: { width: 250, height: 150 },
    safeFrame: { x: 8, y: 60, width: safeWidth, height: safeHeight },
  });
}

test('the menu opens below a preview near the top', () => {
  expect(computePlacement({ y: 100 })).toMatchObject({ previewY: 100, menuY: 310 });
});

test('the menu opens above a preview near the bottom', () => {
  expect(computePlacement({ y: 550 })).toMatchObject({ previewY: 550, menuY: 390 });
});

test('the preview moves up when neither side has room for the menu', () => {
  expect(computePlacement({ y: 180, safeHeight: 400 })).toMatchObject({
    previewY: 100,
    menuY: 310,
  });
});

test('the menu aligns with the right edge of a preview in the right half', () => {
  expect(computePlacement({ x: 200 }).menuX).toBe(130);
});

test.each([
  { x: 10, expectedMenuX: 200 },
  { x: 600, expectedMenuX: 340 },
])('in landscape the menu opens beside a preview at x = $x', ({ x, expectedMenuX }) => {
  expect(computePlacement({ x, safeWidth: 800, safeHeight: 300 })).toEqual({
    previewY: 100,
    menuX: expectedMenuX,
    menuY: 100,
  });
});
