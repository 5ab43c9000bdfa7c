import DeviceSync from '../../components/me/DeviceSync';
import AccountScreen from './AccountScreen';
import DevicesScreen from './DevicesScreen';
import EditProfileScreen from './EditProfileScreen';
import MeScreen from './MeScreen';

export default {
  screens: {
    Account: AccountScreen,
    Devices: DevicesScreen,
    EditProfile: EditProfileScreen,
    Me: MeScreen,
  },
  Background: DeviceSync,
};
