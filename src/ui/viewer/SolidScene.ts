import type { ColorScheme } from '../../core/rendering/colors';
import type { DisplayMesh } from '../../core/rendering/displayMesh';

/** What is drawn on the mesh. An array is uploaded again whenever its identity changes. */
export interface SolidMarkings {
  /** Draws a band every ten layers of this height. */
  readonly layerMm?: number;
  /** Two x, y, z points for each edge. They are drawn in red, through the solid. */
  readonly openEdges?: Float32Array;
  /** Draws the inside of the surface in dark red, where a gap or an inverted face exposes it. */
  readonly showsBackFaces?: boolean;
  /** Three x, y, z points for each triangle. A new array shows in green, and then fades. */
  readonly repairedTriangles?: Float32Array;
}

export interface SolidScene extends SolidMarkings {
  readonly mesh: DisplayMesh | null;
  readonly scheme: ColorScheme;
  /** The width of the view in points. */
  readonly width: number;
  readonly height: number;
}
