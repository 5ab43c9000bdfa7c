import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import { backend } from '../support/backend';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-device', () => ({ modelName: 'Test phone' }));
jest.mock('expo-linking', () => ({
  createURL: (path) => `muster://${path}`,
  useLinkingURL: jest.fn(),
}));
jest.mock('../../../src/config/settings', () => ({
  fetchSettings: async () => ({ privacyUrl: 'https://acme.test/privacy' }),
}));
jest.mock('../../../src/services/backend/connect', () => ({
  connect: async () => require('../support/backend').client,
  connectAsGuest: async () => require('../support/backend').client,
}));
// Only Metro turns data into assets.
jest.mock('../../../src/services/device/readData', () => ({ readData: (imported) => imported }));
// Only Metro has `require.context`.
jest.mock('../../../src/navigation/routeFiles', () => ({
  ROUTE_FILES: require('node:fs')
    .readdirSync('src/navigation/routes')
    .map((name) => require(`../../../src/navigation/routes/${name}`)),
}));

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  jest.useFakeTimers();
  Dimensions.set({ window: PHONE, screen: PHONE });
  AppState.currentState = 'active';
  backend.reset();
  await AsyncStorage.clear();
});

afterEach(() => jest.clearAllTimers());
