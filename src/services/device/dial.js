import { Linking } from 'react-native';

export const dialNumber = (phone) => Linking.openURL(`tel:${phone}`);
