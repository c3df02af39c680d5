import { PLATE_DOCUMENT } from '../../../../test/support/storedVectorProject';
import { disableCardPaths } from './disableCardPaths';

test('a part that was detected as the card keeps its paths', () => {
  const plateCorners = [
    { xPx: 0, yPx: 400 },
    { xPx: 500, yPx: 400 },
    { xPx: 500, yPx: 900 },
    { xPx: 0, yPx: 900 },
  ] as const;

  expect(disableCardPaths(PLATE_DOCUMENT, plateCorners)).toBe(PLATE_DOCUMENT);
});
