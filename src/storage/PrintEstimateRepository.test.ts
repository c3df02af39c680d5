import { expect, test } from 'vitest';

import { createTestStorage } from '../../test/support/createTestStorage';
import { DEFAULT_PRINT_SETTINGS, type PrintSettings } from '../core/print/printSettings';

const PROJECT = { id: 'part', name: 'Part', type: 'parametric' } as const;

async function storeAndReadSettings(settings: PrintSettings): Promise<PrintSettings> {
  const { projects, printEstimates } = (await createTestStorage()).storage;
  await projects.createProject(PROJECT, printEstimates.createSettingsChange(PROJECT.id, settings));
  return printEstimates.getSettings(PROJECT.id);
}

test('every setting is read back', async () => {
  const settings: PrintSettings = {
    material: 'TPU',
    infillPct: 35,
    layerMm: 0.12,
    walls: 5,
    nozzleMm: 0.6,
    speedProfile: 'classic',
  };

  expect(await storeAndReadSettings(settings)).toEqual(settings);
});

test('invalid settings give the defaults', async () => {
  const settings = { ...DEFAULT_PRINT_SETTINGS, infillPct: 250 };

  expect(await storeAndReadSettings(settings)).toEqual(DEFAULT_PRINT_SETTINGS);
});
