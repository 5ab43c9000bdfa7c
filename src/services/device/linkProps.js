import { Linking, Platform } from 'react-native';
import { tellFailure } from '../../utils/feedback';

const forThisPhone = (address) =>
  Platform.OS === 'ios' ? address.replace(/^geo:0,0/, 'maps:') : address;

/** The props that make a Text or Touchable open an address outside the app. */
export const linkProps = (address) => ({
  onPress: () => Linking.openURL(forThisPhone(address)).catch(tellFailure),
});
