import { msg, plural } from '@lingui/core/macro';

import { createFormat } from './createFormat';
import { createI18n } from './createI18n';
import { LANGUAGES } from './languages';
import { parseNumber } from './parseNumber';

function describeOpenEdges(languageTag: string, openEdgeCount: number): string {
  return createI18n(languageTag)._(
    msg({ message: plural(openEdgeCount, { one: '# open edge', other: '# open edges' }) }),
  );
}

test.each([
  [21, '21 открытое ребро'],
  [3, '3 открытых ребра'],
  [11, '11 открытых рёбер'],
])('Russian selects the plural form of %i', (count, expected) => {
  expect(describeOpenEdges('ru-RU', count)).toBe(expected);
});

test('Arabic selects the dual for 2', () => {
  expect(describeOpenEdges('ar-EG', 2)).toBe('حافتان مفتوحتان');
});

test('a count has Western digits in a region that defaults to Arabic-Indic ones', () => {
  expect(describeOpenEdges('ar-EG', 3)).toBe('3 حواف مفتوحة');
});

test('a negative length in Arabic starts with a left-to-right mark', () => {
  expect(createFormat(createI18n('ar-EG')).formatLength(-6.5, 'mm')).toBe('\u200e-6.5\u00a0مم');
});

test('a value and its tolerance in Arabic are isolated as left-to-right text', () => {
  expect(createFormat(createI18n('ar-EG')).formatTolerance(85.2, 0.5, 'mm')).toBe(
    '\u206685.2\u00a0±\u00a00.5\u2069\u00a0مم',
  );
});

test.each(LANGUAGES)('a length formatted in $code parses back, with its unit', ({ code }) => {
  const { formatLength, decimalSeparator } = createFormat(createI18n(code));

  expect(parseNumber(formatLength(-12.7, 'in'), { decimalSeparator, unit: 'mm' })).toEqual({
    isValid: true,
    value: -12.7,
  });
});
