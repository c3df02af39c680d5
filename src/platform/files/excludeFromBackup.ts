import { Platform } from 'react-native';

import { loadBackupExclusionModule } from '../../../modules/backup-exclusion';

/** Keeps a directory out of the phone's backups. On Android the manifest excludes every file. */
export async function excludeFromBackup(directoryUri: string): Promise<void> {
  if (Platform.OS === 'ios') {
    await loadBackupExclusionModule().createExcludedDirectory(directoryUri);
  }
}
