import { Linking } from 'react-native';

// Android would dial the letters of "ext". Both phones take a comma for a pause.
export const dialNumber = (phone) => Linking.openURL(`tel:${phone.replace(';ext=', ',')}`);
