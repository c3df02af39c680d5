export const MIN_EXTRUSION_DEPTH_MM = 0.2;
export const MAX_EXTRUSION_DEPTH_MM = 200;

export const MAX_MESH_BYTE_COUNT = 100_000_000;
export const MAX_MESH_TRIANGLE_COUNT = 1_000_000;

/** A faceted STEP file takes about 0.8 kB a triangle, and CAD programs stall on larger ones. */
export const MAX_STEP_TRIANGLE_COUNT = 20_000;
