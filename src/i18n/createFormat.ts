import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { BYTES_PER_MEGABYTE, convertToUnit, type DrawingUnit } from '../core/units';
import { getFormatLocale, resolveLanguage } from './languages';
import {
  getLengthFractionDigits,
  UNIT_SYMBOLS,
  type LengthPrecision,
  type MeasurementUnit,
} from './measurementUnits';
import type { DecimalSeparator } from './parseNumber';

/** Keeps a number and its unit on one line. */
const NO_BREAK_SPACE = '\u00a0';
/** Keeps a minus sign on the left of its digits in right-to-left text. */
const LEFT_TO_RIGHT_MARK = '\u200e';
/** The text between these two keeps its order in right-to-left text. */
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Locale-aware formatting. Every result uses Western digits, and only counts are grouped. */
export interface Format {
  readonly decimalSeparator: DecimalSeparator;
  formatNumber(value: number, fractionDigits: number): string;
  /** Like `formatNumber`, without trailing zeros. */
  formatShortNumber(value: number, maxFractionDigits: number): string;
  /** Formats a whole number that is never typed, with digit grouping. */
  formatCount(count: number): string;
  formatUnit(unit: MeasurementUnit): string;
  /** Formats `value`, which is already in `unit`, followed by the unit's symbol. */
  formatMeasurement(value: number, unit: MeasurementUnit, fractionDigits: number): string;
  /** Converts a stored length to `unit` and formats it with the unit's symbol. */
  formatLength(lengthMm: number, unit: DrawingUnit, precision?: LengthPrecision): string;
  /** Like `formatLength`, without the symbol. */
  formatLengthValue(lengthMm: number, unit: DrawingUnit, precision?: LengthPrecision): string;
  /** Returns the number and the symbol of a photo's scale, in `unit` per pixel. */
  formatScale(mmPerPx: number, unit: DrawingUnit): { valueText: string; unitText: string };
  /** Formats "85.2 ± 0.5 mm" from values that are already in `unit`. */
  formatTolerance(value: number, tolerance: number, unit: DrawingUnit): string;
  /** Keeps the punctuation of a Latin name, such as "@babel/runtime", in order in Arabic text. */
  formatLatinText(text: string): string;
  formatPercent(fraction: number): string;
  /** Formats a file size in megabytes. */
  formatByteCount(byteCount: number): string;
  /** `currencyCode` is an ISO 4217 code. Unlike measurements, prices group their digits. */
  formatCurrency(amount: number, currencyCode: string): string;
  /** Returns "Today", "Yesterday", or the day and month, with the year when it is not `now`'s. */
  formatDate(date: Date, now?: Date): string;
}

export function createFormat(i18n: I18n): Format {
  const locale = getFormatLocale(i18n.locale);
  const isRightToLeft = resolveLanguage(i18n.locale).direction === 'rtl';
  const minusSign = isRightToLeft ? `${LEFT_TO_RIGHT_MARK}-` : '-';
  const decimalSeparator = new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';
  const countFormat = new Intl.NumberFormat(locale);
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const dayFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  function localizeDecimal(asciiDecimal: string): string {
    return asciiDecimal.replace('.', decimalSeparator).replace(/^-/, minusSign);
  }

  function formatNumber(value: number, fractionDigits: number): string {
    // The second conversion drops the sign of a negative value that rounds to zero.
    const rounded = Number(value.toFixed(fractionDigits));
    return localizeDecimal(rounded.toFixed(fractionDigits));
  }

  function formatUnit(unit: MeasurementUnit): string {
    return i18n._(UNIT_SYMBOLS[unit]);
  }

  function formatMeasurement(value: number, unit: MeasurementUnit, fractionDigits: number): string {
    const separator = unit === 'degree' ? '' : NO_BREAK_SPACE;
    return `${formatNumber(value, fractionDigits)}${separator}${formatUnit(unit)}`;
  }

  function formatLatinText(text: string): string {
    return isRightToLeft ? `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}` : text;
  }

  function formatTolerance(value: number, tolerance: number, unit: DrawingUnit): string {
    const fractionDigits = getLengthFractionDigits(unit);
    const numbers = [
      formatNumber(value, fractionDigits),
      '±',
      formatNumber(tolerance, fractionDigits),
    ].join(NO_BREAK_SPACE);
    return `${formatLatinText(numbers)}${NO_BREAK_SPACE}${formatUnit(unit)}`;
  }

  function formatDate(date: Date, now = new Date()): string {
    const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
    if (date.toDateString() === now.toDateString()) {
      return i18n._(msg`Today`);
    }
    if (date.toDateString() === yesterday.toDateString()) {
      return i18n._(msg`Yesterday`);
    }
    const format = date.getFullYear() === now.getFullYear() ? dayFormat : dateFormat;
    return format.format(date).replaceAll(' ', NO_BREAK_SPACE);
  }

  return {
    decimalSeparator,
    formatNumber,
    formatShortNumber: (value, maxFractionDigits) =>
      localizeDecimal(String(Number(value.toFixed(maxFractionDigits)))),
    formatUnit,
    formatMeasurement,
    formatLength: (lengthMm, unit, precision) =>
      formatMeasurement(
        convertToUnit(lengthMm, unit),
        unit,
        getLengthFractionDigits(unit, precision),
      ),
    formatLengthValue: (lengthMm, unit, precision) =>
      formatNumber(convertToUnit(lengthMm, unit), getLengthFractionDigits(unit, precision)),
    formatTolerance,
    formatLatinText,
    formatCount: (count) => countFormat.format(count),
    formatScale: (mmPerPx, unit) => ({
      valueText: formatNumber(convertToUnit(mmPerPx, unit), unit === 'in' ? 4 : 3),
      unitText: formatUnit(unit === 'in' ? 'inPerPx' : 'mmPerPx'),
    }),
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatByteCount: (byteCount) =>
      formatMeasurement(byteCount / BYTES_PER_MEGABYTE, 'megabyte', 1),
    formatCurrency: (amount, currency) =>
      new Intl.NumberFormat(locale, { style: 'currency', currency }).format(amount),
    formatDate,
  };
}
