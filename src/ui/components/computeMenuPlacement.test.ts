import { computeMenuPlacement } from './computeMenuPlacement';

function computePlacement({ x = 10, y = 100, safeHeight = 750 }) {
  return computeMenuPlacement({
    previewFrame: { x, y, width: 180, height: 200 },
    menuSize: { width: 250, height: 150 },
    safeFrame: { x: 8, y: 60, width: 374, height: safeHeight },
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
