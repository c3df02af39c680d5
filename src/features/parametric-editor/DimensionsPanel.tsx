import { useLingui } from '@lingui/react/macro';
import { useCallback, useMemo, type ReactNode } from 'react';

import { PARAMETER_SPECS, type NumericParameterName } from '../../core/presets/parameter';
import {
  computeDerivedValues,
  listActiveParameters,
  setParameter,
} from '../../core/presets/parametricModel';
import { findAllowedRange, findProblem } from '../../core/presets/validation';
import type { LengthUnit } from '../../core/units';
import { useFormat } from '../../i18n/useFormat';
import { FieldMessage } from '../../ui/components/FieldMessage';
import { useStableCallback } from '../../ui/components/useStableCallback';
import { useStableValue } from '../../ui/components/useStableValue';
import { RulerSlider } from '../../ui/slider/RulerSlider';
import { MAX_TICK_FRACTION_DIGITS } from '../../ui/slider/sliderScale';
import { useLayout } from '../../ui/theme';
import type { EntryRequest } from '../editing';
import { useDesignEditor } from './EditorContext';
import { PARAMETER_HINTS } from './labels';
import { ParameterGrid } from './ParameterGrid';
import { createParameterScale } from './parameterScale';
import { useParameterValue } from './useParameterValue';
import { useProblemText } from './useProblemText';

interface DimensionsPanelProps {
  readonly unit: LengthUnit;
  readonly openEntry: (request: EntryRequest) => void;
}

/** The parameters of the preset as fields that share one slider. */
export function DimensionsPanel({ unit, openEntry }: DimensionsPanelProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { isShort, isLargeText, isTablet } = useLayout();
  const { describeRange, describeProblem } = useProblemText(unit);
  const { shownModel: model, rejectedEdit, selectedName, actions } = useDesignEditor();
  const scale = createParameterScale(selectedName, unit);
  const allowedRange = useMemo(() => findAllowedRange(model, selectedName), [model, selectedName]);

  const selectedField = useParameterValue(selectedName, unit);
  const names = useStableValue(listActiveParameters(model));
  const derivedNames = useStableValue(computeDerivedValues(model).map(({ name }) => name));

  function openSelectedEntry(): void {
    const createTypedModel = (value: number): typeof model =>
      setParameter(model, selectedName, scale.convertToStored(value));
    openEntry({
      ...selectedField,
      // The part's own rules give a narrower range, with a reason.
      min: 0,
      max: Infinity,
      hint: describeRange(selectedName, allowedRange),
      validate: (value) => {
        const problem = findProblem(createTypedModel(value), selectedName);
        return problem && describeProblem(problem);
      },
      onApply: (value) => actions.proposeModel(createTypedModel(value)),
    });
  }

  const pressField = useStableCallback((name: NumericParameterName) =>
    name === selectedName ? openSelectedEntry() : actions.selectParameter(name),
  );
  const setHasLid = useStableCallback((hasLid: boolean) => {
    if (model.preset === 'enclosure') {
      actions.proposeModel({ ...model, params: { ...model.params, hasLid } });
    }
  });

  const formatTick = useCallback(
    (value: number) => format.formatShortNumber(value, MAX_TICK_FRACTION_DIGITS),
    [format],
  );

  const limits = allowedRange && scale.convertLimits(allowedRange);
  // Ticks below the minimum of an optional parameter stand for 0, which is valid.
  const validMin = PARAMETER_SPECS[selectedName].isOptional ? 0 : limits?.min;
  const hint = isShort || isLargeText ? undefined : PARAMETER_HINTS[selectedName];
  const hintRow = hint && <FieldMessage isError={false} message={t(hint)} />;

  // The hint is on the panel's free edge, so that a field stays under the finger for the second tap.
  return (
    <>
      {!isTablet && hintRow}
      <ParameterGrid
        names={names}
        derivedNames={derivedNames}
        hasLid={model.preset === 'enclosure' ? model.params.hasLid : null}
        unit={unit}
        onFieldPress={pressField}
        onHasLidChange={setHasLid}
      />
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
        formatTick={formatTick}
        onChange={(value) => actions.slideTo(scale.convertToStored(value))}
        onChangeEnd={actions.endSlide}
      />
      {isTablet && hintRow}
    </>
  );
}
