import type { ReactElement } from 'react';

import { ParametricEditorScreen } from '../../features/parametric-editor';
import type { RouteProps } from './routes';

export function ParametricEditorRoute({
  navigation,
  route,
}: RouteProps<'ParametricEditor'>): ReactElement {
  return (
    <ParametricEditorScreen
      projectId={route.params?.projectId}
      onBack={() => navigation.goBack()}
      onExport={(projectId) => navigation.navigate('ParametricExport', { projectId })}
    />
  );
}
