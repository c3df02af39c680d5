import { MAX_PROJECT_NAME_LENGTH } from '../../storage/ProjectRepository';

/**
 * Returns the first name of a copy that is not in `existingNames`. `name` is shortened when the
 * result would exceed the length limit. `formatName` receives copy numbers from 1.
 */
export function createCopyName(
  name: string,
  existingNames: readonly string[],
  formatName: (name: string, copyNumber: number) => string,
): string {
  for (let copyNumber = 1; ; copyNumber++) {
    const availableLength = MAX_PROJECT_NAME_LENGTH - [...formatName('', copyNumber)].length;
    const copyName = formatName([...name].slice(0, availableLength).join('').trimEnd(), copyNumber);
    if (!existingNames.includes(copyName)) {
      return copyName;
    }
  }
}
