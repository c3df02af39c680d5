import { useState } from 'react';

import type { LengthUnit } from '../../core/units';

export interface ExportOptions<Format extends string> {
  /** In the order of selection. There is exactly one unless `isZipPack`, which also allows none. */
  readonly formats: readonly Format[];
  readonly isZipPack: boolean;
  readonly unit: LengthUnit;
  /** Selects `format`, or toggles it in a ZIP pack. */
  chooseFormat(format: Format): void;
  setIsZipPack(isZipPack: boolean): void;
  setUnit(unit: LengthUnit): void;
}

export function useExportOptions<Format extends string>(
  defaultFormat: Format,
  defaultUnit: LengthUnit,
): ExportOptions<Format> {
  const [formats, setFormats] = useState<readonly Format[]>([defaultFormat]);
  const [isZipPack, setIsZipPack] = useState(false);
  const [unit, setUnit] = useState(defaultUnit);

  return {
    formats,
    isZipPack,
    unit,
    setUnit,
    chooseFormat: (format) => {
      if (!isZipPack) {
        setFormats([format]);
      } else if (formats.includes(format)) {
        setFormats(formats.filter((selected) => selected !== format));
      } else {
        setFormats([...formats, format]);
      }
    },
    setIsZipPack: (isOn) => {
      setIsZipPack(isOn);
      setFormats([formats.at(0) ?? defaultFormat]);
    },
  };
}
