import { Linking } from 'react-native';

export const openSystemSettings = () => Linking.openSettings();
