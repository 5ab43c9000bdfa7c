import SearchScreen from './SearchScreen';

export default {
  screens: { Search: SearchScreen },
};
