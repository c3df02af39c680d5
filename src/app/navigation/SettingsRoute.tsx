import type { ReactElement } from 'react';

import { SettingsScreen } from '../../features/settings';
import type { RouteProps } from './routes';

export function SettingsRoute({ navigation }: RouteProps<'Settings'>): ReactElement {
  return (
    <SettingsScreen
      dataRows={[]}
      onOpenLicences={() => navigation.navigate('Licences')}
      onBack={() => navigation.goBack()}
    />
  );
}
