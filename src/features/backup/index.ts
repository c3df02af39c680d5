export { BackupScreen } from './BackupScreen';
export { BackupSettingsRow } from './BackupSettingsRow';
export { BackupSheet } from './BackupSheet';
