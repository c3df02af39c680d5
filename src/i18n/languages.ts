import type { Messages } from '@lingui/core';

export type LayoutDirection = 'ltr' | 'rtl';

export interface Language {
  /** ISO 639-1 code, which is also the catalog's directory name. */
  readonly code: string;
  /** The language's name in itself, which is never translated. */
  readonly nativeName: string;
  readonly direction: LayoutDirection;
  /** True when the bundled font lacks the language's script. */
  readonly usesSystemFont: boolean;
  /** Evaluates the catalog. Like the plural rules, it costs no start-up time until it is used. */
  readonly loadCatalog: () => { readonly messages: Messages };
  /** Registers the language's data with the `Intl.PluralRules` polyfill. */
  readonly loadPluralRules: () => void;
}

const ENGLISH: Language = {
  code: 'en',
  nativeName: 'English',
  direction: 'ltr',
  usesSystemFont: false,
  loadCatalog: () => require('./locales/en/messages.po'),
  loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/en.js'),
};

export const LANGUAGES: readonly Language[] = [
  ENGLISH,
  {
    code: 'tr',
    nativeName: 'Türkçe',
    direction: 'ltr',
    usesSystemFont: false,
    loadCatalog: () => require('./locales/tr/messages.po'),
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/tr.js'),
  },
  {
    code: 'es',
    nativeName: 'Español',
    direction: 'ltr',
    usesSystemFont: false,
    loadCatalog: () => require('./locales/es/messages.po'),
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/es.js'),
  },
  {
    code: 'de',
    nativeName: 'Deutsch',
    direction: 'ltr',
    usesSystemFont: false,
    loadCatalog: () => require('./locales/de/messages.po'),
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/de.js'),
  },
  {
    code: 'ru',
    nativeName: 'Русский',
    direction: 'ltr',
    usesSystemFont: false,
    loadCatalog: () => require('./locales/ru/messages.po'),
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/ru.js'),
  },
  {
    code: 'ar',
    nativeName: 'العربية',
    direction: 'rtl',
    usesSystemFont: true,
    loadCatalog: () => require('./locales/ar/messages.po'),
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/ar.js'),
  },
  {
    code: 'fr',
    nativeName: 'Français',
    direction: 'ltr',
    usesSystemFont: false,
    loadCatalog: () => require('./locales/fr/messages.po'),
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/fr.js'),
  },
  {
    code: 'ja',
    nativeName: '日本語',
    direction: 'ltr',
    usesSystemFont: true,
    loadCatalog: () => require('./locales/ja/messages.po'),
    loadPluralRules: () => require('@formatjs/intl-pluralrules/locale-data/ja.js'),
  },
];

/** Returns the language of the BCP 47 `languageTag`, or undefined when it has no catalog. */
export function findLanguage(languageTag: string): Language | undefined {
  const [code] = languageTag.split('-');
  return LANGUAGES.find((language) => language.code === code);
}

/** Returns the language of `languageTag`, or English when it has no catalog. */
export function resolveLanguage(languageTag: string): Language {
  return findLanguage(languageTag) ?? ENGLISH;
}

/** Returns the first of `preferredTags` that has a catalog, with its region, or else English. */
export function selectLanguageTag(preferredTags: readonly string[]): string {
  return preferredTags.find((tag) => findLanguage(tag) !== undefined) ?? ENGLISH.code;
}

/**
 * Returns `phoneTags` with the language `chosenCode` first. A phone tag of that language keeps its
 * region, which decides date and number formats.
 */
export function prioritizeLanguage(
  phoneTags: readonly string[],
  chosenCode: string | null,
): readonly string[] {
  if (chosenCode === null) {
    return phoneTags;
  }
  const regionalTag = phoneTags.find((tag) => findLanguage(tag)?.code === chosenCode);
  return [regionalTag ?? chosenCode, ...phoneTags];
}

/**
 * Returns `languageTag` with Western digits and the Gregorian calendar. The tag carries them because
 * Hermes on iOS ignores the `numberingSystem` option.
 */
export function getFormatLocale(languageTag: string): string {
  return `${languageTag.split('-u-')[0]}-u-ca-gregory-nu-latn`;
}
