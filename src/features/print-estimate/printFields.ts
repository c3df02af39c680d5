import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { PRINT_SETTING_RANGES } from '../../core/print/printSettings';
import type { MeasurementUnit } from '../../i18n/measurementUnits';
import type { SliderRange } from '../../ui/slider/sliderScale';

export const PRINT_FIELD_NAMES = ['infillPct', 'layerMm', 'walls', 'nozzleMm'] as const;
export type PrintFieldName = (typeof PRINT_FIELD_NAMES)[number];

interface PrintField {
  readonly label: MessageDescriptor;
  readonly unit?: MeasurementUnit;
  readonly fractionDigits: number;
  readonly range: SliderRange;
}

function createRange(name: PrintFieldName, majorTickInterval: number): SliderRange {
  const range = PRINT_SETTING_RANGES[name];
  return { ...range, tickStep: range.step, majorTickInterval };
}

/** Layers and nozzles are in millimetres whatever the display unit, as in every slicer. */
export const PRINT_FIELDS: Readonly<Record<PrintFieldName, PrintField>> = {
  infillPct: {
    label: msg`Infill`,
    unit: 'percent',
    fractionDigits: 0,
    range: createRange('infillPct', 10),
  },
  layerMm: {
    label: msg({ message: 'Layer', context: 'layer height of a 3D print' }),
    unit: 'mm',
    fractionDigits: 2,
    range: createRange('layerMm', 10),
  },
  walls: {
    label: msg({ message: 'Walls', context: 'number of perimeters of a 3D print' }),
    fractionDigits: 0,
    range: createRange('walls', 1),
  },
  nozzleMm: {
    label: msg`Nozzle`,
    unit: 'mm',
    fractionDigits: 2,
    range: createRange('nozzleMm', 4),
  },
};
