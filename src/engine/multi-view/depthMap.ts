import { getPlaneOfAxes, PLANE_AXES, type Axis, type Plane } from './viewFrames';

const BITS_PER_WORD = 32;

/** Square grids over the unit square. */
export interface PlaneMasks {
  /** Cells along each side: a multiple of 32. */
  readonly side: number;
  /** For each plane, 1 for the cells that its silhouette covers, in row-major order. */
  readonly values: Readonly<Record<Plane, Uint8Array>>;
}

/** For each cell of a plane, where the solid starts and ends along the viewing axis (0–1). */
export interface DepthMap {
  /** NaN where the solid has no material. */
  readonly starts: Float32Array;
  readonly ends: Float32Array;
}

/** For each cell of `axis`, returns the bit set of the cells along `viewingAxis` with material within `radius` cells. */
function packProfile(
  { side, values }: PlaneMasks,
  axis: Axis,
  viewingAxis: Axis,
  radius: number,
): Int32Array {
  const plane = getPlaneOfAxes(axis, viewingAxis);
  const [stride, depthStride] = PLANE_AXES[plane][0] === axis ? [1, side] : [side, 1];
  const wordCount = side / BITS_PER_WORD;
  const words = new Int32Array(side * wordCount);
  for (let index = 0; index < side; index++) {
    for (let depth = 0; depth < side; depth++) {
      words[index * wordCount + Math.floor(depth / BITS_PER_WORD)] |=
        values[plane][index * stride + depth * depthStride] << (depth % BITS_PER_WORD);
    }
  }
  return words.map((_, offset) => {
    let union = 0;
    for (let shift = -radius; shift <= radius; shift++) {
      union |= words[offset + shift * wordCount] ?? 0;
    }
    return union;
  });
}

/**
 * Intersects the prisms of the other two planes, and measures that solid along each line of sight
 * of `plane`. A line takes the material within `radius` cells beside it.
 */
export function computeDepthMap(masks: PlaneMasks, plane: Plane, radius: number): DepthMap {
  const { side } = masks;
  const wordCount = side / BITS_PER_WORD;
  const [byColumn, byRow] = PLANE_AXES[plane].map((axis) =>
    packProfile(masks, axis, plane, radius),
  );
  const starts = new Float32Array(side * side).fill(NaN);
  const ends = new Float32Array(side * side).fill(NaN);
  for (let cell = 0; cell < starts.length; cell++) {
    const columnOffset = (cell % side) * wordCount;
    const rowOffset = Math.floor(cell / side) * wordCount;
    for (let wordIndex = 0; wordIndex < wordCount; wordIndex++) {
      const word = byColumn[columnOffset + wordIndex] & byRow[rowOffset + wordIndex];
      if (word !== 0) {
        const wordEnd = (wordIndex + 1) * BITS_PER_WORD;
        ends[cell] = (wordEnd - Math.clz32(word)) / side;
        if (Number.isNaN(starts[cell])) {
          starts[cell] = (wordEnd - 1 - Math.clz32(word & -word)) / side;
        }
      }
    }
  }
  return { starts, ends };
}
