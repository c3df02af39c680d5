import type { TextStyle } from 'react-native';

import { useLanguage } from '../../i18n/useLanguage';
import { FONT_FAMILIES, typography, type FontWeight, type TextVariant } from './typography';

/** Returns the font style of `variant`, in the system font for scripts that IBM Plex Sans lacks. */
export function useTextStyle(variant: TextVariant, weightOverride?: FontWeight): TextStyle {
  const { direction, usesSystemFont } = useLanguage();
  const { fontSize, lineHeight, letterSpacing, weight } = typography[variant];
  const fontWeight = weightOverride ?? weight;
  const font = usesSystemFont
    ? { fontWeight }
    : { fontFamily: FONT_FAMILIES[fontWeight], letterSpacing };

  return { fontSize, lineHeight, writingDirection: direction, ...font };
}
