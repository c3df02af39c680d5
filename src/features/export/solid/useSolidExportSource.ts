import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Thumbnails } from '../../../core/rendering/thumbnail';
import { useEngine } from '../../../engine/client/EngineContext';
import type { SolidMetrics, SolidSource } from '../../../engine/protocol/solidApi';
import type { Project } from '../../../storage/ProjectRepository';
import type { Storage } from '../../../storage/Storage';
import { useStorage } from '../../../storage/StorageContext';

/** Reads the solid of one type of project, as it was last saved. */
export type SolidLoader = (storage: Storage, projectId: string) => Promise<SolidSource>;

export interface SolidExportSource {
  readonly project: Project;
  readonly solid: SolidSource;
  readonly metrics: SolidMetrics;
  readonly thumbnails: Thumbnails;
}

export function useSolidExportSource(
  projectId: string,
  loadSolid: SolidLoader,
): UseQueryResult<SolidExportSource> {
  const storage = useStorage();
  const engine = useEngine();

  return useQuery({
    queryKey: ['solidExportSource', projectId],
    structuralSharing: false,
    queryFn: async ({ signal }) => {
      const source = await loadSolid(storage, projectId);
      const [project, { metrics }, thumbnails] = await Promise.all([
        storage.projects.getProject(projectId),
        engine.call('previewSolid', { source, quality: 'full' }, { signal }),
        engine.call('renderSolidThumbnails', { source }, { signal }),
      ]);
      return { project, solid: source, metrics, thumbnails };
    },
  });
}
