import {
  CARD_SIZE,
  PAPER_SIZES,
  type PhotoInfo,
  type Quadrilateral,
} from '../../core/calibration/calibration';
import type { ImagePoint } from '../../core/geometry/point';
import { isSameOutline } from './outlines';

/** `paper` also covers a rectangle of typed size. */
export type ReferenceKind = 'card' | 'paper' | 'ruler';

/** The handles of one reference: four corners, or the two ends of a ruler line. */
export interface Placement {
  readonly points: readonly ImagePoint[];
  /** The handles that are still at their default position. */
  readonly unplacedIndices: readonly number[];
  /** True while `points` are exactly what the engine found. */
  readonly isFound: boolean;
  /** Every outline that the handles have been set to. The user may have corrected any of them. */
  readonly offeredOutlines: readonly (readonly ImagePoint[])[];
}

/** The width of each default frame, as a fraction of the photo's short side. */
const DEFAULT_WIDTH_FRACTIONS = { card: 0.42, paper: 0.56, ruler: 0.6 };
const DEFAULT_ASPECT_RATIOS = {
  card: CARD_SIZE.longSideMm / CARD_SIZE.shortSideMm,
  paper: PAPER_SIZES.a4.shortSideMm / PAPER_SIZES.a4.longSideMm,
};

function createDefaultPoints(kind: ReferenceKind, { widthPx, heightPx }: PhotoInfo): ImagePoint[] {
  const halfWidthPx = (Math.min(widthPx, heightPx) * DEFAULT_WIDTH_FRACTIONS[kind]) / 2;
  const halfHeightPx = kind === 'ruler' ? 0 : halfWidthPx / DEFAULT_ASPECT_RATIOS[kind];
  const createPoint = (signX: number, signY: number): ImagePoint => ({
    xPx: widthPx / 2 + signX * halfWidthPx,
    yPx: heightPx / 2 + signY * halfHeightPx,
  });
  return kind === 'ruler'
    ? [createPoint(-1, 0), createPoint(1, 0)]
    : [createPoint(-1, -1), createPoint(1, -1), createPoint(1, 1), createPoint(-1, 1)];
}

/** Returns a frame or line at the centre of the photo, which waits to be placed. */
export function createDefaultPlacement(kind: ReferenceKind, photo: PhotoInfo): Placement {
  const points = createDefaultPoints(kind, photo);
  const unplacedIndices = points.map((_point, index) => index);
  return { points, unplacedIndices, isFound: false, offeredOutlines: [] };
}

export function createStoredPlacement(points: readonly ImagePoint[]): Placement {
  return { points, unplacedIndices: [], isFound: false, offeredOutlines: [points] };
}

/** Tells whether no handle has left its default position. */
export function isUnplaced({ points, unplacedIndices }: Placement): boolean {
  return unplacedIndices.length === points.length;
}

export function applyFoundCorners(placement: Placement, corners: Quadrilateral): Placement {
  return {
    points: corners,
    unplacedIndices: [],
    isFound: true,
    offeredOutlines: [...placement.offeredOutlines, corners],
  };
}

export function moveHandle(placement: Placement, movedIndex: number, point: ImagePoint): Placement {
  return {
    ...placement,
    points: placement.points.map((current, index) => (index === movedIndex ? point : current)),
    unplacedIndices: placement.unplacedIndices.filter((index) => index !== movedIndex),
    isFound: false,
  };
}

/** Snaps to an outline only once: moving a handle away from it is a correction, and is kept. */
export function snapToCorners(placement: Placement, corners: Quadrilateral): Placement {
  const wasOffered = placement.offeredOutlines.some((outline) => isSameOutline(corners, outline));
  return wasOffered ? placement : applyFoundCorners(placement, corners);
}
