import DirectoryScreen from './DirectoryScreen';
import ColleagueScreen from './ColleagueScreen';

export default {
  screens: { Directory: DirectoryScreen, Profile: ColleagueScreen },
};
