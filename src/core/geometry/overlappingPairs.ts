import type { Bounds } from './bounds';
import { computeCellIndex } from './BoundsGrid';

/** Fewer boxes in a band shorten each sweep, and put more boxes into several bands. */
const BOXES_PER_BAND = 500;

export type Box = Pick<Bounds, 'minX' | 'minY' | 'maxX' | 'maxY'>;
type PairVisitor<Entry> = (first: Entry, second: Entry) => void;

function sweepBand<Entry extends Box>(band: Entry[], visitPair: PairVisitor<Entry>): void {
  band.sort((first, second) => first.minX - second.minX);
  band.forEach((first, index) => {
    for (let next = index + 1; next < band.length && band[next].minX <= first.maxX; next++) {
      const second = band[next];
      if (first.minY <= second.maxY && second.minY <= first.maxY) {
        visitPair(first, second);
      }
    }
  });
}

/**
 * Visits each pair of `boxes` that overlap or touch once, with the box that starts further left
 * first. Each horizontal band is swept along x by itself, because one sweep would compare every
 * hole of a grid with its whole column.
 */
export function visitOverlappingPairs<Entry extends Box>(
  boxes: readonly Entry[],
  visitPair: PairVisitor<Entry>,
): void {
  const minY = boxes.reduce((lowest, box) => Math.min(lowest, box.minY), Infinity);
  const maxY = boxes.reduce((highest, box) => Math.max(highest, box.maxY), -Infinity);
  const bandCount = Math.ceil(boxes.length / BOXES_PER_BAND);
  const computeBandIndex = (y: number): number =>
    computeCellIndex(y - minY, maxY - minY, bandCount);
  const bands = Array.from({ length: bandCount }, (): Entry[] => []);
  for (const box of boxes) {
    for (let index = computeBandIndex(box.minY); index <= computeBandIndex(box.maxY); index++) {
      bands[index].push(box);
    }
  }
  bands.forEach((band, index) =>
    sweepBand(band, (first, second) => {
      // A pair that shares several bands belongs to the lowest of them.
      if (computeBandIndex(Math.max(first.minY, second.minY)) === index) {
        visitPair(first, second);
      }
    }),
  );
}
