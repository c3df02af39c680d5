import { MM_PER_INCH } from '../core/units';
import type { MeasurementUnit } from './measurementUnits';

export type DecimalSeparator = '.' | ',';

export type ParseFailureCause =
  | 'empty'
  | 'notANumber'
  /** A separator may group thousands, as in `1,250` where the decimal separator is a point. */
  | 'ambiguousSeparator'
  /** A fraction in a millimetre field, which probably means inches. */
  | 'fractionWithoutUnit'
  | 'zeroDenominator'
  | 'incompatibleUnit';

export type ParseResult =
  | { readonly isValid: true; readonly value: number }
  | { readonly isValid: false; readonly cause: ParseFailureCause };

export interface ParseOptions {
  /** The locale's separator. The other one is accepted too, unless it could group thousands. */
  readonly decimalSeparator: DecimalSeparator;
  /** The unit of the result. A length typed in another physical unit is converted to it. */
  readonly unit?: MeasurementUnit;
}

type TypedUnit = MeasurementUnit | 'cm';

const MM_PER_UNIT: Readonly<Partial<Record<TypedUnit, number>>> = {
  mm: 1,
  cm: 10,
  in: MM_PER_INCH,
};

/** Unit suffixes as they read after `normalizeText`. */
const UNIT_SUFFIXES: readonly (readonly [RegExp, TypedUnit])[] = [
  [/(mm|мм|مم)$/, 'mm'],
  [/(cm|см|سم)$/, 'cm'],
  [/(inches|inch|in|inç|pulg|zoll|po|дюйм|بوصة|インチ|"|”|′′|'')$/, 'in'],
  [/px2$/, 'px2'],
  [/px$/, 'px'],
  [/(°|deg)$/, 'degree'],
];

const ARABIC_INDIC_ZERO = 0x0660;
const EXTENDED_ARABIC_INDIC_ZERO = 0x06f0;

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)(?:\s+|\s*-\s*))?(\d+)\s*\/\s*(\d+)$/;
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,\s'٬]\d{3})+([.,]\d*)?$/;

/** Parses a typed decimal or fraction, with an optional sign and unit, in any supported digits. */
export function parseNumber(text: string, options: ParseOptions): ParseResult {
  const normalizedText = normalizeText(text, options.decimalSeparator);
  if (normalizedText === '') {
    return createFailure('empty');
  }

  const { numberText, typedUnit } = splitUnit(normalizedText);
  const magnitudeText = numberText.replace(/^[+-]\s*/, '');
  const fractionMatch = FRACTION_PATTERN.exec(magnitudeText);
  if (fractionMatch !== null && typedUnit === undefined && options.unit === 'mm') {
    return createFailure('fractionWithoutUnit');
  }

  const magnitude =
    fractionMatch === null
      ? parseDecimal(magnitudeText, options.decimalSeparator)
      : parseFraction(fractionMatch);
  if (!magnitude.isValid) {
    return magnitude;
  }

  const isNegative = numberText.startsWith('-') && magnitude.value !== 0;
  return convertTypedUnit(isNegative ? -magnitude.value : magnitude.value, typedUnit, options.unit);
}

/** Maps digits, separators and signs to ASCII. NFKC covers full-width forms and `½`. */
function normalizeText(text: string, decimalSeparator: DecimalSeparator): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/[\u061c\u200e\u200f]/g, '')
    .replace(/[٠-٩]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[۰-۹]/g, (digit) => String(digit.charCodeAt(0) - EXTENDED_ARABIC_INDIC_ZERO))
    .replace(/٫/g, decimalSeparator)
    .replace(/[،、]/g, ',')
    .replace(/。/g, '.')
    .replace(/[−–ー]/g, '-')
    .replace(/⁄/g, '/')
    .toLowerCase()
    .trim();
}

function splitUnit(text: string): { numberText: string; typedUnit?: TypedUnit } {
  const suffix = UNIT_SUFFIXES.find(([pattern]) => pattern.test(text));
  return suffix === undefined
    ? { numberText: text }
    : { numberText: text.replace(suffix[0], '').trim(), typedUnit: suffix[1] };
}

function parseDecimal(text: string, decimalSeparator: DecimalSeparator): ParseResult {
  if (!DECIMAL_PATTERN.test(text)) {
    return createFailure(GROUPED_PATTERN.test(text) ? 'ambiguousSeparator' : 'notANumber');
  }
  if (SINGLE_GROUP_PATTERN.test(text) && !text.includes(decimalSeparator)) {
    return createFailure('ambiguousSeparator');
  }
  return { isValid: true, value: Number(text.replace(',', '.')) };
}

function parseFraction([, whole = '0', numerator, denominator]: RegExpExecArray): ParseResult {
  return Number(denominator) === 0
    ? createFailure('zeroDenominator')
    : { isValid: true, value: Number(whole) + Number(numerator) / Number(denominator) };
}

function convertTypedUnit(
  value: number,
  typedUnit: TypedUnit | undefined,
  unit: MeasurementUnit | undefined,
): ParseResult {
  if (!Number.isFinite(value)) {
    return createFailure('notANumber');
  }
  if (typedUnit === undefined || typedUnit === unit) {
    return { isValid: true, value };
  }
  const mmPerTypedUnit = MM_PER_UNIT[typedUnit];
  const mmPerUnit = unit === undefined ? undefined : MM_PER_UNIT[unit];
  return mmPerTypedUnit === undefined || mmPerUnit === undefined
    ? createFailure('incompatibleUnit')
    : { isValid: true, value: (value * mmPerTypedUnit) / mmPerUnit };
}

function createFailure(cause: ParseFailureCause): ParseResult {
  return { isValid: false, cause };
}
