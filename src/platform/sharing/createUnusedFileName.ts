/** Returns `fileName`, or `name (2).ext` and so on when it is taken. Letter case is ignored. */
export function createUnusedFileName(fileName: string, usedNames: readonly string[]): string {
  const lowerCaseNames = new Set(usedNames.map((name) => name.toLowerCase()));
  let candidate = fileName;
  for (let copyNumber = 2; lowerCaseNames.has(candidate.toLowerCase()); copyNumber++) {
    candidate = fileName.replace(/(\.[^.]+)?$/, (extension) => ` (${copyNumber})${extension}`);
  }
  return candidate;
}
