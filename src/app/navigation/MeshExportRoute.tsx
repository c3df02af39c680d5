import type { ReactElement } from 'react';

import { SolidExportScreen } from '../../features/export';
import { loadMeshSolid } from '../../features/mesh-editor';
import type { RouteProps } from './routes';

export function MeshExportRoute({ navigation, route }: RouteProps<'MeshExport'>): ReactElement {
  const { projectId } = route.params;
  return (
    <SolidExportScreen
      projectId={projectId}
      loadSolid={loadMeshSolid}
      // Calibration returns to the editor, which rebuilds the solid at the new scale.
      onCalibrate={() => navigation.replace('MeshCalibration', { projectId, origin: 'editor' })}
      onClose={() => navigation.goBack()}
    />
  );
}
