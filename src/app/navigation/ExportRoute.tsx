import type { ReactElement } from 'react';

import { VectorExportScreen } from '../../features/export';
import type { RouteProps } from './routes';

export function ExportRoute({ navigation, route }: RouteProps<'Export'>): ReactElement {
  const { projectId } = route.params;
  return (
    <VectorExportScreen
      projectId={projectId}
      // Calibration returns to the editor, which brings the paths to the new scale.
      onCalibrate={() => navigation.replace('Calibration', { projectId, origin: 'editor' })}
      onClose={() => navigation.goBack()}
    />
  );
}
