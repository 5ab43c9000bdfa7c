import { modelName, osName } from 'expo-device';

/** What the server names this device by, in the list of where a person is signed in. */
export const describeDevice = () => ({ model: modelName ?? osName ?? undefined });
