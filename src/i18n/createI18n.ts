import './polyfills';

import { setupI18n, type I18n } from '@lingui/core';

import { getFormatLocale, resolveLanguage } from './languages';

/** Loads the language of the BCP 47 `languageTag`, and no other. */
export function createI18n(languageTag: string): I18n {
  const language = resolveLanguage(languageTag);
  language.loadPluralRules();
  return setupI18n({
    locale: languageTag,
    locales: getFormatLocale(languageTag),
    messages: { [languageTag]: language.loadCatalog().messages },
  });
}
