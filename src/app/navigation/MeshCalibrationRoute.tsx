import type { ReactElement } from 'react';

import { CalibrationScreen } from '../../features/calibration';
import { ThemeProvider } from '../../ui/theme';
import { resetToEditor } from './resetToEditor';
import type { RouteProps } from './routes';

export function MeshCalibrationRoute({
  navigation,
  route,
}: RouteProps<'MeshCalibration'>): ReactElement {
  const { projectId, origin } = route.params;
  const goBack = (): void => navigation.goBack();

  return (
    <ThemeProvider scheme="dark">
      <CalibrationScreen
        projectId={projectId}
        viewLabel="front"
        onBack={goBack}
        // Without a Capture below it, popTo replaces this screen.
        onRetake={() => navigation.popTo('MeshCapture', { projectId, viewLabel: 'front', origin })}
        onSaved={
          origin === 'editor' ? goBack : () => resetToEditor(navigation, 'MeshEditor', projectId)
        }
      />
    </ThemeProvider>
  );
}
