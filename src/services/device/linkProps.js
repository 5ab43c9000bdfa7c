import { Linking } from 'react-native';
import { showError } from '../../utils/toast';

/** The props that make a Text or Touchable open an address outside the app. */
export const linkProps = (address) => ({
  onPress: () => Linking.openURL(address).catch(showError),
});
