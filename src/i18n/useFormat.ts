import { createContext, use } from 'react';

import type { Format } from './createFormat';

/** Holds one `Format` for the whole app, because constructing Intl formatters is slow in Hermes. */
export const FormatContext = createContext<Format | null>(null);

export function useFormat(): Format {
  const format = use(FormatContext);
  if (format === null) {
    throw new Error('useFormat has no LocalizationProvider above this component');
  }
  return format;
}
