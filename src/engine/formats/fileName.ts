import { toSingleLine } from './projectTitle';

const FALLBACK_STEM = 'part';
/** File systems allow 255 bytes. The rest is for the extension and a suffix such as " (2)". */
const MAX_STEM_BYTE_COUNT = 240;
const RESERVED_CHARACTER_PATTERN = /[<>:"/\\|?*#%]/g;
/** Invisible characters that can make a file's extension display in another position. */
const BIDI_CONTROL_PATTERN = /\p{Bidi_Control}/gu;
/** Windows reserves device names with any extension. */
const DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³])(?= *(\.|$))/i;

function truncateToByteCount(text: string, maxByteCount: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxByteCount));
  return text.slice(0, read);
}

/** Returns a name that is valid on iOS, Android, Windows and Linux, and inside a file URI. */
export function createFileName(projectName: string, extension: string): string {
  const cleanName = toSingleLine(projectName)
    .normalize('NFC')
    .replace(BIDI_CONTROL_PATTERN, '')
    .replace(RESERVED_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .]+/, '')
    .replace(DEVICE_NAME_PATTERN, '$1_');
  const stem = truncateToByteCount(cleanName, MAX_STEM_BYTE_COUNT).replace(/[ .]+$/, '');
  return `${stem || FALLBACK_STEM}.${extension}`;
}
