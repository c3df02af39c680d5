import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { FREE_EXPORTS_PER_DAY } from './allowance';

/** Describes `remainingCount` free exports. While the count is null, it states the daily limit. */
export function useAllowanceText(remainingCount: number | null): string {
  const { t } = useLingui();
  const dailyCount = FREE_EXPORTS_PER_DAY;

  if (remainingCount === null) {
    return t`${dailyCount} free exports a day`;
  }
  return remainingCount === 0
    ? t`No free exports left today`
    : t`${plural(remainingCount, { other: `# of ${dailyCount} free exports left today` })}`;
}
