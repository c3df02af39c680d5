import type { ReactElement } from 'react';

import { LicencesScreen } from '../../features/settings';
import type { RouteProps } from './routes';

export function LicencesRoute({ navigation }: RouteProps<'Licences'>): ReactElement {
  return <LicencesScreen onBack={() => navigation.goBack()} />;
}
