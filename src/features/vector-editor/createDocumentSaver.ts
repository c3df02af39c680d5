import type { VectorDocument, VectorPath } from '../../core/vector/vectorDocument';
import type { EngineClient } from '../../engine/client/EngineClient';
import { hasEngineErrorCode } from '../../engine/protocol/EngineError';
import type { Storage } from '../../storage/Storage';

/**
 * Returns the save function of a vector project. The thumbnail follows in a commit of its own,
 * because a save must not wait for the engine, which the system pauses in the background.
 */
export function createDocumentSaver(
  { writer, vectorDocuments }: Storage,
  engine: EngineClient,
  projectId: string,
): (vectorDocument: VectorDocument | null) => Promise<void> {
  let thumbnailPaths: readonly VectorPath[] | null = null;

  async function saveThumbnails(paths: readonly VectorPath[]): Promise<void> {
    const contours = paths.filter(({ enabled }) => enabled).map(({ contour }) => contour);
    try {
      const thumbnails = await engine.call('renderVectorThumbnails', { contours });
      await writer.commitChanges(projectId, writer.createThumbnailChange(projectId, thumbnails));
      thumbnailPaths = paths;
    } catch (error) {
      if (!hasEngineErrorCode(error, 'cancelled')) {
        console.warn(`Could not update the thumbnails of project ${projectId}`, error);
      }
    }
  }

  return async (vectorDocument) => {
    if (!vectorDocument) {
      return;
    }
    await writer.commitEdit(
      projectId,
      vectorDocuments.createDocumentChange(projectId, vectorDocument),
      vectorDocuments.createScaleChange(projectId, vectorDocument),
    );
    if (vectorDocument.paths !== thumbnailPaths) {
      void saveThumbnails(vectorDocument.paths);
    }
  };
}
