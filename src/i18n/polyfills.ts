// Hermes has no Intl.Locale or Intl.PluralRules, and Lingui's plurals need both.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
