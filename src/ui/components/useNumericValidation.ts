import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { clampValue } from '../../core/clampValue';
import type { MeasurementUnit } from '../../i18n/measurementUnits';
import { parseNumber, type ParseFailureCause } from '../../i18n/parseNumber';
import { useFormat } from '../../i18n/useFormat';

const PARSE_FAILURE_MESSAGES: Readonly<Record<ParseFailureCause, MessageDescriptor>> = {
  empty: msg`Enter a number.`,
  notANumber: msg`That isn’t a number. Use digits, with a point or comma for decimals.`,
  ambiguousSeparator: msg`That could be read two ways. Leave out any thousands separator.`,
  fractionWithoutUnit: msg`This field is in mm. For inches add “in”, as in 1/8\u00a0in.`,
  zeroDenominator: msg`A fraction can’t have 0 below the line.`,
  incompatibleUnit: msg`That unit doesn’t fit this field. Enter the number alone.`,
};

export interface NumericRules {
  /** The number of decimals shown. With 0, a typed value must be whole. */
  readonly fractionDigits: number;
  readonly unit?: MeasurementUnit;
  /** Inclusive limits, in `unit`. */
  readonly min: number;
  readonly max: number;
  /** Returns the message for a value that is within the limits but not allowed, otherwise null. */
  readonly validate?: (value: number) => string | null;
}

type NumericValidation =
  | { readonly isValid: true; readonly value: number }
  | { readonly isValid: false; readonly message: string };

interface NumericValidator {
  /** States the limits, or is undefined when the value is unbounded. */
  readonly rangeText: string | undefined;
  validateText(text: string): NumericValidation;
}

export function useNumericValidation({
  fractionDigits,
  unit,
  min,
  max,
  validate,
}: NumericRules): NumericValidator {
  const { t } = useLingui();
  const format = useFormat();
  const roundLimit = (limit: number): number => Number(limit.toFixed(fractionDigits));
  const formatLimit = (limit: number): string => {
    const digits = Number.isInteger(roundLimit(limit)) ? 0 : fractionDigits;
    return unit === undefined
      ? format.formatNumber(limit, digits)
      : format.formatMeasurement(limit, unit, digits);
  };
  const minimum = formatLimit(min);
  const maximum = formatLimit(max);
  const isBounded = Number.isFinite(min) && Number.isFinite(max);

  function findRangeError(value: number): string | null {
    // A limit converted to inches is shown rounded, and the number shown must be accepted.
    const isBelowMin = value < Math.min(min, roundLimit(min));
    const isAboveMax = value > Math.max(max, roundLimit(max));
    if (!isBelowMin && !isAboveMax) {
      return null;
    }
    if (isBounded) {
      return t`Enter a value from ${minimum} to ${maximum}.`;
    }
    return isBelowMin ? t`Enter at least ${minimum}.` : t`Enter at most ${maximum}.`;
  }

  function validateText(text: string): NumericValidation {
    const result = parseNumber(text, { decimalSeparator: format.decimalSeparator, unit });
    if (!result.isValid) {
      return { isValid: false, message: t(PARSE_FAILURE_MESSAGES[result.cause]) };
    }
    const value = clampValue(result.value, min, max);
    const isUnexpectedFraction = fractionDigits === 0 && !Number.isInteger(result.value);
    const message =
      findRangeError(result.value) ??
      (isUnexpectedFraction ? t`Enter a whole number.` : (validate?.(value) ?? null));
    return message === null ? { isValid: true, value } : { isValid: false, message };
  }

  return { rangeText: isBounded ? t`From ${minimum} to ${maximum}` : undefined, validateText };
}
