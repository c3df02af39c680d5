/** Points that the search repeats before the start and after the end, to close the loop. */
const OVERLAP_COUNT = 16;

/**
 * Returns the state of each point of a closed path that maximises the sum of `scores`
 * (`stateCount` for each point) less the point's `changeCosts` entry for each unit by which its
 * state differs from the previous point's (Viterbi algorithm).
 */
export function findBestStates(
  scores: Float32Array,
  stateCount: number,
  changeCosts: Float64Array,
): Int32Array {
  const pointCount = scores.length / stateCount;
  const stepCount = pointCount + 2 * OVERLAP_COUNT;
  const getPointIndex = (step: number): number =>
    (step + OVERLAP_COUNT * (pointCount - 1)) % pointCount;
  const totals = new Float64Array(stateCount);
  const origins = new Uint16Array(stepCount * stateCount);
  for (let step = 0; step < stepCount; step++) {
    const row = step * stateCount;
    const changeCost = changeCosts[getPointIndex(step)];
    for (let state = 0; state < stateCount; state++) {
      origins[row + state] = state;
      if (state > 0 && totals[state - 1] - changeCost > totals[state]) {
        totals[state] = totals[state - 1] - changeCost;
        origins[row + state] = origins[row + state - 1];
      }
    }
    for (let state = stateCount - 2; state >= 0; state--) {
      if (totals[state + 1] - changeCost > totals[state]) {
        totals[state] = totals[state + 1] - changeCost;
        origins[row + state] = origins[row + state + 1];
      }
    }
    const scoreRow = getPointIndex(step) * stateCount;
    for (let state = 0; state < stateCount; state++) {
      totals[state] += scores[scoreRow + state];
    }
  }
  const states = new Int32Array(pointCount);
  let state = totals.indexOf(Math.max(...totals));
  for (let step = stepCount - 1; step >= OVERLAP_COUNT; step--) {
    states[getPointIndex(step)] = state;
    state = origins[step * stateCount + state];
  }
  return states;
}
