import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { VectorDocument } from '../../core/vector/vectorDocument';
import type { SourceImage } from '../../storage/SourceImageRepository';
import { useStorage } from '../../storage/StorageContext';

export interface VectorProject {
  readonly id: string;
  readonly name: string;
  readonly sourceImage: SourceImage;
  /** The document as it was when the editor opened; null before the first trace. */
  readonly initialDocument: VectorDocument | null;
}

interface VectorProjectQuery {
  /** Null while loading and after a failure. */
  readonly project: VectorProject | null;
  readonly error: Error | null;
  readonly reloadProject: () => void;
}

/** Loads the document once, and the photo's record after every save, which picks up a new calibration. */
export function useVectorProject(projectId: string): VectorProjectQuery {
  const { projects, sourceImages, vectorDocuments, writer } = useStorage();
  const documentQuery = useQuery({
    queryKey: ['vector-editor', projectId, 'document'],
    queryFn: () => vectorDocuments.getDocument(projectId),
    staleTime: Infinity,
  });
  const sourceQuery = useQuery({
    queryKey: ['vector-editor', projectId, 'source'],
    queryFn: async () => ({
      name: (await projects.getProject(projectId)).name,
      sourceImage: await sourceImages.getSourceImage(projectId, 'single'),
    }),
  });
  const { refetch: reloadSource } = sourceQuery;

  useEffect(() => writer.addListener(() => void reloadSource()), [writer, reloadSource]);

  return {
    project:
      sourceQuery.data && documentQuery.data !== undefined
        ? { id: projectId, ...sourceQuery.data, initialDocument: documentQuery.data }
        : null,
    error: documentQuery.error ?? sourceQuery.error,
    reloadProject: () => {
      void documentQuery.refetch();
      void reloadSource();
    },
  };
}
