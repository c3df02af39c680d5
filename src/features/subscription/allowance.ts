import type { Storage } from '../../storage/Storage';
import { isProAt } from './isProAt';

export const FREE_EXPORTS_PER_DAY = 5;

export function countRemainingFreeExports(todayExportCount: number): number {
  return Math.max(FREE_EXPORTS_PER_DAY - todayExportCount, 0);
}

/** Returns how many exports the user may still make today: Infinity for Pro. It never asks the store. */
export async function readRemainingExportCount({
  entitlement,
  exportLog,
}: Storage): Promise<number> {
  return isProAt(entitlement.getEntitlement(), new Date())
    ? Infinity
    : countRemainingFreeExports(await exportLog.countExportsToday());
}
