import { compileMessageOrThrow, type CompiledMessage } from '@lingui/message-utils/compileMessage';

import { LANGUAGES, resolveLanguage, type Language } from './languages';
import permissionPrompts from './permissionPrompts.json';

interface Placeholder {
  readonly name: string;
  /** Null when the placeholder is not a plural. */
  readonly pluralCategories: readonly string[] | null;
}

/** The counts 0 to 199 select every plural category that a count below a million can. */
const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, count) => count);

const BREAKABLE_MEASUREMENT_PATTERN = /\d (mm|px|MB|мм|пкс|مم|بكسل)(?![a-z])/;

/** Returns the ICU source of each message by id, which is what jest's transformer loads. */
function readMessages(language: Language): Record<string, string> {
  return language.loadCatalog().messages as Record<string, string>;
}

function listPlaceholders(tokens: CompiledMessage): Placeholder[] {
  return tokens.flatMap((token) => {
    if (typeof token === 'string') {
      return [];
    }
    const [name, type, choices] = token;
    if (type !== 'plural' || typeof choices !== 'object' || choices === null) {
      return [{ name, pluralCategories: null }];
    }
    const nestedPlaceholders = Object.values(choices)
      .filter(Array.isArray)
      .flatMap(listPlaceholders);
    return [{ name, pluralCategories: Object.keys(choices) }, ...nestedPlaceholders];
  });
}

function listPlaceholderNames(message: string): string[] {
  const names = listPlaceholders(compileMessageOrThrow(message)).map(({ name }) => name);
  return [...new Set(names)].sort();
}

/** A plural with only `other` is the same for every count, by design. */
function listInflectedPlurals(message: string): (readonly string[])[] {
  return listPlaceholders(compileMessageOrThrow(message))
    .map(({ pluralCategories }) => pluralCategories ?? [])
    .filter((categories) => categories.some((key) => key !== 'other' && key !== 'offset'));
}

const englishMessages = readMessages(resolveLanguage('en'));

describe.each(LANGUAGES)('the $code catalog', (language) => {
  const messages = readMessages(language);

  test('translates every message', () => {
    const missingIds = Object.keys(englishMessages).filter((id) => !(id in messages));

    expect(missingIds.map((id) => englishMessages[id])).toEqual([]);
  });

  test('compiles, with the placeholders of each English message', () => {
    for (const [id, message] of Object.entries(messages)) {
      expect([message, listPlaceholderNames(message)]).toEqual([
        message,
        listPlaceholderNames(englishMessages[id]),
      ]);
    }
  });

  test('joins a number to its unit with a no-break space', () => {
    expect(
      Object.values(messages).filter((message) => BREAKABLE_MEASUREMENT_PATTERN.test(message)),
    ).toEqual([]);
  });

  test('has each of the language’s categories in every plural', () => {
    const pluralRules = new Intl.PluralRules(language.code);
    const expectedCategories = SAMPLE_COUNTS.map((count) => pluralRules.select(count));

    const incompleteMessages = Object.values(messages).filter((message) =>
      listInflectedPlurals(message).some((categories) =>
        expectedCategories.some((category) => !categories.includes(category)),
      ),
    );

    expect(incompleteMessages).toEqual([]);
  });
});

test('no message has a positional placeholder, which a translator cannot interpret', () => {
  expect(Object.values(englishMessages).filter((message) => /\{\d/.test(message))).toEqual([]);
});

test('every language has every permission prompt', () => {
  const promptKeys = Object.keys(permissionPrompts.en.ios);

  expect(
    Object.entries(permissionPrompts).map(([code, { ios }]) => [code, Object.keys(ios)]),
  ).toEqual(LANGUAGES.map(({ code }) => [code, promptKeys]));
});
