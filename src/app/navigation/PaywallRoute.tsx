import type { ReactElement } from 'react';

import { PaywallScreen } from '../../features/subscription';
import type { RouteProps } from './routes';

export function PaywallRoute({ navigation }: RouteProps<'Paywall'>): ReactElement {
  return <PaywallScreen onClose={() => navigation.goBack()} />;
}
