import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createCutRequest, type CutRequest } from '../../../core/vector/cutRequest';
import { hasScale } from '../../../core/vector/vectorDocument';
import { useEngine } from '../../../engine/client/EngineContext';
import type { CutPlan, VectorFormat } from '../../../engine/protocol/vectorApi';
import type { Project } from '../../../storage/ProjectRepository';
import { useStorage } from '../../../storage/StorageContext';

/** A print or a picture is occasional, so it does not become the next export's default. */
const REMEMBERED_FORMATS: readonly VectorFormat[] = ['dxf', 'svg'];

export interface VectorExportSource {
  readonly project: Project;
  readonly defaultFormat: VectorFormat;
  /** Whether the paths are in millimetres. The project's flag can be ahead of them. */
  readonly isCalibrated: boolean;
  /** The request of the saved drawing, with the bit's offset. */
  readonly savedRequest: CutRequest;
  /** The request of `cutPlan`. Both trail `hasBitOffset` while a new plan is computed. */
  readonly cutRequest: CutRequest;
  readonly cutPlan: CutPlan;
}

/** Without `hasBitOffset`, a router's paths stay on the part's edge, for CAM programs that offset them. */
export function applyBitOffsetChoice(request: CutRequest, hasBitOffset: boolean): CutRequest {
  return hasBitOffset ? request : { ...request, kerfMm: 0 };
}

/** Loads the last saved drawing of a project, and the cut paths that its files will hold. */
export function useVectorExportSource(
  projectId: string,
  hasBitOffset: boolean,
): UseQueryResult<VectorExportSource> {
  const { projects, vectorDocuments, exportLog } = useStorage();
  const engine = useEngine();

  return useQuery({
    queryKey: ['vectorExportSource', projectId, hasBitOffset],
    placeholderData: keepPreviousData,
    structuralSharing: false,
    queryFn: async ({ signal }) => {
      const vectorDocument = await vectorDocuments.getDocument(projectId);
      const project = await projects.getProject(projectId);
      const defaultFormat = (await exportLog.findLastFormat(REMEMBERED_FORMATS)) ?? 'dxf';
      const isCalibrated = vectorDocument !== null && hasScale(vectorDocument);
      const savedRequest = vectorDocument
        ? createCutRequest(vectorDocument)
        : { paths: [], kerfMm: 0 };
      const cutRequest = applyBitOffsetChoice(savedRequest, hasBitOffset);
      const cutPlan = await engine.call('computeCutPlan', cutRequest, { signal });
      return { project, defaultFormat, isCalibrated, savedRequest, cutRequest, cutPlan };
    },
  });
}
