import type { TiltSensor } from '../../src/platform/sensors/TiltSensor';
import type { Scenario } from '../scenario';

const UPDATE_INTERVAL_MS = 100;
const INITIAL_TILT = { rollDeg: 5, pitchDeg: -4 };
/** The share of the tilt that remains after each update while the simulated phone settles. */
const SETTLING_FACTOR = 0.9;

export function createSimulatedTiltSensor(mode: Scenario['tilt']): TiltSensor {
  return {
    subscribeToTilt(listener) {
      if (mode === 'absent') {
        return () => undefined;
      }
      let tiltFraction = mode === 'level' ? 0 : 1;
      const timer = setInterval(() => {
        tiltFraction *= mode === 'settling' ? SETTLING_FACTOR : 1;
        listener({
          rollDeg: INITIAL_TILT.rollDeg * tiltFraction,
          pitchDeg: INITIAL_TILT.pitchDeg * tiltFraction,
        });
      }, UPDATE_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
