import { Platform } from 'react-native';
import { openLink } from './openLink';

const forThisPhone = (address) =>
  Platform.OS === 'ios' ? address.replace(/^geo:0,0/, 'maps:') : address;

/** The props that make a Text or Touchable open an address outside the app. */
export const linkProps = (address) => ({
  onPress: () => openLink(forThisPhone(address)),
});
