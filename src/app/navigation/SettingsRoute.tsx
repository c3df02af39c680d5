import type { ReactElement } from 'react';

import { BackupSettingsRow } from '../../features/backup';
import { ModelFilesSettingsRow } from '../../features/model-files';
import { SettingsScreen } from '../../features/settings';
import type { RouteProps } from './routes';

export function SettingsRoute({ navigation }: RouteProps<'Settings'>): ReactElement {
  return (
    <SettingsScreen
      dataRows={[
        <ModelFilesSettingsRow
          key="modelFiles"
          onPress={() => navigation.navigate('ModelFiles')}
        />,
        <BackupSettingsRow key="backup" onPress={() => navigation.navigate('Backup')} />,
      ]}
      onOpenLicences={() => navigation.navigate('Licences')}
      onBack={() => navigation.goBack()}
    />
  );
}
