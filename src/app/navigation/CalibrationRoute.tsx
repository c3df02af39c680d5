import type { ReactElement } from 'react';

import { CalibrationScreen } from '../../features/calibration';
import { ThemeProvider } from '../../ui/theme';
import { resetToEditor } from './resetToEditor';
import type { RouteProps } from './routes';

export function CalibrationRoute({ navigation, route }: RouteProps<'Calibration'>): ReactElement {
  const { projectId, origin, thicknessMm } = route.params;
  const goBack = (): void => navigation.goBack();
  const openEditor = (): void => resetToEditor(navigation, 'VectorEditor', projectId);

  const retakeActions = {
    capture: goBack,
    home: () => navigation.replace('Capture', { projectId }),
    editor: undefined,
  };

  return (
    <ThemeProvider scheme="dark">
      <CalibrationScreen
        projectId={projectId}
        viewLabel="single"
        initialThicknessMm={thicknessMm}
        onBack={goBack}
        onRetake={retakeActions[origin]}
        onSaved={origin === 'editor' ? goBack : openEditor}
      />
    </ThemeProvider>
  );
}
