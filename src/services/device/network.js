import NetInfo from '@react-native-community/netinfo';

// Its reachability test would call an outside host. Firestore's own state tells us the same.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
