import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Thumbnails } from '../../../core/rendering/thumbnail';
import { useEngine } from '../../../engine/client/EngineContext';
import type { SolidMetrics, SolidSource } from '../../../engine/protocol/solidApi';
import type { Project } from '../../../storage/ProjectRepository';
import type { Storage } from '../../../storage/Storage';
import { useStorage } from '../../../storage/StorageContext';

export interface SavedSolid {
  readonly solid: SolidSource;
  /** Whether `solid` is in millimetres. The project's flag can be ahead of it. */
  readonly isCalibrated: boolean;
}

/** Reads the solid of one type of project, as it was last saved. */
export type SolidLoader = (storage: Storage, projectId: string) => Promise<SavedSolid>;

export interface SolidExportSource extends SavedSolid {
  readonly project: Project;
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
      const { solid: source, isCalibrated } = await loadSolid(storage, projectId);
      const [project, { metrics }, thumbnails] = await Promise.all([
        storage.projects.getProject(projectId),
        engine.call('previewSolid', { source, quality: 'full' }, { signal }),
        engine.call('renderSolidThumbnails', { source }, { signal }),
      ]);
      return { project, solid: source, isCalibrated, metrics, thumbnails };
    },
  });
}
