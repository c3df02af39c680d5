/** In Unicode code points. */
export const MAX_PROJECT_NAME_LENGTH = 80;

/** Receives ordinals from 1, and returns a different name for each. */
export type NameFormatter = (name: string, ordinal: number) => string;

/**
 * Returns the first result of `formatName` that is not in `existingNames`. `name` is shortened when
 * the result would exceed the length limit.
 */
export function createUnusedName(
  name: string,
  existingNames: readonly string[],
  formatName: NameFormatter,
): string {
  for (let ordinal = 1; ; ordinal++) {
    const availableLength = MAX_PROJECT_NAME_LENGTH - [...formatName('', ordinal)].length;
    const candidate = formatName([...name].slice(0, availableLength).join('').trimEnd(), ordinal);
    if (!existingNames.includes(candidate)) {
      return candidate;
    }
  }
}
