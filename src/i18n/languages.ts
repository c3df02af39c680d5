import type { Messages } from '@lingui/core';

import { messages as englishMessages } from './locales/en/messages.po';

export type LayoutDirection = 'ltr' | 'rtl';

export interface Language {
  /** ISO 639-1 code, which is also the catalog's directory name. */
  readonly code: string;
  /** The language's name in itself, which is never translated. */
  readonly nativeName: string;
  readonly direction: LayoutDirection;
  /** True when the bundled font lacks the language's script. */
  readonly usesSystemFont: boolean;
  readonly messages: Messages;
}

const ENGLISH: Language = {
  code: 'en',
  nativeName: 'English',
  direction: 'ltr',
  usesSystemFont: false,
  messages: englishMessages,
};

export const LANGUAGES: readonly Language[] = [ENGLISH];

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
