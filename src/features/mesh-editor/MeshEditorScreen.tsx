import type { ReactNode } from 'react';

import { getMeshMode } from '../../core/mesh/meshDesign';
import { ProjectLoadScreen } from '../editing';
import { ExtrusionEditor } from './extrusion/ExtrusionEditor';
import { ImportEditor } from './import/ImportEditor';
import { useMeshProject, type MeshProject } from './useMeshProject';
import { useMeshSession, type MeshEditorNavigation } from './useMeshSession';
import { MultiViewEditor } from './views/MultiViewEditor';

interface MeshEditorScreenProps extends MeshEditorNavigation {
  readonly projectId: string;
}

export function MeshEditorScreen({ projectId, ...navigation }: MeshEditorScreenProps): ReactNode {
  const { data: project, error, refetch } = useMeshProject(projectId);

  return project ? (
    <MeshEditor key={project.id} project={project} navigation={navigation} />
  ) : (
    <ProjectLoadScreen error={error} onRetry={() => void refetch()} onBack={navigation.onBack} />
  );
}

interface MeshEditorProps {
  readonly project: MeshProject;
  readonly navigation: MeshEditorNavigation;
}

function MeshEditor({ project, navigation }: MeshEditorProps): ReactNode {
  const session = useMeshSession(project, navigation);
  const { design } = session;

  if (design.importedFile) {
    return <ImportEditor session={session} file={design.importedFile} />;
  }
  return getMeshMode(design) === 'extrusion' ? (
    <ExtrusionEditor session={session} front={design.views[0]} />
  ) : (
    <MultiViewEditor session={session} />
  );
}
