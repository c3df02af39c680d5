import { clampValue } from '../../../core/clampValue';
import { computeContrast, NOISE_CONTRAST } from './edgeProfile';

/** The difference over this distance on each side tells a step from a penumbra's ramp. */
export const STEP_REACH_PX = 3;
/** The wide difference relative to the narrow one: a thin line is below the first value. */
const MIN_STEP_RATIO = 0.9;
const MAX_STEP_RATIO = 1.8;

/** A sharp change of colour in a profile. */
export interface Step {
  readonly positionPx: number;
  readonly contrast: number;
}

/** Returns 1 when the colour change at `offset` is a step, and 0 for a ramp or a thin line. */
function measureSharpness(colors: Float32Array, offset: number): number {
  let product = 0;
  let squaredContrast = 0;
  for (let channel = offset; channel < offset + 3; channel++) {
    const difference = colors[channel + 3] - colors[channel - 3];
    product +=
      difference * (colors[channel + 3 * STEP_REACH_PX] - colors[channel - 3 * STEP_REACH_PX]);
    squaredContrast += difference * difference;
  }
  const ratio = product / squaredContrast;
  return ratio < MIN_STEP_RATIO
    ? 0
    : clampValue((STEP_REACH_PX - ratio) / (STEP_REACH_PX - MAX_STEP_RATIO), 0, 1);
}

/** Returns the local maxima of the contrast, at sub-pixel positions. Sample 0 lies at `startPx`. */
export function findSteps(colors: Float32Array, startPx: number): Step[] {
  const steps: Step[] = [];
  let previous = computeContrast(colors, (STEP_REACH_PX - 1) * 3);
  let current = computeContrast(colors, STEP_REACH_PX * 3);
  for (let sample = STEP_REACH_PX; sample < colors.length / 3 - STEP_REACH_PX; sample++) {
    const next = computeContrast(colors, (sample + 1) * 3);
    if (current > previous && current >= next) {
      steps.push({
        positionPx: startPx + sample + (previous - next) / (2 * (previous - 2 * current + next)),
        contrast: current * measureSharpness(colors, sample * 3),
      });
    }
    previous = current;
    current = next;
  }
  return steps;
}

/** Maps `contrast` to a range from 0 for noise to 1 for a clear edge. */
export function computeStrength(contrast: number): number {
  return contrast ** 2 / (contrast ** 2 + NOISE_CONTRAST ** 2);
}
