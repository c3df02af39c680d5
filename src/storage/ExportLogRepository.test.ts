import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createTestStorage } from '../../test/support/createTestStorage';
import { storeVectorProject } from '../../test/support/storedVectorProject';
import type { Storage } from './Storage';

let storage: Storage;

function setClock(timeZone: string, utcTime: string): void {
  vi.stubEnv('TZ', timeZone);
  vi.setSystemTime(new Date(utcTime));
}

beforeEach(async () => {
  ({ storage } = await createTestStorage());
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test('an export counts until the last millisecond of its local day', async () => {
  setClock('Asia/Tokyo', '2027-03-01T15:00:00Z');
  await storage.exportLog.recordExport('project', 'dxf');

  setClock('Asia/Tokyo', '2027-03-02T14:59:59.999Z');

  expect(await storage.exportLog.countExportsToday()).toBe(1);
});

test('the count restarts at local midnight', async () => {
  setClock('Asia/Tokyo', '2027-03-02T14:59:59.999Z');
  await storage.exportLog.recordExport('project', 'dxf');

  setClock('Asia/Tokyo', '2027-03-02T15:00:00Z');

  expect(await storage.exportLog.countExportsToday()).toBe(0);
});

test('a time-zone change within the same date keeps the count', async () => {
  setClock('Asia/Tokyo', '2027-03-01T16:00:00Z');
  await storage.exportLog.recordExport('project', 'dxf');

  setClock('Europe/Berlin', '2027-03-02T08:00:00Z');

  expect(await storage.exportLog.countExportsToday()).toBe(1);
});

test('a time-zone change to the next date starts a new count', async () => {
  setClock('Europe/Berlin', '2027-03-01T20:00:00Z');
  await storage.exportLog.recordExport('project', 'dxf');

  setClock('Asia/Tokyo', '2027-03-01T20:00:00Z');

  expect(await storage.exportLog.countExportsToday()).toBe(0);
});

test('a time-zone change back to an earlier date resumes that date’s count', async () => {
  setClock('Europe/Berlin', '2027-03-01T20:00:00Z');
  await storage.exportLog.recordExport('project', 'dxf');
  setClock('Asia/Tokyo', '2027-03-01T20:01:00Z');
  await storage.exportLog.recordExport('project', 'dxf');

  setClock('Europe/Berlin', '2027-03-01T20:02:00Z');

  expect(await storage.exportLog.countExportsToday()).toBe(1);
});

test('deleting a project keeps its exports in the count', async () => {
  const projectId = await storeVectorProject(storage);
  await storage.exportLog.recordExport(projectId, 'dxf');

  await storage.projects.deleteProject(projectId);

  expect(await storage.exportLog.countExportsToday()).toBe(1);
});

test('the last format is the latest one among those requested', async () => {
  await storage.exportLog.recordExport('project', 'dxf');
  await storage.exportLog.recordExport('project', 'svg');
  await storage.exportLog.recordExport('project', 'stl');

  expect(await storage.exportLog.findLastFormat(['dxf', 'svg'])).toBe('svg');
});

test('there is no last format before the first export', async () => {
  expect(await storage.exportLog.findLastFormat(['dxf', 'svg'])).toBeNull();
});
