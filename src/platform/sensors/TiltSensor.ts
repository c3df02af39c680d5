/**
 * How far the phone is from lying flat with its screen up. Both angles are 0 when it is level.
 * The edges are those of the interface, which turns with the phone.
 */
export interface Tilt {
  /** Positive when the right edge is higher than the left edge. */
  readonly rollDeg: number;
  /** Positive when the top edge is higher than the bottom edge. */
  readonly pitchDeg: number;
}

export interface TiltSensor {
  /** Returns the function that unsubscribes. A phone without the sensor never calls `listener`. */
  subscribeToTilt(listener: (tilt: Tilt) => void): () => void;
}
