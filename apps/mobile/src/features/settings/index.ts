export { CreditsScreen } from './screen/CreditsScreen';
export { ErrorLogScreen } from './screen/ErrorLogScreen';
export { PrivacyScreen } from './screen/PrivacyScreen';
export { SettingsScreen } from './screen/SettingsScreen';
