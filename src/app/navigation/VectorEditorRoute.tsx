import { useState, type ReactElement } from 'react';

import { Make3DSheet } from '../../features/mesh-editor';
import { VectorEditorScreen } from '../../features/vector-editor';
import type { RouteProps } from './routes';

export function VectorEditorRoute({ navigation, route }: RouteProps<'VectorEditor'>): ReactElement {
  const { projectId } = route.params;
  const [isMake3DOpen, setIsMake3DOpen] = useState(false);

  function openMeshProject(meshProjectId: string): void {
    setIsMake3DOpen(false);
    navigation.navigate('MeshEditor', { projectId: meshProjectId });
  }

  return (
    <VectorEditorScreen
      projectId={projectId}
      onBack={() => navigation.goBack()}
      onCalibrate={() => navigation.navigate('Calibration', { projectId, origin: 'editor' })}
      onExport={() => navigation.navigate('Export', { projectId })}
      onMake3D={() => setIsMake3DOpen(true)}
      make3DSheet={
        <Make3DSheet
          isOpen={isMake3DOpen}
          vectorProjectId={projectId}
          onCreated={openMeshProject}
          onClose={() => setIsMake3DOpen(false)}
        />
      }
    />
  );
}
