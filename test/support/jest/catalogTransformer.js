/** Loads a `.po` catalog as empty. Outside production, Lingui's macros keep the English text. */
module.exports = { process: () => ({ code: 'exports.messages = {};' }) };
