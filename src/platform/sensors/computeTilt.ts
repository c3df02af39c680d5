import type { Tilt } from './TiltSensor';

const DEGREES_PER_RADIAN = 180 / Math.PI;

/** A vector in the phone's axes: x to the right edge, y to the top edge, z out of the screen. */
export interface PhoneVector {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

/** Returns the elevation of the x and y axes. `up` points away from the ground, at any length. */
export function computeTilt(up: PhoneVector): Tilt {
  return {
    rollDeg: Math.atan2(up.x, Math.hypot(up.y, up.z)) * DEGREES_PER_RADIAN,
    pitchDeg: Math.atan2(up.y, Math.hypot(up.x, up.z)) * DEGREES_PER_RADIAN,
  };
}
