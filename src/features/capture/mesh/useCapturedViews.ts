import { useLingui } from '@lingui/react/macro';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { CapturedView } from '../../../core/mesh/meshDesign';
import type { ViewLabel } from '../../../core/mesh/views';
import { useStorage } from '../../../storage/StorageContext';
import { useToast } from '../../../ui/components/ToastProvider';

export interface CapturedViews {
  /** Undefined until the first photo creates the project. */
  readonly projectId: string | undefined;
  readonly setProjectId: (projectId: string) => void;
  /** True when Capture was opened without a project. */
  readonly isNewProject: boolean;
  readonly views: readonly CapturedView[];
  readonly isLoading: boolean;
  /** Set after a failed read, when `views` may lack a stored photo. It reads them again. */
  readonly retryLoad?: () => void;
  /** Removing the last view of a new project deletes the project, so that Home gains no empty one. */
  readonly removeView: (label: ViewLabel) => void;
}

/** Follows the stored views of the project that Capture adds to. */
export function useCapturedViews(initialProjectId: string | undefined): CapturedViews {
  const { t } = useLingui();
  const { meshes, projects, sourceImages, writer } = useStorage();
  const showToast = useToast();
  const [projectId, setProjectId] = useState(initialProjectId);
  const [isNewProject] = useState(initialProjectId === undefined);
  const {
    data: views = [],
    isLoading,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['captured-views', projectId],
    queryFn: projectId === undefined ? skipToken : () => meshes.listViews(projectId),
  });

  useEffect(
    () => (projectId === undefined ? undefined : writer.addListener(() => void refetch())),
    [writer, projectId, refetch],
  );

  async function removeStoredView(id: string, label: ViewLabel): Promise<void> {
    try {
      if (isNewProject && views.length === 1) {
        await projects.deleteProject(id);
        setProjectId(undefined);
      } else {
        await writer.commitEdit(id, sourceImages.createRemovalChange(id, label));
      }
    } catch (error) {
      console.warn(`Could not remove the ${label} view of project ${id}`, error);
      showToast({ tone: 'error', message: t`Couldn’t remove the view. Try again.` });
    }
  }

  return {
    projectId,
    setProjectId,
    isNewProject,
    views,
    isLoading,
    retryLoad: isError ? () => void refetch() : undefined,
    removeView: (label) => projectId !== undefined && void removeStoredView(projectId, label),
  };
}
