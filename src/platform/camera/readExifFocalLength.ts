/** The tag's name in ImageIO (iOS) and in ExifInterface (Android). */
const FOCAL_LENGTH_TAGS = ['FocalLenIn35mmFilm', 'FocalLengthIn35mmFilm'];

/** Returns the 35 mm equivalent focal length of expo-camera's `exif`. EXIF writes unknown as 0. */
export function readExifFocalLength(exif?: Readonly<Record<string, unknown>>): number | null {
  return FOCAL_LENGTH_TAGS.map((tag) => Number(exif?.[tag])).find((value) => value > 0) ?? null;
}
