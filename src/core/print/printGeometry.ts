/** The surface that one kind of shell (walls, or solid top and bottom layers) grows from. */
export interface ShellSurface {
  readonly areaMm2: number;
  /** The part's thickness behind points that each stand for an equal share of the area. */
  readonly thicknessSamplesMm: readonly number[];
}

/** What the print estimate needs from a solid. It does not depend on the print settings. */
export interface PrintGeometry {
  readonly volumeMm3: number;
  readonly heightMm: number;
  /** Slice perimeter integrated over the height, with horizontal thicknesses. */
  readonly sides: ShellSurface;
  /** Upward and downward faces projected on the bed, with vertical thicknesses. */
  readonly skins: ShellSurface;
  /** Length of the convex edges between sides and skins, where the two shells overlap. */
  readonly rimLengthMm: number;
  /** The fraction of the volume in each of several bands of equal height, from the bed up. */
  readonly bandVolumeFractions: readonly number[];
}
