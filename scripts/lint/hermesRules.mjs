const MISSING_IN_HERMES = 'Hermes does not implement this API.';

const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

const ITERATOR_HELPER_SELECTOR = {
  selector:
    'CallExpression[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    '[callee.object.callee.object.name!="Object"]' +
    '[callee.property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)$/]',
  message: `Iterator helpers: ${MISSING_IN_HERMES}`,
};

export const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'WebAssembly', 'Iterator', 'Buffer', 'window', 'document'].map((name) => ({
      name,
      message: MISSING_IN_HERMES,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: MISSING_IN_HERMES })),
  ],
  'no-restricted-syntax': ['error', ITERATOR_HELPER_SELECTOR],
};

/** Replaces the `no-restricted-syntax` list in UI code, so it repeats the Hermes selector. */
export const LAYOUT_SELECTORS = [
  ITERATOR_HELPER_SELECTOR,
  {
    selector: 'Property[key.name=/^(margin|padding|border)(Top|Bottom)?(Left|Right)/]',
    message: 'Use the start or end style, so that the layout mirrors in Arabic.',
  },
  {
    selector: 'JSXText[value=/[A-Za-z]{2}/]:not(JSXElement[openingElement.name.name="Trans"] *)',
    message: 'Pass user-facing text through Lingui.',
  },
];
