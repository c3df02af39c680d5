/** Control characters, line separators, unpaired surrogates and the non-characters that XML forbids. */
const NON_TEXT_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}\p{Cs}\uFFFE\uFFFF]+/gu;

/** Returns `text` on one line, with each run of non-text characters replaced by a space. */
export function toSingleLine(text: string): string {
  return text.replace(NON_TEXT_PATTERN, ' ').trim();
}

/** Returns `text` as one line that is safe in XML content and attributes. */
export function escapeXml(text: string): string {
  return toSingleLine(text).replace(/[<>&"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
