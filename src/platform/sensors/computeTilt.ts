import type { Tilt } from './TiltSensor';

const DEGREES_PER_RADIAN = 180 / Math.PI;

/** A vector in the phone's axes: x to the right edge, y to the top edge, z out of the screen. */
export interface PhoneVector {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

/**
 * Returns the elevation of the interface's x and y axes, in which the phone's axes are turned
 * counter-clockwise by `rotationDeg`. `up` points away from the ground, at any length.
 */
export function computeTilt(up: PhoneVector, rotationDeg: number): Tilt {
  const rotationRad = rotationDeg / DEGREES_PER_RADIAN;
  const x = up.x * Math.cos(rotationRad) - up.y * Math.sin(rotationRad);
  const y = up.x * Math.sin(rotationRad) + up.y * Math.cos(rotationRad);
  return {
    rollDeg: Math.atan2(x, Math.hypot(y, up.z)) * DEGREES_PER_RADIAN,
    pitchDeg: Math.atan2(y, Math.hypot(x, up.z)) * DEGREES_PER_RADIAN,
  };
}
