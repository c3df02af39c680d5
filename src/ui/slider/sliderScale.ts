/** The most decimals of a tick label. More would make adjacent labels overlap. */
export const MAX_TICK_FRACTION_DIGITS = 2;

const DEFAULT_PITCH = 7;
const MAX_PITCH = 28;
const HISTOGRAM_PITCH = 5;
/** A short range is spread over about this length, up to the largest pitch. */
const MIN_RULER_LENGTH = 280;

export interface SliderRange {
  readonly min: number;
  readonly max: number;
  /** The finest change, which the buttons and screen readers apply. */
  readonly step: number;
  /** The value between two ticks. A drag snaps to the multiples of it. */
  readonly tickStep: number;
  /** Every tick at a multiple of this count is tall and numbered. */
  readonly majorTickInterval: number;
}

/** Returns the distance between two ticks in points. */
export function computeTickPitch(
  { min, max, tickStep }: SliderRange,
  hasHistogram: boolean,
): number {
  if (hasHistogram) {
    return HISTOGRAM_PITCH;
  }
  const tickCount = (max - min) / tickStep;
  return Math.min(MAX_PITCH, Math.max(DEFAULT_PITCH, MIN_RULER_LENGTH / tickCount));
}

/** Returns the multiple of `step` nearest to `value`, within `range` and free of binary residue. */
export function snapValue(value: number, step: number, range: SliderRange): number {
  'worklet';
  const multiple = Number((Math.round(value / step) * step).toPrecision(12));
  return Math.min(range.max, Math.max(range.min, multiple));
}

/** Returns the index of each tick of `range` from `firstIndex` to `lastIndex`. Tick 0 is value 0. */
export function listTickIndices(
  { min, max, tickStep }: SliderRange,
  firstIndex: number,
  lastIndex: number,
): number[] {
  // The epsilon keeps rounding from dropping the tick at either end of the range.
  const start = Math.max(firstIndex, Math.ceil(min / tickStep - 1e-9));
  const end = Math.min(lastIndex, Math.floor(max / tickStep + 1e-9));
  return Array.from({ length: Math.max(0, end - start + 1) }, (_, offset) => start + offset);
}

export interface Limits {
  readonly min?: number;
  readonly max?: number;
}

export function isOutsideLimits(value: number, limits: Limits | undefined): boolean {
  return value < (limits?.min ?? -Infinity) || value > (limits?.max ?? Infinity);
}
