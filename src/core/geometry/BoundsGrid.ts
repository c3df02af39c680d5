import { clampValue } from '../clampValue';
import type { Bounds } from './bounds';
import type { Point } from './point';

/** Returns which of `cellCount` equal cells of `extent` holds `offset`, or else the nearest one. */
export function computeCellIndex(offset: number, extent: number, cellCount: number): number {
  const index = extent > 0 ? Math.floor((offset / extent) * cellCount) : 0;
  return clampValue(index, 0, cellCount - 1);
}

/** A uniform spatial index over `bounds`. Anything outside them belongs to the nearest cell. */
export class BoundsGrid<Entry> {
  private readonly cells: Entry[][];

  constructor(
    private readonly bounds: Bounds,
    private readonly columnCount: number,
    private readonly rowCount: number,
  ) {
    this.cells = Array.from({ length: columnCount * rowCount }, () => []);
  }

  insertEntry(entry: Entry, { minX, minY, maxX, maxY }: Bounds): void {
    for (let row = this.computeRow(minY); row <= this.computeRow(maxY); row++) {
      for (let column = this.computeColumn(minX); column <= this.computeColumn(maxX); column++) {
        this.cells[row * this.columnCount + column].push(entry);
      }
    }
  }

  /** Returns the entries whose bounds overlap the cell of `point`. */
  getEntries({ x, y }: Point): readonly Entry[] {
    return this.cells[this.computeRow(y) * this.columnCount + this.computeColumn(x)];
  }

  private computeColumn(x: number): number {
    return computeCellIndex(x - this.bounds.minX, this.bounds.width, this.columnCount);
  }

  private computeRow(y: number): number {
    return computeCellIndex(y - this.bounds.minY, this.bounds.height, this.rowCount);
  }
}
