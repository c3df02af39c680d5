import { spacing, type Layout } from '../../ui/theme';

const MIN_TABLET_CARD_WIDTH = 173;
const THUMBNAIL_ASPECT_RATIO = 173 / 140;

/** Keeps a single column from showing only one project at a time. */
const MAX_THUMBNAIL_HEIGHT = 180;

export const GRID_GAP = spacing.md;

export interface GridMetrics {
  readonly columnCount: number;
  readonly cardWidth: number;
  readonly thumbnailHeight: number;
}

export function computeGridMetrics(
  contentWidth: number,
  { isTablet, isLargeText }: Pick<Layout, 'isTablet' | 'isLargeText'>,
): GridMetrics {
  const standardCount = isTablet
    ? Math.floor((contentWidth + GRID_GAP) / (MIN_TABLET_CARD_WIDTH + GRID_GAP))
    : 2;
  const columnCount = Math.max(isLargeText ? Math.floor(standardCount / 2) : standardCount, 1);
  const cardWidth = (contentWidth - (columnCount - 1) * GRID_GAP) / columnCount;
  const thumbnailHeight = Math.min(
    Math.round(cardWidth / THUMBNAIL_ASPECT_RATIO),
    MAX_THUMBNAIL_HEIGHT,
  );
  return { columnCount, cardWidth, thumbnailHeight };
}
