import fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeFilamentLengthMetres, computeShellVolume, estimatePrint } from './printEstimate';
import type { PrintGeometry } from './printGeometry';
import { DEFAULT_PRINT_SETTINGS, SPEED_PROFILES, type PrintSettings } from './printSettings';

function createPlate(sideMm: number, heightMm: number): PrintGeometry {
  return {
    volumeMm3: sideMm * sideMm * heightMm,
    heightMm,
    sides: { areaMm2: 4 * sideMm * heightMm, thicknessSamplesMm: [sideMm] },
    skins: { areaMm2: 2 * sideMm * sideMm, thicknessSamplesMm: [heightMm] },
    rimLengthMm: 8 * sideMm,
    bandVolumeFractions: [0.5, 0.5],
  };
}

function createSettings(overrides: Partial<PrintSettings>): PrintSettings {
  return { ...DEFAULT_PRINT_SETTINGS, ...overrides };
}

const CUBE = createPlate(50, 50);

test('10 g of PLA is 3.35 m of filament', () => {
  expect(computeFilamentLengthMetres(10, 1.24)).toBeCloseTo(3.35, 2);
});

test('at 100% infill the mass is the volume times the density', () => {
  const { grams } = estimatePrint(CUBE, createSettings({ infillPct: 100, material: 'PETG' }));

  expect(grams).toBeCloseTo(125 * 1.27);
});

test('the shell of a hollow cube is its walls and solid layers, within 2%', () => {
  const coreMm3 = (50 - 2 * 2 * 0.407) ** 2 * (50 - 1 - 0.8);

  const shellMm3 = computeShellVolume(CUBE, createSettings({ infillPct: 0, walls: 2 }));

  expect(Math.abs(shellMm3 / (CUBE.volumeMm3 - coreMm3) - 1)).toBeLessThan(0.02);
});

test('a plate thinner than its solid layers is all shell', () => {
  const plate = createPlate(50, 1);

  expect(computeShellVolume(plate, DEFAULT_PRINT_SETTINGS)).toBeCloseTo(plate.volumeMm3);
});

test('the Standard time is the extruded volume at 8 mm³/s times 1.3', () => {
  const settings = createSettings({ infillPct: 100, speedProfile: 'standard' });

  expect(estimatePrint(CUBE, settings).minutes).toBe(Math.round(((125_000 / 8) * 1.3) / 60));
});

test('Classic is slower than Standard, and Standard than Fast, at any layer and nozzle', () => {
  const layerMm = fc.double({ min: 0.04, max: 0.8, noNaN: true });
  const nozzleMm = fc.double({ min: 0.2, max: 1, noNaN: true });

  fc.assert(
    fc.property(fc.record({ layerMm, nozzleMm }), (overrides) => {
      const [classic, standard, fast] = SPEED_PROFILES.map(
        (speedProfile) =>
          estimatePrint(CUBE, createSettings({ ...overrides, speedProfile })).minutes,
      );
      expect(classic).toBeGreaterThanOrEqual(standard);
      expect(standard).toBeGreaterThan(fast);
    }),
  );
});

test('Classic takes longer for a pillar than for a plate of the same volume', () => {
  const settings = createSettings({ speedProfile: 'classic', infillPct: 100 });

  const pillar = estimatePrint(createPlate(5, 100), settings);
  const plate = estimatePrint(createPlate(50, 1), settings);

  expect(pillar.minutes).toBeGreaterThan(2 * plate.minutes);
});

test('a tiny part takes at least one minute', () => {
  expect(estimatePrint(createPlate(1, 1), DEFAULT_PRINT_SETTINGS).minutes).toBe(1);
});
