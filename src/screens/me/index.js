import AccountScreen from './AccountScreen';
import EditProfileScreen from './EditProfileScreen';
import MeScreen from './MeScreen';

export default {
  screens: { Account: AccountScreen, EditProfile: EditProfileScreen, Me: MeScreen },
};
