import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CaptureScreen } from '../../features/capture';
import { ThemeProvider } from '../../ui/theme';
import type { RouteProps } from './routes';

export function CaptureRoute({ navigation, route }: RouteProps<'Capture'>): ReactElement {
  const isFocused = useIsFocused();

  function openCalibration(projectId: string): void {
    // Coming back from Calibration retakes this project's photo instead of starting another.
    navigation.setParams({ projectId });
    navigation.navigate('Calibration', { projectId, origin: 'capture' });
  }

  return (
    <ThemeProvider scheme="dark">
      <CaptureScreen
        projectId={route.params?.projectId}
        isFocused={isFocused}
        onClose={() => navigation.goBack()}
        onImported={openCalibration}
      />
    </ThemeProvider>
  );
}
