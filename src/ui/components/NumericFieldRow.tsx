import { Children, type ReactNode } from 'react';

import { useLayout } from '../theme';
import { Grid } from './Grid';
import { ScrollingFieldRow } from './ScrollingFieldRow';

const COLUMN_COUNT = { default: 3, largeText: 2 };

/** More fields than this would push the slider and its messages out of the panel. */
const MAX_GRID_FIELD_COUNT = { smallPhone: 2, largeText: 4 };

/** Lays out fields in equal columns, or in one scrolling row when the panel cannot fit them. */
export function NumericFieldRow({ children }: { readonly children: ReactNode }): ReactNode {
  const { isSmallPhone, isLargeText } = useLayout();
  const fields = Children.toArray(children);
  const isScrolling =
    (isSmallPhone && fields.length > MAX_GRID_FIELD_COUNT.smallPhone) ||
    (isLargeText && fields.length > MAX_GRID_FIELD_COUNT.largeText);

  if (isScrolling) {
    return <ScrollingFieldRow>{fields}</ScrollingFieldRow>;
  }

  const columnCount = Math.min(fields.length, COLUMN_COUNT[isLargeText ? 'largeText' : 'default']);
  return <Grid columnCount={columnCount}>{fields}</Grid>;
}
