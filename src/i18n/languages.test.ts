import { prioritizeLanguage, selectLanguageTag } from './languages';

test('the first preferred language with a catalog is selected, with its region', () => {
  expect(selectLanguageTag(['fi-FI', 'en-GB', 'en-US'])).toBe('en-GB');
});

test('English is selected when no preferred language has a catalog', () => {
  expect(selectLanguageTag(['fi-FI'])).toBe('en');
});

test('a chosen language comes before the phone’s languages', () => {
  expect(selectLanguageTag(prioritizeLanguage(['de-DE'], 'en'))).toBe('en');
});

test('a chosen language keeps the region that the phone has for it', () => {
  expect(prioritizeLanguage(['de-DE', 'en-GB'], 'en')[0]).toBe('en-GB');
});
