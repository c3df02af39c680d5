const MISSING_APIS: [object, string[]][] = [
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [Uint8Array, ['fromBase64']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [globalThis, ['crypto', 'Iterator', 'WebAssembly']],
];

/** Deletes what Node has and Hermes lacks from the current test file's globals. */
export function removeMissingHermesApis() {
  for (const [owner, names] of MISSING_APIS) {
    names.forEach((name) => Reflect.deleteProperty(owner, name));
  }
}
