import { screen } from '@testing-library/react-native';

import type { Storage } from '../../src/storage/Storage';
import { pressButton } from './controlActions';
import { createTestServices, type TestServices } from './renderWithProviders';
import { storeVectorProject } from './storedVectorProject';
import { findOutlineSize, openPlateProject } from './vectorEditorActions';

const DAY_MS = 24 * 60 * 60 * 1000;

export async function recordExports({ exportLog }: Storage, exportCount: number): Promise<void> {
  for (let index = 0; index < exportCount; index++) {
    await exportLog.recordExport('earlier-project', 'dxf');
  }
}

/** Stores a Pro answer of the store, which the next launch reads. */
export function storeProCheck({ platform }: TestServices, ageDays: number): Promise<void> {
  return platform.database.runTransaction([
    {
      sql: "INSERT INTO entitlement (id, is_pro, plan, checked_at) VALUES (1, 1, 'yearly', ?)",
      parameters: [new Date(Date.now() - ageDays * DAY_MS).toISOString()],
    },
  ]);
}

/** Makes the network and the store unreachable. Each failed store check logs a warning. */
export function enableAirplaneMode({ platform }: TestServices): void {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  platform.network.setIsOnline(false);
  platform.subscriptions.isFailing = true;
}

/** Returns a free user's services, with the project Plate past its accuracy reminder. */
export async function createPlateServices({ exportCount = 0 } = {}): Promise<TestServices> {
  const services = await createTestServices();
  const { storage } = services;
  await storage.projects.markAccuracyReminderSeen(await storeVectorProject(storage));
  await recordExports(storage, exportCount);
  return services;
}

/** Launches the app and opens the Export screen of Plate. */
export async function openPlateExport(services: TestServices): Promise<void> {
  await openPlateProject(services);
  await findOutlineSize();
  pressButton('Export');
  await screen.findByRole('button', { name: 'Save to files' });
}
