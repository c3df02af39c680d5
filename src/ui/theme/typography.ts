import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';

/** The bundled font files by family name, for `useFonts`. */
export const FONT_ASSETS = {
  IBMPlexSans_400Regular,
  IBMPlexSans_500Medium,
  IBMPlexSans_600SemiBold,
};

export type FontWeight = 400 | 500 | 600;

/** Each weight is its own family, because Android selects no weight in a font loaded at runtime. */
export const FONT_FAMILIES: Readonly<Record<FontWeight, keyof typeof FONT_ASSETS>> = {
  400: 'IBMPlexSans_400Regular',
  500: 'IBMPlexSans_500Medium',
  600: 'IBMPlexSans_600SemiBold',
};

interface TypeToken {
  readonly fontSize: number;
  readonly lineHeight: number;
  readonly weight: FontWeight;
  readonly letterSpacing: number;
}

export const typography = {
  display: { fontSize: 32, lineHeight: 38, weight: 600, letterSpacing: -0.6 },
  numericLarge: { fontSize: 32, lineHeight: 38, weight: 400, letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, weight: 600, letterSpacing: -0.2 },
  numeric: { fontSize: 20, lineHeight: 26, weight: 500, letterSpacing: 0 },
  headline: { fontSize: 17, lineHeight: 22, weight: 600, letterSpacing: 0 },
  input: { fontSize: 17, lineHeight: 22, weight: 400, letterSpacing: 0 },
  button: { fontSize: 16, lineHeight: 20, weight: 600, letterSpacing: 0 },
  buttonCompact: { fontSize: 15, lineHeight: 20, weight: 600, letterSpacing: 0 },
  body: { fontSize: 15, lineHeight: 20, weight: 400, letterSpacing: 0 },
  bodyStrong: { fontSize: 15, lineHeight: 20, weight: 500, letterSpacing: 0 },
  caption: { fontSize: 13, lineHeight: 18, weight: 400, letterSpacing: 0 },
  dimension: { fontSize: 13, lineHeight: 18, weight: 500, letterSpacing: 0 },
  label: { fontSize: 12, lineHeight: 16, weight: 500, letterSpacing: 0 },
} as const satisfies Record<string, TypeToken>;

export type TextVariant = keyof typeof typography;
