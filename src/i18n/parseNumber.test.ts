import fc from 'fast-check';

import { parseNumber, type ParseOptions } from './parseNumber';

const PROPERTY_OPTIONS = { seed: 1 };
const MM_OPTIONS: ParseOptions = { decimalSeparator: '.', unit: 'mm' };
const INCH_OPTIONS: ParseOptions = { decimalSeparator: '.', unit: 'in' };

const decimalArbitrary = fc.integer({ min: -999_999, max: 999_999 }).map((value) => value / 100);
const separatorArbitrary = fc.constantFrom('.' as const, ',' as const);

describe('in a millimetre field', () => {
  test.each([
    ['0.2', 0.2],
    ['0,2', 0.2],
    [',2', 0.2],
    ['12.', 12],
    ['0,125', 0.125],
    ['1.250', 1.25],
    ['٠٫٢', 0.2],
    ['۱۲٫۵', 12.5],
    ['１２．５', 12.5],
    ['  7 ', 7],
    ['−3.5', -3.5],
    ['-0', 0],
    ['6.5mm', 6.5],
    ['6,5 ММ', 6.5],
    ['2 cm', 20],
    ['1/8 in', 3.175],
    ['2"', 50.8],
  ])('%j is %d', (text, value) => {
    expect(parseNumber(text, MM_OPTIONS)).toEqual({ isValid: true, value });
  });

  test.each([
    [' ', 'empty'],
    ['abc', 'notANumber'],
    ['mm', 'notANumber'],
    ['.', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['1e3', 'notANumber'],
    ['--1', 'notANumber'],
    ['1 2', 'notANumber'],
    ['1,250', 'ambiguousSeparator'],
    ['1,250.5', 'ambiguousSeparator'],
    ['1/8', 'fractionWithoutUnit'],
    ['1/0 in', 'zeroDenominator'],
    ['12 px', 'incompatibleUnit'],
  ])('%j fails with the cause %s', (text, cause) => {
    expect(parseNumber(text, MM_OPTIONS)).toEqual({ isValid: false, cause });
  });
});

describe('in an inch field', () => {
  test.each([
    ['1/8', 0.125],
    ['1 1/2', 1.5],
    ['1-1/2', 1.5],
    ['-1 1/2', -1.5],
    ['1½', 1.5],
    ['25.4 mm', 1],
  ])('%j is %d', (text, value) => {
    expect(parseNumber(text, INCH_OPTIONS)).toEqual({ isValid: true, value });
  });
});

test('a point before three digits is ambiguous where the decimal separator is a comma', () => {
  expect(parseNumber('1.250', { decimalSeparator: ',' })).toEqual({
    isValid: false,
    cause: 'ambiguousSeparator',
  });
});

test('a value with two decimals parses with either separator in either locale', () => {
  fc.assert(
    fc.property(
      decimalArbitrary,
      separatorArbitrary,
      separatorArbitrary,
      (value, typedSeparator, decimalSeparator) => {
        const text = value.toFixed(2).replace('.', typedSeparator);

        expect(parseNumber(text, { decimalSeparator })).toEqual({ isValid: true, value });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('the script of the digits does not change the value', () => {
  fc.assert(
    fc.property(decimalArbitrary, fc.constantFrom('٠', '۰', '０'), (value, zero) => {
      const text = value
        .toFixed(2)
        .replace(/\d/g, (digit) => String.fromCharCode(zero.charCodeAt(0) + Number(digit)));

      expect(parseNumber(text, MM_OPTIONS)).toEqual({ isValid: true, value });
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text gives a finite value or a failure', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0019.,/- "inm٫٣½') });

  fc.assert(
    fc.property(textArbitrary, (text) => {
      const result = parseNumber(text, INCH_OPTIONS);

      expect(!result.isValid || Number.isFinite(result.value)).toBe(true);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  );
});
