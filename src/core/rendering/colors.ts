export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F6F5F1',
  canvas: '#ECEBE5',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F0EB',
  surfaceSelected: '#FFFFFF',
  border: '#DEDCD4',
  borderStrong: '#83827C',
  text: '#16181D',
  textSecondary: '#5A5D65',
  accent: '#2140E0',
  onAccent: '#FFFFFF',
  accentSubtle: '#E9ECFD',
  success: '#136B3C',
  successSubtle: '#DDF1E4',
  warning: '#7E4D00',
  warningSubtle: '#FCEDCB',
  danger: '#B7211C',
  dangerSubtle: '#FCE6E3',
  scrim: '#16181D73',
  photoOverlay: '#0C0D10D1',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Readonly<Record<ColorToken, string>>;

const DARK_COLORS: Colors = {
  background: '#0C0D10',
  canvas: '#121419',
  surface: '#1C1E25',
  surfaceMuted: '#282B33',
  surfaceSelected: '#444955',
  border: '#32363F',
  borderStrong: '#7C818C',
  text: '#F2F2EF',
  textSecondary: '#A9ADB7',
  accent: '#93A8FF',
  onAccent: '#0A1033',
  accentSubtle: '#252D52',
  success: '#6FD79C',
  successSubtle: '#14301F',
  warning: '#F5C264',
  warningSubtle: '#382B10',
  danger: '#FF9289',
  dangerSubtle: '#3E1B1A',
  scrim: '#000000A6',
  photoOverlay: '#0C0D10D1',
};

/** Colour tokens as `#RRGGBB` or `#RRGGBBAA`, shared by the UI theme and the engine's rasterizer. */
export const COLORS: Readonly<Record<ColorScheme, Colors>> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** Returns the red, green and blue of `#RRGGBB`, each from 0 to 255. */
export function parseColorChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}
