import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { convertFromUnit, convertToUnit } from '../../../core/units';
import {
  BIT_DIAMETER_RANGE_MM,
  BIT_FRACTION_DIGITS,
  MAX_FIT_CLEARANCE_MM,
  type RouterSettings,
} from '../../../core/vector/vectorDocument';
import { useFormat } from '../../../i18n/useFormat';
import { NumericField } from '../../../ui/components/NumericField';
import { NumericFieldRow } from '../../../ui/components/NumericFieldRow';
import { Switch } from '../../../ui/components/Switch';
import { LengthField } from './LengthField';
import { PanelHeading } from './PanelHeading';
import type { PanelProps } from './panelProps';
import { SizeChoices } from './SizeChoices';

const INCH_BITS = [
  { label: '1/8″', sizeMm: 3.175 },
  { label: '1/4″', sizeMm: 6.35 },
  { label: '1/2″', sizeMm: 12.7 },
];
const METRIC_BIT_DIAMETERS_MM = [2, 3, 4, 6, 8];

interface RouterControlsProps extends PanelProps {
  readonly router: RouterSettings;
}

export function RouterControls({
  editor: { unit, editDocument },
  vectorDocument: { fitClearanceMm },
  lengthEntries: { typeLength },
  openEntry,
  router,
}: RouterControlsProps): ReactNode {
  const { t } = useLingui();
  const { formatMeasurement } = useFormat();
  const metricBits = METRIC_BIT_DIAMETERS_MM.map((sizeMm) => ({
    label: formatMeasurement(sizeMm, 'mm', 0),
    sizeMm,
  }));
  const bitField = {
    label: t`Bit diameter`,
    value: convertToUnit(router.bitDiameterMm, unit),
    unit,
    fractionDigits: BIT_FRACTION_DIGITS,
  };
  const clearanceField = { label: t`Fit clearance`, lengthMm: fitClearanceMm };
  const changeRouter = (changes: Partial<RouterSettings>): void =>
    editDocument((current) => ({ ...current, router: { ...router, ...changes } }));

  const typeBitDiameter = (): void =>
    openEntry({
      ...bitField,
      min: convertToUnit(BIT_DIAMETER_RANGE_MM.min, unit),
      max: convertToUnit(BIT_DIAMETER_RANGE_MM.max, unit),
      onApply: (diameter) => changeRouter({ bitDiameterMm: convertFromUnit(diameter, unit) }),
    });

  const typeClearance = (): void =>
    typeLength({
      ...clearanceField,
      minMm: 0,
      maxMm: MAX_FIT_CLEARANCE_MM,
      hint: t`Shrinks the outline by this much on each side, so that the part drops into its opening.`,
      onApply: (lengthMm) => editDocument((current) => ({ ...current, fitClearanceMm: lengthMm })),
    });

  return (
    <>
      <NumericFieldRow>
        <NumericField {...bitField} isSelected onPress={typeBitDiameter} />
        <LengthField {...clearanceField} unit={unit} onPress={typeClearance} />
      </NumericFieldRow>
      <SizeChoices
        accessibilityLabel={t`Common bits`}
        choices={[...INCH_BITS, ...metricBits]}
        sizeMm={router.bitDiameterMm}
        onChange={(bitDiameterMm) => changeRouter({ bitDiameterMm })}
      />
      <PanelHeading title={t`Dogbones`} detail={t`Clears inside corners so a square part fits.`}>
        <Switch
          accessibilityLabel={t`Dogbones`}
          isOn={router.hasDogbones}
          onChange={(hasDogbones) => changeRouter({ hasDogbones })}
        />
      </PanelHeading>
    </>
  );
}
