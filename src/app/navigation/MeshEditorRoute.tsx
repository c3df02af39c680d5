import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MeshEditorScreen } from '../../features/mesh-editor';
import type { RouteProps } from './routes';

export function MeshEditorRoute({ navigation, route }: RouteProps<'MeshEditor'>): ReactElement {
  const { projectId } = route.params;
  const isFocused = useIsFocused();
  return (
    <MeshEditorScreen
      projectId={projectId}
      isFocused={isFocused}
      onBack={() => navigation.goBack()}
      onCapture={(viewLabel) =>
        navigation.navigate('MeshCapture', { projectId, viewLabel, origin: 'editor' })
      }
      onCalibrate={() => navigation.navigate('MeshCalibration', { projectId, origin: 'editor' })}
      onExport={() => navigation.navigate('MeshExport', { projectId })}
    />
  );
}
