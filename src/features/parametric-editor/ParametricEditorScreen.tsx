import type { ReactNode } from 'react';

import { ProjectLoadScreen } from '../editing';
import { ParametricEditor, type ParametricEditorNavigation } from './ParametricEditor';
import { useParametricProject } from './useParametricProject';

interface ParametricEditorScreenProps extends ParametricEditorNavigation {
  /** Without it, the editor starts a new project. */
  readonly projectId?: string;
}

export function ParametricEditorScreen({
  projectId,
  ...navigation
}: ParametricEditorScreenProps): ReactNode {
  const { data: project, error, refetch } = useParametricProject(projectId);

  return project ? (
    <ParametricEditor key={project.id} project={project} {...navigation} />
  ) : (
    <ProjectLoadScreen error={error} onRetry={() => void refetch()} onBack={navigation.onBack} />
  );
}
