import { Children, type ReactNode } from 'react';

import { useLayout } from '../theme';
import { Grid } from './Grid';
import { ScrollingFieldRow } from './ScrollingFieldRow';

const MAX_COLUMN_COUNT = 3;

/** On a small phone or with large text, a second row of fields would leave the part little room. */
const MAX_NARROW_COLUMN_COUNT = 2;

/** Lays out fields in equal columns, or in one scrolling row when the panel cannot fit them. */
export function NumericFieldRow({ children }: { readonly children: ReactNode }): ReactNode {
  const { isSmallPhone, isLargeText } = useLayout();
  const fields = Children.toArray(children);

  if ((isSmallPhone || isLargeText) && fields.length > MAX_NARROW_COLUMN_COUNT) {
    return <ScrollingFieldRow>{fields}</ScrollingFieldRow>;
  }
  return <Grid columnCount={Math.min(fields.length, MAX_COLUMN_COUNT)}>{fields}</Grid>;
}
