/**
 * Returns the maximal runs of consecutive `items` for which `isKept` holds. In a cyclic list, a run
 * continues from the last item to the first.
 */
export function collectRuns<Item>(
  items: readonly Item[],
  isCyclic: boolean,
  isKept: (item: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [[]];
  for (const item of items) {
    if (isKept(item)) {
      runs[runs.length - 1].push(item);
    } else {
      runs.push([]);
    }
  }
  const joinedRuns =
    isCyclic && runs.length > 1
      ? [...runs.slice(1, -1), [...runs[runs.length - 1], ...runs[0]]]
      : runs;
  return joinedRuns.filter((run) => run.length > 0);
}
