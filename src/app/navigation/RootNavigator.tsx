import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PaywallOpenerContext } from '../../features/subscription';
import { useLayoutDirection } from '../../i18n/useLayoutDirection';
import { useTheme } from '../../ui/theme';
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

export function RootNavigator(): ReactElement {
  const direction = useLayoutDirection();
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigation = useNavigationContainerRef<RouteParameters>();
  return (
    <PaywallOpenerContext value={() => navigation.navigate('Paywall')}>
      <NavigationContainer
        ref={navigation}
        direction={direction}
        documentTitle={{ enabled: false }}
        theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={HomeRoute} />
          <Stack.Screen name="Settings" component={SettingsRoute} />
          <Stack.Screen name="Backup" component={BackupRoute} />
          <Stack.Screen name="ModelFiles" component={ModelFilesRoute} />
          <Stack.Screen name="Licences" component={LicencesRoute} />
          <Stack.Screen
            name="Paywall"
            component={PaywallRoute}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen
            name="Capture"
            component={CaptureRoute}
            options={{ animation: 'slide_from_bottom' }}
          />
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
          <Stack.Screen
            name="Export"
            component={ExportRoute}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen
            name="MeshCapture"
            component={MeshCaptureRoute}
            options={{ animation: 'slide_from_bottom' }}
          />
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
          <Stack.Screen
            name="MeshExport"
            component={MeshExportRoute}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen
            name="ParametricEditor"
            component={ParametricEditorRoute}
            options={CANVAS_SCREEN_OPTIONS}
          />
          <Stack.Screen
            name="ParametricExport"
            component={ParametricExportRoute}
            options={{ animation: 'slide_from_bottom' }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </PaywallOpenerContext>
  );
}
