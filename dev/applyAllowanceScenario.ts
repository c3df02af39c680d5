import { FREE_EXPORTS_PER_DAY } from '../src/features/subscription';
import type { Platform } from '../src/platform/Platform';
import { openStorage } from '../src/storage/Storage';
import type { Scenario } from './scenario';

const USED_EXPORT_COUNTS = { last: FREE_EXPORTS_PER_DAY - 1, used: FREE_EXPORTS_PER_DAY };

/** Logs exports until today's count is at least that of `allowance`. */
export async function applyAllowanceScenario(
  platform: Platform,
  allowance: Scenario['allowance'],
): Promise<void> {
  if (allowance === 'available') {
    return;
  }
  const { exportLog } = await openStorage(platform);
  while ((await exportLog.countExportsToday()) < USED_EXPORT_COUNTS[allowance]) {
    await exportLog.recordExport('scenario', 'dxf');
  }
}
