import { computePointBounds, findExtremePoints } from './bounds';
import { BoundsGrid } from './BoundsGrid';
import type { Segment } from './contour';

/** More cells make a query faster and the index slower to build. */
const SIDE_CELL_COUNT = 64;

/** Indexes `entries` so that the cell of a point holds every segment within `reach` of it. */
export function createSegmentIndex<Entry extends { readonly segment: Segment }>(
  entries: readonly Entry[],
  reach: number,
): BoundsGrid<Entry> {
  const pointsByEntry = entries.map(({ segment }) =>
    findExtremePoints(segment).flatMap(({ x, y }) => [
      { x: x - reach, y: y - reach },
      { x: x + reach, y: y + reach },
    ]),
  );
  const bounds = computePointBounds(pointsByEntry.flat());
  const grid = new BoundsGrid<Entry>(bounds, SIDE_CELL_COUNT, SIDE_CELL_COUNT);
  entries.forEach((entry, index) =>
    grid.insertEntry(entry, computePointBounds(pointsByEntry[index])),
  );
  return grid;
}
