import { Linking } from 'react-native';

/** Opens the app's page in the system settings. Null where an app cannot link to it. */
export const openAppSettings: (() => void) | null = () => void Linking.openSettings();
