import Constants from 'expo-constants';

export async function fetchSettings() {
  const { settings } = Constants.expoConfig.extra;
  if (!settings)
    throw new Error('This build has no settings. Set MUSTER_SETTINGS and build again.');
  return settings;
}
