import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useEngine } from '../../../engine/client/EngineContext';
import type { CutPlan, CutRequest } from '../../../engine/protocol/vectorApi';
import type { Project } from '../../../storage/ProjectRepository';
import { useStorage } from '../../../storage/StorageContext';

export interface VectorExportSource {
  readonly project: Project;
  /** Whether the paths are in millimetres. The project's flag can be ahead of them. */
  readonly isCalibrated: boolean;
  readonly cutRequest: CutRequest;
  readonly cutPlan: CutPlan;
}

/** Loads the last saved drawing of a project, and the cut paths that its files will hold. */
export function useVectorExportSource(projectId: string): UseQueryResult<VectorExportSource> {
  const { projects, vectorDocuments } = useStorage();
  const engine = useEngine();

  return useQuery({
    queryKey: ['vectorExportSource', projectId],
    structuralSharing: false,
    queryFn: async ({ signal }) => {
      const vectorDocument = await vectorDocuments.getDocument(projectId);
      const project = await projects.getProject(projectId);
      const isCalibrated =
        vectorDocument !== null && vectorDocument.calibration.reference.method !== 'none';
      const cutRequest = {
        paths: vectorDocument?.paths ?? [],
        kerfMm: isCalibrated ? vectorDocument.kerfMm : 0,
      };
      const cutPlan = await engine.call('computeCutPlan', cutRequest, { signal });
      return { project, isCalibrated, cutRequest, cutPlan };
    },
  });
}
