import { selectLanguageTag } from './languages';

test('the first preferred language with a catalog is selected, with its region', () => {
  expect(selectLanguageTag(['fi-FI', 'en-GB', 'en-US'])).toBe('en-GB');
});

test('English is selected when no preferred language has a catalog', () => {
  expect(selectLanguageTag(['fi-FI'])).toBe('en');
});
