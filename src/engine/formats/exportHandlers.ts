import { encodeBase64 } from '../base64';
import type { CallContext, Handlers } from '../CallContext';
import { CHUNK_BYTE_COUNT } from '../protocol/channel';
import type { ExportApi, ExportedFile } from '../protocol/exportApi';
import type { SolidResolver } from '../solids/SolidResolver';
import { exportVector } from './exportVector';
import type { PackagedFile } from './packageFiles';
import { exportSolid } from './solid/exportSolid';

/** Keeps the content of the last export, until its last chunk. */
export function createExportHandlers(resolver: SolidResolver): Handlers<ExportApi> {
  let lastExportId = 0;
  let content: Uint8Array | null = null;

  async function holdFile(
    { fileName, mimeType, bytes }: PackagedFile,
    context: CallContext,
  ): Promise<ExportedFile> {
    // This rejects for a cancelled export, which must not replace the content of a later one.
    await context.reportProgress(1);
    content = bytes;
    return { exportId: ++lastExportId, fileName, mimeType, byteCount: bytes.length };
  }

  return {
    exportVector: async (request, context) =>
      holdFile(await exportVector(request, context), context),

    exportSolid: async (request, context) =>
      holdFile(await exportSolid(request, context, resolver), context),

    readExportChunk({ exportId, offset }) {
      if (content === null || exportId !== lastExportId) {
        throw new Error(`The engine holds no content for exportId ${exportId}`);
      }
      const end = offset + CHUNK_BYTE_COUNT;
      const chunk = content.subarray(offset, end);
      if (end >= content.length) {
        content = null;
      }
      return encodeBase64(chunk);
    },
  };
}
