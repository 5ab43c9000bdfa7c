import { Linking } from 'react-native';
import { tellFailure } from '../../utils/feedback';

/** The props that make a Text or Touchable open an address outside the app. */
export const linkProps = (address) => ({
  onPress: () => Linking.openURL(address).catch(tellFailure),
});
