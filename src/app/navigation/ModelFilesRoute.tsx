import type { ReactElement } from 'react';

import { ModelFilesScreen } from '../../features/model-files';
import type { RouteProps } from './routes';

export function ModelFilesRoute({ navigation }: RouteProps<'ModelFiles'>): ReactElement {
  return <ModelFilesScreen onBack={() => navigation.goBack()} />;
}
