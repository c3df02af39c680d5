import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { MeasurementUnit } from '../../../i18n/measurementUnits';
import { useFormat } from '../../../i18n/useFormat';
import { FieldMessage } from '../../../ui/components/FieldMessage';
import { NumericField } from '../../../ui/components/NumericField';
import { NumericFieldRow } from '../../../ui/components/NumericFieldRow';
import { RulerSlider } from '../../../ui/slider/RulerSlider';
import type { SliderRange } from '../../../ui/slider/sliderScale';
import { useLayout } from '../../../ui/theme';
import type { PanelProps } from './panelProps';

const PARAMETER_NAMES = ['threshold', 'smoothing', 'minAreaPx2'] as const;

export type TraceParameterName = (typeof PARAMETER_NAMES)[number];

const RANGES: Readonly<Record<TraceParameterName, SliderRange>> = {
  // One tick for each of the histogram's 64 bins.
  threshold: { min: 0, max: 255, step: 1, tickStep: 4, majorTickInterval: 8 },
  smoothing: { min: 0, max: 10, step: 1, tickStep: 1, majorTickInterval: 1 },
  minAreaPx2: { min: 0, max: 100_000, step: 1, tickStep: 10, majorTickInterval: 10 },
};

/** The bins at each end, which lie outside the slider's view at a middle threshold. */
const END_BIN_COUNT = 8;
/** Below this share of pixels in the other bins, a histogram is flat and a ruler reads better. */
const MIN_MIDTONE_FRACTION = 0.001;

function hasMidtones(histogram: readonly number[]): boolean {
  const sumCounts = (counts: readonly number[]): number =>
    counts.reduce((sum, count) => sum + count, 0);
  const midtoneCount = sumCounts(histogram.slice(END_BIN_COUNT, -END_BIN_COUNT));
  return midtoneCount >= MIN_MIDTONE_FRACTION * sumCounts(histogram);
}

interface TraceParameter {
  readonly label: string;
  readonly value: number;
  readonly unit?: MeasurementUnit;
}

interface TracePanelProps extends PanelProps {
  readonly selectedName: TraceParameterName;
  readonly onSelect: (name: TraceParameterName) => void;
}

export function TracePanel({
  editor: { retrace },
  vectorDocument: { traceSummary },
  openEntry,
  selectedName,
  onSelect,
}: TracePanelProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { isShort, isLargeText } = useLayout();
  const { threshold, smoothing, minAreaPx2 } = retrace.settings;
  const parameters: Record<TraceParameterName, TraceParameter> = {
    threshold: { label: t`Threshold`, value: Math.round(threshold ?? traceSummary.threshold) },
    smoothing: { label: t`Smoothing`, value: smoothing },
    minAreaPx2: {
      label: t`Minimum area`,
      value: Math.round(minAreaPx2 ?? traceSummary.minAreaPx2),
      unit: 'px2',
    },
  };
  const hints: Record<TraceParameterName, string> = {
    threshold: t`Lower it if some of the part is missing. Raise it if shadows are traced.`,
    smoothing: t`Higher values give calmer edges and fewer nodes.`,
    minAreaPx2: t`Specks and holes smaller than this are ignored.`,
  };
  // One line each, so that the panel keeps its height when another field is selected.
  const captions = { ...hints, threshold: t`Threshold separates the part from its background.` };
  const { label, value, unit } = parameters[selectedName];
  const range = RANGES[selectedName];
  const showsHistogram = selectedName === 'threshold' && hasMidtones(traceSummary.histogram);

  const typeSelectedValue = (): void =>
    openEntry({
      label,
      value,
      unit,
      fractionDigits: 0,
      min: range.min,
      max: range.max,
      hint: hints[selectedName],
      onApply: (typedValue) => retrace.applySettings({ [selectedName]: typedValue }),
    });

  return (
    <>
      {!isShort && !isLargeText && (
        <FieldMessage isError={false} message={captions[selectedName]} />
      )}
      <NumericFieldRow>
        {PARAMETER_NAMES.map((name) => (
          <NumericField
            key={name}
            {...parameters[name]}
            fractionDigits={0}
            isSelected={name === selectedName}
            onPress={name === selectedName ? typeSelectedValue : () => onSelect(name)}
          />
        ))}
      </NumericFieldRow>
      <RulerSlider
        key={selectedName}
        label={label}
        value={value}
        valueText={unit ? format.formatMeasurement(value, unit, 0) : format.formatNumber(value, 0)}
        range={range}
        formatTick={(tickValue) => format.formatNumber(tickValue, 0)}
        histogram={showsHistogram ? traceSummary.histogram : undefined}
        onChange={(nextValue) => retrace.adjustSettings({ [selectedName]: nextValue })}
        onChangeEnd={retrace.finishAdjusting}
      />
    </>
  );
}
