import { useMemo, useState } from 'react';

import type { PrintSettings } from '../../core/print/printSettings';
import type { PrintFieldName } from './printFields';

export interface PrintHelper {
  readonly settings: PrintSettings;
  readonly selectedName: PrintFieldName;
  readonly changeSettings: (changes: Partial<PrintSettings>) => void;
  readonly selectField: (name: PrintFieldName) => void;
}

/** Holds the Print tab's state. The editor owns it, saves `settings` and draws the layer bands. */
export function usePrintHelper(initialSettings: PrintSettings): PrintHelper {
  const [settings, setSettings] = useState(initialSettings);
  const [selectedName, selectField] = useState<PrintFieldName>('infillPct');

  return useMemo(
    () => ({
      settings,
      selectedName,
      selectField,
      changeSettings: (changes) => setSettings((current) => ({ ...current, ...changes })),
    }),
    [settings, selectedName],
  );
}
