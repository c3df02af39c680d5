import { type } from 'arktype';

export const MATERIALS = ['PLA', 'PETG', 'ABS', 'TPU'] as const;
type Material = (typeof MATERIALS)[number];

export const DENSITIES_GCM3: Readonly<Record<Material, number>> = {
  PLA: 1.24,
  PETG: 1.27,
  ABS: 1.04,
  TPU: 1.21,
};

/**
 * `classic` stands for the Prusa MK3S and Ender-3, `standard` for printers with input shaping such
 * as the Prusa MK4, and `fast` for CoreXY printers such as the Bambu Lab P1S.
 */
export const SPEED_PROFILES = ['classic', 'standard', 'fast'] as const;
export type SpeedProfile = (typeof SPEED_PROFILES)[number];

/** Inclusive limits, and the finest increment of each numeric setting. */
export const PRINT_SETTING_RANGES = {
  infillPct: { min: 0, max: 100, step: 1 },
  layerMm: { min: 0.04, max: 0.8, step: 0.01 },
  walls: { min: 1, max: 10, step: 1 },
  nozzleMm: { min: 0.2, max: 1, step: 0.05 },
} as const;

const { infillPct, layerMm, walls, nozzleMm } = PRINT_SETTING_RANGES;

export const PRINT_SETTINGS_SCHEMA = type({
  material: type.enumerated(...MATERIALS),
  infillPct: type('number.integer').atLeast(infillPct.min).atMost(infillPct.max),
  layerMm: type.number.atLeast(layerMm.min).atMost(layerMm.max),
  walls: type('number.integer').atLeast(walls.min).atMost(walls.max),
  nozzleMm: type.number.atLeast(nozzleMm.min).atMost(nozzleMm.max),
  speedProfile: type.enumerated(...SPEED_PROFILES),
});

export type PrintSettings = Readonly<typeof PRINT_SETTINGS_SCHEMA.infer>;

export const DEFAULT_PRINT_SETTINGS: PrintSettings = {
  material: 'PLA',
  infillPct: 20,
  layerMm: 0.2,
  walls: 3,
  nozzleMm: 0.4,
  speedProfile: 'standard',
};
