import { Linking } from 'react-native';
import { tellFailure } from '../../utils/feedback';

export const openLink = (address) => Linking.openURL(address).catch(tellFailure);
