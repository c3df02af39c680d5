import { chooseLeaderDirection } from './drawingDimensions';

const RADIUS = 4;

test.each([
  ['down where there is room', 120, 300, 1],
  ['up from a hole above the toolbar', 390, 300, -1],
  ['level in a frame too short for either', 125, 50, 0],
])('a leader goes %s', (_, centerY, frameHeight, expectedY) => {
  const frame = { x: 0, y: 100, width: 300, height: frameHeight };

  expect(chooseLeaderDirection({ x: 200, y: centerY }, RADIUS, frame).y).toBe(expectedY);
});
