import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { MeshDesign } from '../../core/mesh/meshDesign';
import type { PrintSettings } from '../../core/print/printSettings';
import { useStorage } from '../../storage/StorageContext';

export interface MeshProject {
  readonly id: string;
  readonly name: string;
  readonly hasThumbnails: boolean;
  readonly initialDesign: MeshDesign;
  readonly initialPrintSettings: PrintSettings;
}

/** Loads the project once. */
export function useMeshProject(projectId: string): UseQueryResult<MeshProject> {
  const { projects, meshes, printEstimates } = useStorage();
  const editorId = useId();

  return useQuery({
    queryKey: ['mesh-editor', editorId, projectId],
    staleTime: Infinity,
    queryFn: async () => {
      const { name, thumbnailPaths } = await projects.getProject(projectId);
      return {
        id: projectId,
        name,
        hasThumbnails: thumbnailPaths !== null,
        initialDesign: await meshes.getDesign(projectId),
        initialPrintSettings: await printEstimates.getSettings(projectId),
      };
    },
  });
}
