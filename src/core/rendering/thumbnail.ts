import type { Base64 } from '../base64';
import type { ColorScheme } from './colors';

/** One transparent PNG for each colour scheme. */
export type Thumbnails = Readonly<Record<ColorScheme, Base64>>;
