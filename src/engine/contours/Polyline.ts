/** Densely measured points along one boundary or centreline, in drawing space. */
export interface Polyline {
  /** x0, y0, x1, y1, … A closed polyline does not repeat its first point. */
  readonly coordinates: Float64Array;
  readonly closed: boolean;
}
