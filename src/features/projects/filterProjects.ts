/** Accents, and Arabic vowel signs and tatweel. Japanese voicing marks change the word, so they stay. */
const IGNORED_MARKS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0640/g;

/** Returns the projects whose name contains every word of `query`, ignoring case and accents. */
export function filterProjects<Entry extends { readonly name: string }>(
  projects: readonly Entry[],
  query: string,
): readonly Entry[] {
  const words = foldText(query)
    .split(/\s+/)
    .filter((word) => word !== '');
  if (words.length === 0) {
    return projects;
  }
  return projects.filter((project) => {
    const name = foldText(project.name);
    return words.every((word) => name.includes(word));
  });
}

/** Folds the Turkish İ, I, ı and i to one letter, because a name can be in any language. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(IGNORED_MARKS, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replaceAll('ß', 'ss')
    .normalize('NFC');
}
