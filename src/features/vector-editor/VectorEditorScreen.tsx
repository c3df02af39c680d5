import type { ReactNode } from 'react';

import { ProjectLoadScreen } from '../editing';
import { useVectorProject } from './useVectorProject';
import { VectorEditor, type VectorEditorNavigation } from './VectorEditor';

interface VectorEditorScreenProps extends VectorEditorNavigation {
  readonly projectId: string;
}

export function VectorEditorScreen({
  projectId,
  ...navigation
}: VectorEditorScreenProps): ReactNode {
  const { project, error, reloadProject } = useVectorProject(projectId);

  return project ? (
    <VectorEditor key={project.id} project={project} {...navigation} />
  ) : (
    <ProjectLoadScreen error={error} onRetry={reloadProject} onBack={navigation.onBack} />
  );
}
