export { LicencesScreen } from './licences/LicencesScreen';
export { SettingsScreen } from './SettingsScreen';
