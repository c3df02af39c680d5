/** Enough halvings to reach the precision of a double. */
const ITERATION_COUNT = 52;

/** Returns the value nearest to `failing` at which the monotonic `predicate` still holds. */
export function bisectBoundary(
  predicate: (value: number) => boolean,
  { passing, failing }: { passing: number; failing: number },
): number {
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const middle = (passing + failing) / 2;
    if (predicate(middle)) {
      passing = middle;
    } else {
      failing = middle;
    }
  }
  return passing;
}
