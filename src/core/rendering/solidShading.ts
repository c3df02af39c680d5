import { normalizeVector3, offsetPoint3 } from '../geometry/vector3';
import type { ColorScheme } from './colors';

/** Faces that meet at a larger angle get an edge line and separate normals. */
export const CREASE_ANGLE_RAD = (30 * Math.PI) / 180;

/** In view space: x right, y up, z towards the eye. */
export const LIGHT_DIRECTION = normalizeVector3([-0.45, 0.75, 0.5]);
export const HALF_VECTOR = normalizeVector3(offsetPoint3(LIGHT_DIRECTION, [0, 0, 1], 1));

/**
 * shade = (0.5 + 0.5 N·L)² × mix(groundFactor, 1, z / height) − sideGradient × viewX / radius
 *   + ambient + specular × max(N·H, 0)^shininess, clamped to 0–1.
 */
export const SHADING = {
  groundFactor: 0.74,
  sideGradient: 0.09,
  ambient: 0.04,
  specular: 0.12,
  shininess: 24,
} as const;

/** In points. */
export const EDGE_WIDTHS = { viewer: 1.1, thumbnail: 0.8, openEdge: 2.5 } as const;

/** The cast shadow is the mesh flattened with (x, y) moved by `castOffset × z`. */
export const SHADOWS = {
  castOffset: { x: 0.38, y: 0.1 },
  castBlurSigmaMm: 4,
  contactBlurSigmaMm: 1.1,
  /** Every part is shown at one size, so the blur is that of a part with this bounding radius. */
  referenceRadiusMm: 60,
} as const;

/** The viewer's ground grid. It fades out at `extent` bounding radii, and `lineWidth` is in points. */
export const GRID = {
  extent: 2.15,
  lineWidth: 0.6,
  minorOpacity: 0.12,
  majorOpacity: 0.2,
  majorInterval: 5,
} as const;

/** On the Print tab, a band every `layerCount` layers lowers the shade by `shadeDrop`. */
export const LAYER_BANDS = { layerCount: 10, shadeDrop: 0.14 } as const;

export const BACK_FACE_COLOR = '#6B1212';
export const REPAIRED_FACE_COLORS = ['#1C7A48', '#4FBF83', '#B7F0CF'] as const;

interface SolidPalette {
  /** Face colours at shade 0, 0.5 and 1, mixed in sRGB. */
  readonly faces: readonly [string, string, string];
  readonly edge: string;
  readonly openEdge: string;
  readonly shadow: string;
  readonly castShadowOpacity: number;
  readonly contactShadowOpacity: number;
}

export const SOLID_PALETTES: Readonly<Record<ColorScheme, SolidPalette>> = {
  light: {
    faces: ['#56638A', '#A9B4CE', '#EEF1F9'],
    edge: '#171C30',
    openEdge: '#E0241B',
    shadow: '#181E3C',
    castShadowOpacity: 0.24,
    contactShadowOpacity: 0.4,
  },
  dark: {
    faces: ['#323B58', '#7D89AB', '#DDE2F1'],
    edge: '#0A0C14',
    openEdge: '#FF8A80',
    shadow: '#000000',
    castShadowOpacity: 0.58,
    contactShadowOpacity: 0.96,
  },
};
