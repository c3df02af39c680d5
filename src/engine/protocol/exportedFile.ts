import type { Base64 } from '../../core/base64';

export interface ExportedFile {
  /** Valid on every file system, with its extension. */
  readonly fileName: string;
  readonly mimeType: string;
  readonly data: Base64;
}
