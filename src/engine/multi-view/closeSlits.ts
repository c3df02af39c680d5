/**
 * Covers the last round's flush tolerance on both sides of a change in depth. A larger value closes
 * wider slits, and takes longer.
 */
const SLIT_RADIUS = 5;

/** Returns the minimum (`sign` 1) or maximum (−1) of `values` within `SLIT_RADIUS` steps of `stride`. */
function filterExtremes(values: Float32Array, stride: number, sign: 1 | -1): Float32Array {
  const extremes = new Float32Array(values.length);
  const reach = SLIT_RADIUS * stride;
  for (let cell = 0; cell < values.length; cell++) {
    let extreme = Infinity;
    const last = Math.min(values.length - 1, cell + reach);
    for (let other = cell < reach ? cell % stride : cell - reach; other <= last; other += stride) {
      extreme = sign * values[other] < extreme ? sign * values[other] : extreme;
    }
    extremes[cell] = sign * extreme;
  }
  return extremes;
}

/**
 * Removes the narrow ridges from a grid of signed distances by greyscale opening along its rows and
 * columns, down to `floors` at most. Carving leaves such a slit beside each change in depth.
 */
export function closeSlits(
  distances: Float32Array,
  floors: Float32Array,
  side: number,
): Float32Array {
  const [alongRows, alongColumns] = [1, side].map((stride) =>
    filterExtremes(filterExtremes(distances, stride, 1), stride, -1),
  );
  return floors.map((floor, cell) =>
    Math.max(floor, Math.min(alongRows[cell], alongColumns[cell])),
  );
}
