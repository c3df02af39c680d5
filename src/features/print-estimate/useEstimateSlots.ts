import type { ReactNode } from 'react';

import { useLayout } from '../../ui/theme';

/**
 * Returns the tool panel's props for `estimates`. They replace the canvas toolbar, except with large
 * text: the panel then fills its maximum height, and a table above it would leave the model no room.
 */
export function useEstimateSlots(estimates: ReactNode): {
  toolbar?: ReactNode;
  footer?: ReactNode;
} {
  return useLayout().isLargeText ? { footer: estimates } : { toolbar: estimates };
}
