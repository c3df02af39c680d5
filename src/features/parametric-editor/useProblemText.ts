import { useLingui } from '@lingui/react/macro';

import {
  PARAMETER_SPECS,
  type NumberRange,
  type NumericParameterName,
} from '../../core/presets/parameter';
import type { ParameterProblem } from '../../core/presets/validation';
import type { LengthUnit } from '../../core/units';
import { useFormat } from '../../i18n/useFormat';
import { PROBLEM_REASONS } from './labels';
import { createParameterScale } from './parameterScale';

interface ProblemText {
  /** States the values that `name` accepts. */
  describeRange(name: NumericParameterName, allowedRange: NumberRange | null): string;
  /** States why a value is rejected, and on a second line the values that are accepted. */
  describeProblem(problem: ParameterProblem): string;
}

export function useProblemText(displayUnit: LengthUnit): ProblemText {
  const { t } = useLingui();
  const format = useFormat();

  function describeRange(name: NumericParameterName, allowedRange: NumberRange | null): string {
    if (allowedRange === null) {
      return t`Change another dimension first.`;
    }
    const { unit, fractionDigits, convertLimits } = createParameterScale(name, displayUnit);
    const { min, max } = convertLimits(allowedRange);
    const minimum = format.formatShortNumber(min, fractionDigits);
    const maximum = [format.formatShortNumber(max, fractionDigits), unit && format.formatUnit(unit)]
      .filter(Boolean)
      .join(' ');
    return PARAMETER_SPECS[name].isOptional
      ? t`Use ${minimum} to ${maximum}, or 0 for none.`
      : t`Use ${minimum} to ${maximum}.`;
  }

  function describeProblem({ parameter, reason, allowedRange }: ParameterProblem): string {
    const range = describeRange(parameter, allowedRange);
    return reason === 'outOfRange' ? range : `${t(PROBLEM_REASONS[reason])}\n${range}`;
  }

  return { describeRange, describeProblem };
}
