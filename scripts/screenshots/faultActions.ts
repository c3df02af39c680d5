import type { Page } from 'playwright-core';

import type { EngineFault } from '../../dev/browser/exposeFaultControls';
import type { EngineMethod } from '../../src/engine/protocol/engineApi';

export async function setDatabaseUnreadable(page: Page, isUnreadable: boolean): Promise<void> {
  await page.evaluate((value) => window.setDatabaseUnreadable(value), isUnreadable);
}

export async function stallQueries(page: Page, sqlText: string): Promise<void> {
  await page.evaluate((value) => window.stallQueries(value), sqlText);
}

export async function runSql(page: Page, sql: string): Promise<void> {
  await page.evaluate((value) => window.runSql(value), sql);
}

export async function damageFiles(page: Page, extension: string): Promise<void> {
  await page.evaluate((value) => window.damageFiles(value), extension);
}

export async function setEngineFault(
  page: Page,
  method: EngineMethod,
  fault: EngineFault | null,
): Promise<void> {
  await page.evaluate((values) => window.setEngineFault(...values), [method, fault] as const);
}
