import type { Base64 } from '../../core/base64';
import type { SolidExportRequest } from './solidApi';
import type { VectorExportRequest } from './vectorApi';

/** A file that the engine holds until its last chunk is read, or until the next export. */
export interface ExportedFile {
  readonly exportId: number;
  /** Valid on every file system, with its extension. */
  readonly fileName: string;
  readonly mimeType: string;
  readonly byteCount: number;
}

/** Both exports report progress and can be cancelled. Their content never crosses in one message. */
export interface ExportApi {
  exportVector(request: VectorExportRequest): ExportedFile;
  exportSolid(request: SolidExportRequest): ExportedFile;
  /** Returns up to `CHUNK_BYTE_COUNT` bytes from `offset`. Rejects when the file is no longer held. */
  readExportChunk(request: { readonly exportId: number; readonly offset: number }): Base64;
}
