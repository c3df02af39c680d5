import { setupI18n } from '@lingui/core';

import { createFormat } from './createFormat';

function createLocaleFormat(locale: string) {
  return createFormat(setupI18n({ locale, messages: { [locale]: {} } }));
}

test.each([
  ['mm', 'standard', '94.2\u00a0mm'],
  ['mm', 'fine', '94.24\u00a0mm'],
  ['in', 'standard', '3.710\u00a0in'],
  ['px', 'standard', '94\u00a0px'],
] as const)('a length in %s at %s precision reads %j', (unit, precision, expected) => {
  expect(createLocaleFormat('en').formatLength(94.24, unit, precision)).toBe(expected);
});

test('German uses a decimal comma and no digit grouping', () => {
  expect(createLocaleFormat('de').formatNumber(1234.5, 1)).toBe('1234,5');
});

test('a negative value that rounds to zero has no sign', () => {
  expect(createLocaleFormat('en').formatNumber(-0.001, 2)).toBe('0.00');
});

describe('formatDate', () => {
  const now = new Date(2027, 2, 1, 0, 30);

  test.each([
    [new Date(2027, 2, 1, 0, 1), 'Today'],
    [new Date(2027, 1, 28, 23, 59), 'Yesterday'],
    [new Date(2027, 0, 6), '6\u00a0Jan'],
    [new Date(2026, 11, 28), '28\u00a0Dec\u00a02026'],
  ])('%s reads %j', (date, expected) => {
    expect(createLocaleFormat('en-GB').formatDate(date, now)).toBe(expected);
  });

  test('Arabic uses Western digits', () => {
    expect(createLocaleFormat('ar-EG').formatDate(new Date(2027, 0, 6), now)).toBe('6\u00a0يناير');
  });
});
