import { useLingui } from '@lingui/react/macro';

import type { LengthUnit } from '../../core/units';
import { StorageFullError } from '../../platform/files/StorageFullError';
import { usePreferences, useStorage } from '../../storage/StorageContext';
import { useToast } from '../../ui/components/ToastProvider';
import { useStableCallback } from '../../ui/components/useStableCallback';

interface DisplayUnit {
  readonly unit: LengthUnit;
  readonly saveUnit: (unit: LengthUnit) => void;
}

/** The display unit is the preference that Settings and the other editors use. */
export function useDisplayUnit(): DisplayUnit {
  const { t } = useLingui();
  const { preferences } = useStorage();
  const showToast = useToast();

  function reportFailure(error: unknown): void {
    if (error instanceof StorageFullError) {
      showToast({ tone: 'error', message: t`Not enough storage. Free up space and try again.` });
    } else {
      console.warn('Could not store the display unit', error);
      showToast({ tone: 'error', message: t`Couldn’t change the unit. Try again.` });
    }
  }

  return {
    unit: usePreferences().units,
    saveUnit: useStableCallback(
      (units: LengthUnit) => void preferences.updatePreferences({ units }).catch(reportFailure),
    ),
  };
}
