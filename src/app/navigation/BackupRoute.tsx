import type { ReactElement } from 'react';

import { BackupScreen } from '../../features/backup';
import { useProjectList } from '../../features/projects';
import type { RouteProps } from './routes';

export function BackupRoute({ navigation }: RouteProps<'Backup'>): ReactElement {
  const { data: projects = [] } = useProjectList(true);
  return (
    <BackupScreen
      projects={projects}
      onShowProjects={() => navigation.popTo('Home')}
      onBack={() => navigation.goBack()}
    />
  );
}
