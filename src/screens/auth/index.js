import CreateOrJoinScreen from './CreateOrJoinScreen';

export default {
  screens: { CreateOrJoin: CreateOrJoinScreen },
};
