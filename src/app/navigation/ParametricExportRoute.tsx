import type { ReactElement } from 'react';

import { SolidExportScreen } from '../../features/export';
import { loadParametricSolid } from '../../features/parametric-editor';
import type { RouteProps } from './routes';

export function ParametricExportRoute({
  navigation,
  route,
}: RouteProps<'ParametricExport'>): ReactElement {
  return (
    <SolidExportScreen
      projectId={route.params.projectId}
      loadSolid={loadParametricSolid}
      onClose={() => navigation.goBack()}
    />
  );
}
