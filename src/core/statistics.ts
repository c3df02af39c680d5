/** Converts the median absolute deviation of normal errors to their standard deviation. */
export const SIGMA_PER_MEDIAN_DEVIATION = 1.4826;

/** Returns the value below which `fraction` (0–1) of `values` lie, or 0 when there are none. */
export function computeQuantile(values: ArrayLike<number>, fraction: number): number {
  const sorted = Float64Array.from(values).sort();
  return sorted[Math.min(sorted.length - 1, Math.floor(sorted.length * fraction))] ?? 0;
}

export function computeMedian(values: ArrayLike<number>): number {
  return computeQuantile(values, 0.5);
}

/** `values` must not be empty. */
export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}
