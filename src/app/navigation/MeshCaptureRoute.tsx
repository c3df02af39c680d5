import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MeshCaptureScreen } from '../../features/capture';
import { ThemeProvider } from '../../ui/theme';
import { resetToEditor } from './resetToEditor';
import type { RouteProps } from './routes';

export function MeshCaptureRoute({ navigation, route }: RouteProps<'MeshCapture'>): ReactElement {
  const { projectId: initialProjectId, viewLabel, origin } = route.params;
  const isFocused = useIsFocused();

  function continueTo(projectId: string, step: 'calibration' | 'editor'): void {
    if (origin === 'editor') {
      if (step === 'calibration') {
        navigation.replace('MeshCalibration', { projectId, origin });
      } else {
        navigation.goBack();
      }
    } else if (step === 'calibration') {
      navigation.navigate('MeshCalibration', { projectId, origin });
    } else {
      resetToEditor(navigation, 'MeshEditor', projectId);
    }
  }

  return (
    <ThemeProvider scheme="dark">
      <MeshCaptureScreen
        projectId={initialProjectId}
        chosenLabel={viewLabel}
        isFocused={isFocused}
        onChooseLabel={(label) => navigation.setParams({ viewLabel: label })}
        onContinue={continueTo}
        onClose={() => navigation.goBack()}
      />
    </ThemeProvider>
  );
}
