import NetInfo from '@react-native-community/netinfo';

// Its reachability test would call an outside host. Firestore's own state tells us the same.
NetInfo.configure({ reachabilityShouldRun: () => false });

// Both systems report a network of a type that NetInfo does not know as not connected.
export const watchNetwork = (onChange) =>
  NetInfo.addEventListener(({ isConnected, type }) =>
    onChange(isConnected !== false || type === 'unknown'),
  );
