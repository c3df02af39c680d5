import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Thumbnails } from '../../../core/rendering/thumbnail';
import { useEngine } from '../../../engine/client/EngineContext';
import type { SolidFormat, SolidMetrics, SolidSource } from '../../../engine/protocol/solidApi';
import type { Project } from '../../../storage/ProjectRepository';
import type { Storage } from '../../../storage/Storage';
import { useStorage } from '../../../storage/StorageContext';

/** A picture is occasional, so it does not become the next export's default. */
const REMEMBERED_FORMATS: readonly SolidFormat[] = ['stl', '3mf', 'step', 'scad', 'obj', 'glb'];

export interface SavedSolid {
  readonly solid: SolidSource;
  /** Whether `solid` is in millimetres. The project's flag can be ahead of it. */
  readonly isCalibrated: boolean;
}

/** Reads the solid of one type of project, as it was last saved. */
export type SolidLoader = (storage: Storage, projectId: string) => Promise<SavedSolid>;

export interface SolidExportSource extends SavedSolid {
  readonly project: Project;
  readonly defaultFormat: SolidFormat;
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
      const [project, lastFormat, { metrics }, thumbnails] = await Promise.all([
        storage.projects.getProject(projectId),
        storage.exportLog.findLastFormat(REMEMBERED_FORMATS),
        engine.call('previewSolid', { source, quality: 'full' }, { signal }),
        engine.call('renderSolidThumbnails', { source }, { signal }),
      ]);
      const defaultFormat = lastFormat ?? 'stl';
      return { project, defaultFormat, solid: source, isCalibrated, metrics, thumbnails };
    },
  });
}
