import type { LayoutDirection } from './languages';
import { useLanguage } from './useLanguage';

export function useLayoutDirection(): LayoutDirection {
  return useLanguage().direction;
}
