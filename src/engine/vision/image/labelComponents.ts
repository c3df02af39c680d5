import type { Raster } from './Raster';
import { UnionFind } from '../../UnionFind';

/** A connected set of cells with one mask value. */
export interface Component {
  readonly value: number;
  /** Index of the component's first cell in row-major order. */
  readonly firstCell: number;
  /** The component that encloses this one, or null when this one reaches the raster's edge. */
  parent: Component | null;
  cellCount: number;
  /** Half-open ranges of cell indices: start, end, start, end, … */
  readonly runs: number[];
}

/** Returns the first cell of each horizontal run of equal values, and then the cell count. */
function findRunStarts({ width, height, values }: Raster): number[] {
  const starts: number[] = [];
  for (let rowStart = 0; rowStart < width * height; rowStart += width) {
    const row = values.subarray(rowStart, rowStart + width);
    for (let x = 0; x >= 0; x = row.indexOf(row[x] ^ 1, x + 1)) {
      starts.push(rowStart + x);
    }
  }
  starts.push(width * height);
  return starts;
}

/**
 * Finds the components of both values of `mask` by run-length union-find. Set cells are
 * 4-connected and clear cells 8-connected, so they nest as a tree. Parents precede their children.
 */
export function labelComponents(mask: Raster): Component[] {
  const { width, height, values } = mask;
  const starts = findRunStarts(mask);
  const runCount = starts.length - 1;
  const sets = new UnionFind(runCount);
  for (let run = 0, firstAbove = 0; run < runCount; run++) {
    const start = starts[run];
    if (start < width) {
      continue;
    }
    const reach = values[start] ? 0 : 1;
    const rowStart = start - (start % width);
    const minCell = Math.max(rowStart, start - reach) - width;
    const endCell = Math.min(rowStart + width, starts[run + 1] + reach) - width;
    while (starts[firstAbove + 1] < start - width) {
      firstAbove++;
    }
    for (let above = firstAbove; starts[above] < endCell; above++) {
      if (starts[above + 1] > minCell && values[starts[above]] === values[start]) {
        sets.mergeSets(run, above);
      }
    }
  }
  const { labels } = sets.computeLabels();
  const components: Component[] = [];
  for (let run = 0; run < runCount; run++) {
    const start = starts[run];
    const end = starts[run + 1];
    const component = (components[labels[run]] ??= {
      value: values[start],
      firstCell: start,
      parent: run > 0 ? components[labels[run - 1]] : null,
      cellCount: 0,
      runs: [],
    });
    component.cellCount += end - start;
    component.runs.push(start, end);
    if (start < width || end > width * (height - 1) || start % width === 0 || end % width === 0) {
      component.parent = null;
    }
  }
  return components;
}

export function paintComponent({ values }: Raster, { runs }: Component, value: number): void {
  for (let index = 0; index < runs.length; index += 2) {
    values.fill(value, runs[index], runs[index + 1]);
  }
}

export function containsCell({ runs }: Component, cell: number): boolean {
  return runs.some((start, index) => index % 2 === 0 && start <= cell && cell < runs[index + 1]);
}

export function visitCells({ runs }: Component, visit: (cell: number) => void): void {
  for (let index = 0; index < runs.length; index += 2) {
    for (let cell = runs[index]; cell < runs[index + 1]; cell++) {
      visit(cell);
    }
  }
}
