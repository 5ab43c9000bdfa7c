// Stands in for react-native and for Expo's native modules, as far as the services call them.
const { hardware } = globalThis;

const listen = () => ({ remove() {} });

// react-native
export const Platform = { OS: hardware.platform };
export const AppState = { currentState: 'active', addEventListener: listen };
export const registerAsset = (asset) => asset;
export const Appearance = { setColorScheme() {} };

// expo
export const { fetch } = hardware;
export const isRunningInExpoGo = () => false;

// expo-application
export const getIosPushNotificationServiceEnvironmentAsync = async () => 'development';

// expo-asset
export const Asset = {
  async loadAsync(asset) {
    const localUri = `file:///cache/${asset.hash}`;
    hardware.files.set(localUri, hardware.readAsset(asset));
    return [{ localUri }];
  },
};

// expo-constants
export default { expoConfig: { extra: { settings: hardware.settings } } };

// expo-crypto
export const randomUUID = () => hardware.crypto.randomUUID();
export const getRandomValues = (bytes) => hardware.crypto.getRandomValues(bytes);

// expo-device
export const modelName = 'Test phone';
export const osName = hardware.platform;

// expo-localization
export const getLocales = () => [{ languageCode: 'es', regionCode: 'MX' }];
export const getCalendars = () => [{}];

// expo-notifications
const pushToken = { type: hardware.platform, data: randomUUID() };
export const getDevicePushTokenAsync = async () => pushToken;
export const addPushTokenListener = listen;
export const AndroidImportance = {};

// expo-location and expo-task-manager
const tasks = new Map();
const started = new Set();
export const Accuracy = {};
export const defineTask = (name, task) => tasks.set(name, task);
export const startLocationUpdatesAsync = async (name) => started.add(name);
export const stopLocationUpdatesAsync = async (name) => started.delete(name);
export const hasStartedLocationUpdatesAsync = async (name) => started.has(name);
export const getCurrentPositionAsync = async () => hardware.position;

/** Puts the phone somewhere, and tells a background task that listens. */
export async function moveTo({ lat, lng, at = Date.now() }) {
  hardware.position = { coords: { latitude: lat, longitude: lng, accuracy: 4.6 }, timestamp: at };
  for (const name of started) await tasks.get(name)({ data: { locations: [hardware.position] } });
}
