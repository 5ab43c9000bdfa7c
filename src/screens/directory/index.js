import DirectoryScreen from './DirectoryScreen';
import ColleagueScreen from './ColleagueScreen';
import OwnProfileScreen from './OwnProfileScreen';

export default {
  screens: { OwnProfile: OwnProfileScreen, Directory: DirectoryScreen, Profile: ColleagueScreen },
};
