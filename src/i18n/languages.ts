import type { Messages } from '@lingui/core';

import { messages as englishMessages } from './locales/en/messages.po';

export type LayoutDirection = 'ltr' | 'rtl';

export interface Language {
  /** ISO 639-1 code, which is also the catalog's directory name. */
  readonly code: string;
  readonly direction: LayoutDirection;
  /** True when the bundled font lacks the language's script. */
  readonly usesSystemFont: boolean;
  readonly messages: Messages;
}

const ENGLISH: Language = {
  code: 'en',
  direction: 'ltr',
  usesSystemFont: false,
  messages: englishMessages,
};

const LANGUAGES: readonly Language[] = [ENGLISH];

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
