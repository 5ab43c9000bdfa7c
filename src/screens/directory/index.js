import DirectoryScreen from './DirectoryScreen';
import ProfileScreen from './ProfileScreen';

export default {
  screens: { Directory: DirectoryScreen, Profile: ProfileScreen },
};
