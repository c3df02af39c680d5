import { Children, type ReactNode } from 'react';

import { useLayout } from '../theme';
import { Grid } from './Grid';
import { ScrollingFieldRow } from './ScrollingFieldRow';

const COLUMN_COUNT = { default: 3, largeText: 2 };

/** Lays out fields in equal columns, or in one scrolling row when a small phone cannot fit them. */
export function NumericFieldRow({ children }: { readonly children: ReactNode }): ReactNode {
  const { isSmallPhone, isLargeText } = useLayout();
  const fields = Children.toArray(children);

  if (isSmallPhone && fields.length > 2) {
    return <ScrollingFieldRow>{fields}</ScrollingFieldRow>;
  }

  const columnCount = Math.min(fields.length, COLUMN_COUNT[isLargeText ? 'largeText' : 'default']);
  return <Grid columnCount={columnCount}>{fields}</Grid>;
}
