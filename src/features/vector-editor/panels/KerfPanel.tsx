import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { convertFromUnit, convertToUnit, type LengthUnit } from '../../../core/units';
import { MAX_KERF_MM } from '../../../core/vector/vectorDocument';
import { getLengthFractionDigits } from '../../../i18n/measurementUnits';
import { useFormat } from '../../../i18n/useFormat';
import { Button } from '../../../ui/components/Button';
import { InlineNotice } from '../../../ui/components/InlineNotice';
import { NumericField } from '../../../ui/components/NumericField';
import { NumericFieldRow } from '../../../ui/components/NumericFieldRow';
import { RulerSlider } from '../../../ui/slider/RulerSlider';
import type { SliderRange } from '../../../ui/slider/sliderScale';
import { CollapseNotice } from './CollapseNotice';
import { PanelHeading } from './PanelHeading';
import type { PanelProps } from './panelProps';

const MAX_KERF_IN = Math.floor(convertToUnit(MAX_KERF_MM, 'in') * 1000) / 1000;
const RANGES: Readonly<Record<LengthUnit, SliderRange>> = {
  mm: { min: 0, max: MAX_KERF_MM, step: 0.01, tickStep: 0.01, majorTickInterval: 10 },
  in: { min: 0, max: MAX_KERF_IN, step: 0.001, tickStep: 0.001, majorTickInterval: 10 },
};

export function KerfPanel({
  editor,
  vectorDocument,
  openEntry,
  onCalibrate,
}: PanelProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { unit, cut, history, editDocument } = editor;

  if (unit === 'px') {
    return (
      <>
        <PanelHeading
          title={t`Kerf needs a scale`}
          detail={t`Calibrate the photo to offset the cut by a real width.`}
        />
        <Button label={t`Calibrate`} onPress={onCalibrate} />
      </>
    );
  }

  const range = RANGES[unit];
  const kerf = convertToUnit(vectorDocument.kerfMm, unit);
  const fractionDigits = getLengthFractionDigits(unit, 'fine');
  const isOddStep = Math.round(kerf / range.step) % 2 === 1;
  const field = { label: t`Kerf width`, value: kerf, unit, fractionDigits };
  const setKerf = (value: number, groupId?: symbol): void =>
    editDocument((current) => ({ ...current, kerfMm: convertFromUnit(value, unit) }), groupId);

  return (
    <>
      {cut.hasFailed && (
        <InlineNotice
          tone="error"
          message={t`The cut path couldn’t be updated.`}
          action={{ label: t`Retry`, onPress: cut.retryCut }}
        />
      )}
      {cut.collapsedPathIds.size > 0 && <CollapseNotice editor={editor} />}
      <NumericFieldRow>
        <NumericField
          {...field}
          isSelected
          onPress={() => openEntry({ ...field, min: range.min, max: range.max, onApply: setKerf })}
        />
        <NumericField
          {...field}
          label={t`Offset per side`}
          value={kerf / 2}
          fractionDigits={fractionDigits + (isOddStep ? 1 : 0)}
        />
      </NumericFieldRow>
      <RulerSlider
        label={field.label}
        value={kerf}
        valueText={format.formatMeasurement(kerf, unit, fractionDigits)}
        range={range}
        formatTick={(value) => format.formatNumber(value, 2)}
        onChange={(value) => setKerf(value, history.getGroupId())}
        onChangeEnd={history.endGroup}
      />
    </>
  );
}
