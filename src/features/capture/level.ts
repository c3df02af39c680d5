import type { Tilt } from '../../platform/sensors/TiltSensor';

export const LEVEL_TOLERANCE_DEG = 2;
/** Extra tilt before a level phone stops being level. Less lets hand tremor repeat the haptic. */
const HYSTERESIS_DEG = 0.75;
/** Weight of each new reading. Higher follows the hand sooner; lower hides more sensor noise. */
const SMOOTHING_WEIGHT = 0.5;

export interface LevelReading {
  readonly tilt: Tilt;
  readonly isLevel: boolean;
}

/** Applies an exponential moving average to the tilt, and hysteresis to the level state. */
export function updateLevelReading(previous: LevelReading | null, measured: Tilt): LevelReading {
  const { rollDeg, pitchDeg } = previous?.tilt ?? measured;
  const tilt = {
    rollDeg: rollDeg + (measured.rollDeg - rollDeg) * SMOOTHING_WEIGHT,
    pitchDeg: pitchDeg + (measured.pitchDeg - pitchDeg) * SMOOTHING_WEIGHT,
  };
  const toleranceDeg = LEVEL_TOLERANCE_DEG + (previous?.isLevel ? HYSTERESIS_DEG : 0);
  return { tilt, isLevel: Math.hypot(tilt.rollDeg, tilt.pitchDeg) <= toleranceDeg };
}
