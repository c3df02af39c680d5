import type { ReactElement } from 'react';

import { VectorEditorScreen } from '../../features/vector-editor';
import type { RouteProps } from './routes';

export function VectorEditorRoute({ navigation, route }: RouteProps<'VectorEditor'>): ReactElement {
  const { projectId } = route.params;
  return (
    <VectorEditorScreen
      projectId={projectId}
      onBack={() => navigation.goBack()}
      onCalibrate={() => navigation.navigate('Calibration', { projectId, origin: 'editor' })}
      onExport={() => navigation.navigate('Export', { projectId })}
    />
  );
}
