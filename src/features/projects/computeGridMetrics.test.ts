import { computeGridMetrics } from './computeGridMetrics';

test('a phone has two columns with thumbnails of 173 × 140', () => {
  expect(computeGridMetrics(358, { isTablet: false, isLargeText: false })).toEqual({
    columnCount: 2,
    cardWidth: 173,
    thumbnailHeight: 140,
  });
});

test('a phone with large text has one column', () => {
  expect(computeGridMetrics(358, { isTablet: false, isLargeText: true }).columnCount).toBe(1);
});

test('a tablet has as many columns as fit', () => {
  expect(computeGridMetrics(992, { isTablet: true, isLargeText: false }).columnCount).toBe(5);
});
