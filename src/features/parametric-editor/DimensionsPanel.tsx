import { useLingui } from '@lingui/react/macro';
import { memo, useMemo, type ReactNode } from 'react';

import { PARAMETER_SPECS, type NumericParameterName } from '../../core/presets/parameter';
import {
  computeDerivedValues,
  getParameter,
  listActiveParameters,
  setParameter,
} from '../../core/presets/parametricModel';
import { findAllowedRange, findProblem } from '../../core/presets/validation';
import { convertToUnit, type LengthUnit } from '../../core/units';
import { getLengthFractionDigits } from '../../i18n/measurementUnits';
import { useFormat } from '../../i18n/useFormat';
import { FieldMessage } from '../../ui/components/FieldMessage';
import { NumericField } from '../../ui/components/NumericField';
import { NumericFieldRow } from '../../ui/components/NumericFieldRow';
import { useStableCallback } from '../../ui/components/useStableCallback';
import { RulerSlider } from '../../ui/slider/RulerSlider';
import type { EntryRequest } from '../editing';
import { getValueLabel } from './labels';
import { LidField } from './LidField';
import { ParameterField } from './ParameterField';
import { countFractionDigits, createParameterScale } from './parameterScale';
import type { DesignEditor } from './useParametricDesign';
import { useProblemText } from './useProblemText';

const MAX_TICK_FRACTION_DIGITS = 2;

type Field = Pick<EntryRequest, 'label' | 'unit' | 'fractionDigits'> & { readonly value: number };

interface DimensionsPanelProps {
  readonly editor: DesignEditor;
  readonly unit: LengthUnit;
  readonly openEntry: (request: EntryRequest) => void;
}

/** The parameters of the preset as fields that share one slider. */
export const DimensionsPanel = memo(function DimensionsPanel({
  editor,
  unit,
  openEntry,
}: DimensionsPanelProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { describeRange, describeProblem } = useProblemText(unit);
  const { design, rejectedEdit, selectedName } = editor;
  const model = rejectedEdit?.model ?? design.model;
  const scale = createParameterScale(selectedName, unit);
  const allowedRange = useMemo(() => findAllowedRange(model, selectedName), [model, selectedName]);

  function describeField(name: NumericParameterName): Field {
    const fieldScale = createParameterScale(name, unit);
    const value = fieldScale.convertToDisplay(getParameter(model, name));
    const fractionDigits = countFractionDigits(fieldScale, value);
    const label = t(getValueLabel(model.preset, name));
    return { label, value, unit: fieldScale.unit, fractionDigits };
  }

  const selectedField = describeField(selectedName);

  function openSelectedEntry(): void {
    const createTypedModel = (value: number): typeof model =>
      setParameter(model, selectedName, scale.convertToStored(value));
    openEntry({
      ...selectedField,
      // The part's own rules give a narrower range, with a reason.
      min: -Infinity,
      max: Infinity,
      hint: describeRange(selectedName, allowedRange),
      validate: (value) => {
        const problem = findProblem(createTypedModel(value), selectedName);
        return problem && describeProblem(problem);
      },
      onApply: (value) => editor.proposeModel(createTypedModel(value)),
    });
  }

  const pressField = useStableCallback((name: NumericParameterName) =>
    name === selectedName ? openSelectedEntry() : editor.selectParameter(name),
  );
  const setHasLid = useStableCallback((hasLid: boolean) => {
    if (model.preset === 'enclosure') {
      editor.proposeModel({ ...model, params: { ...model.params, hasLid } });
    }
  });

  function renderField(name: NumericParameterName): ReactNode {
    return (
      <ParameterField
        key={name}
        {...describeField(name)}
        name={name}
        isSelected={name === selectedName}
        isInvalid={name === rejectedEdit?.problem.parameter}
        onPress={pressField}
      />
    );
  }

  const names = listActiveParameters(model);
  const limits = allowedRange && scale.convertLimits(allowedRange);
  // Ticks below the minimum of an optional parameter stand for 0, which is valid.
  const validMin = PARAMETER_SPECS[selectedName].isOptional ? 0 : limits?.min;

  return (
    <>
      <NumericFieldRow>
        {names.filter((name) => name !== 'clearanceMm').map(renderField)}
        {model.preset === 'enclosure' && (
          <LidField hasLid={model.params.hasLid} onChange={setHasLid} />
        )}
        {names.includes('clearanceMm') && renderField('clearanceMm')}
        {computeDerivedValues(design.model).map(({ name, valueMm }) => (
          <NumericField
            key={name}
            label={t(getValueLabel(model.preset, name))}
            value={convertToUnit(valueMm, unit)}
            unit={unit}
            fractionDigits={getLengthFractionDigits(unit)}
          />
        ))}
      </NumericFieldRow>
      {rejectedEdit && <FieldMessage isError message={describeProblem(rejectedEdit.problem)} />}
      <RulerSlider
        key={[model.preset, selectedName, unit].join()}
        label={selectedField.label}
        value={selectedField.value}
        valueText={
          scale.unit
            ? format.formatMeasurement(
                selectedField.value,
                scale.unit,
                selectedField.fractionDigits,
              )
            : format.formatNumber(selectedField.value, 0)
        }
        range={scale.range}
        validRange={{ min: validMin, max: limits?.max ?? 0 }}
        formatTick={(value) => format.formatShortNumber(value, MAX_TICK_FRACTION_DIGITS)}
        onChange={(value) => editor.slideTo(scale.convertToStored(value))}
        onChangeEnd={editor.endSlide}
      />
    </>
  );
});
