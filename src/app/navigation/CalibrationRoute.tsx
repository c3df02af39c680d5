import type { ReactElement } from 'react';

import { CalibrationScreen } from '../../features/calibration';
import { ThemeProvider } from '../../ui/theme';
import type { RouteProps } from './routes';

export function CalibrationRoute({ navigation, route }: RouteProps<'Calibration'>): ReactElement {
  const { projectId, origin, thicknessMm } = route.params;
  const goBack = (): void => navigation.goBack();

  /** Leaves only Home below the editor, so that Back does not return to the camera. */
  function openEditor(): void {
    const [homeRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [
        { name: homeRoute.name, key: homeRoute.key },
        { name: 'VectorEditor', params: { projectId } },
      ],
    });
  }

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
