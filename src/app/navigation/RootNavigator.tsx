import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { PaywallOpenerContext } from '../../features/subscription';
import { useLayoutDirection } from '../../i18n/useLayoutDirection';
import { duration, useTheme } from '../../ui/theme';
import { BackupRoute } from './BackupRoute';
import { CalibrationRoute } from './CalibrationRoute';
import { CaptureRoute } from './CaptureRoute';
import { ExportRoute } from './ExportRoute';
import { HomeRoute } from './HomeRoute';
import { LicencesRoute } from './LicencesRoute';
import { MeshCalibrationRoute } from './MeshCalibrationRoute';
import { MeshCaptureRoute } from './MeshCaptureRoute';
import { MeshEditorRoute } from './MeshEditorRoute';
import { MeshExportRoute } from './MeshExportRoute';
import { ModelFilesRoute } from './ModelFilesRoute';
import { ParametricEditorRoute } from './ParametricEditorRoute';
import { ParametricExportRoute } from './ParametricExportRoute';
import { PaywallRoute } from './PaywallRoute';
import type { RouteParameters } from './routes';
import { SettingsRoute } from './SettingsRoute';
import { VectorEditorRoute } from './VectorEditorRoute';

const Stack = createNativeStackNavigator<RouteParameters>();

/** The back swipe, which starts anywhere on the screen since iOS 26, would take over a drag. */
const CANVAS_SCREEN_OPTIONS = { gestureEnabled: false };

const MODAL_SCREEN_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

const REDUCED_MOTION_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  animationDuration: duration.reducedMotionFade,
};

export function RootNavigator(): ReactElement {
  const direction = useLayoutDirection();
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigation = useNavigationContainerRef<RouteParameters>();
  const motionOptions = useReducedMotion() ? REDUCED_MOTION_OPTIONS : null;
  const modalOptions = motionOptions ?? MODAL_SCREEN_OPTIONS;

  return (
    <PaywallOpenerContext value={() => navigation.navigate('Paywall')}>
      <NavigationContainer
        ref={navigation}
        direction={direction}
        documentTitle={{ enabled: false }}
        theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false, ...motionOptions }}>
          <Stack.Screen name="Home" component={HomeRoute} />
          <Stack.Screen name="Settings" component={SettingsRoute} />
          <Stack.Screen name="Backup" component={BackupRoute} />
          <Stack.Screen name="ModelFiles" component={ModelFilesRoute} />
          <Stack.Screen name="Licences" component={LicencesRoute} />
          <Stack.Screen name="Paywall" component={PaywallRoute} options={modalOptions} />
          <Stack.Screen name="Capture" component={CaptureRoute} options={modalOptions} />
          <Stack.Screen
            name="Calibration"
            component={CalibrationRoute}
            options={CANVAS_SCREEN_OPTIONS}
          />
          <Stack.Screen
            name="VectorEditor"
            component={VectorEditorRoute}
            options={CANVAS_SCREEN_OPTIONS}
          />
          <Stack.Screen name="Export" component={ExportRoute} options={modalOptions} />
          <Stack.Screen name="MeshCapture" component={MeshCaptureRoute} options={modalOptions} />
          <Stack.Screen
            name="MeshCalibration"
            component={MeshCalibrationRoute}
            options={CANVAS_SCREEN_OPTIONS}
          />
          <Stack.Screen
            name="MeshEditor"
            component={MeshEditorRoute}
            options={CANVAS_SCREEN_OPTIONS}
          />
          <Stack.Screen name="MeshExport" component={MeshExportRoute} options={modalOptions} />
          <Stack.Screen
            name="ParametricEditor"
            component={ParametricEditorRoute}
            options={CANVAS_SCREEN_OPTIONS}
          />
          <Stack.Screen
            name="ParametricExport"
            component={ParametricExportRoute}
            options={modalOptions}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </PaywallOpenerContext>
  );
}
