import type { ColorToken } from '../../../core/rendering/colors';
import type { ScreenPoint } from '../viewTransform';

export type DimensionVariant = 'default' | 'selected' | 'warning' | 'danger';

/** What a dimension says. Where it is drawn comes from the geometry with the same `id`. */
export interface Dimension {
  readonly id: string;
  readonly label: string;
  readonly variant: DimensionVariant;
  /** Names the dimension for a screen reader. It defaults to `label`. */
  readonly accessibilityLabel?: string;
  readonly onPress?: () => void;
}

/** A line between two arrowheads, with an extension line from each measured feature. */
export interface LinearGeometry {
  readonly kind: 'linear';
  readonly start: ScreenPoint;
  readonly end: ScreenPoint;
  readonly startFeature: ScreenPoint;
  readonly endFeature: ScreenPoint;
  /** Keeps the label horizontal, as the 3D view does, instead of turning it along the line. */
  readonly isLabelUpright?: boolean;
}

/** A label on a bent line that points at the circle of `radius` around `center`. */
export interface LeaderGeometry {
  readonly kind: 'leader';
  readonly center: ScreenPoint;
  readonly radius: number;
  /** The quadrant of the label: each component is 1 or −1. A y of 0 gives a level leader. */
  readonly direction: ScreenPoint;
  /** Draws the circle as a ring, for a feature that is not visible itself. */
  readonly hasRing?: boolean;
}

/** A line across a circle. In a circle too small for its label it is a leader, or hidden. */
export interface DiameterGeometry {
  readonly kind: 'diameter';
  readonly center: ScreenPoint;
  readonly radius: number;
  /** The quadrant of the leader, or null to hide a dimension that does not fit. */
  readonly leaderDirection: ScreenPoint | null;
}

export type DimensionGeometry = LinearGeometry | LeaderGeometry | DiameterGeometry;

/** Screen-space geometry by dimension id. A dimension without an entry is hidden. */
export type DimensionGeometries = Readonly<Record<string, DimensionGeometry | undefined>>;

/** The colour of each variant's lines, and of its label's fill when it is not `default`. */
export const VARIANT_COLOR_TOKENS: Readonly<Record<DimensionVariant, ColorToken>> = {
  default: 'textSecondary',
  selected: 'accent',
  warning: 'warning',
  danger: 'danger',
};
