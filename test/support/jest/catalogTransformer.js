const { formatter } = require('@lingui/format-po');

/** Loads a `.po` catalog's translations as ICU source, which Lingui compiles outside production. */
function transformCatalog(sourceText) {
  const entries = Object.entries(formatter().parse(sourceText))
    .filter(([, { translation }]) => translation)
    .map(([id, { translation }]) => [id, translation]);
  return { code: `exports.messages = ${JSON.stringify(Object.fromEntries(entries))};` };
}

module.exports = { process: transformCatalog };
