/** The generator that exported files name in their metadata. */
export const APPLICATION_NAME = 'Photo CAD';
