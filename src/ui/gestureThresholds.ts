/** Movement that turns a touch into a drag. Smaller feels more direct but loses shaky taps. */
export const DRAG_THRESHOLD_PT = 4;

/** Largest distance between the taps of a double tap. Larger joins taps on neighbouring targets. */
export const DOUBLE_TAP_DISTANCE_PT = 24;
