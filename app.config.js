import { readFileSync } from 'node:fs';
import { LANGUAGES, t } from '@muster/domain/words';
import configPlugins from 'expo/config-plugins.js';
import { inLocale } from './functions/platform/languages.js';

const BRAND = '#0B6B5F';
const APP_ID = process.env.MUSTER_APP_ID ?? 'com.muster.app';

// Android words its own prompts.
const promptsIn = (language) =>
  inLocale(language, () => ({
    NSCameraUsageDescription: t('Muster uses the camera for the photos that you take and send.'),
    NSMicrophoneUsageDescription: t(
      'Muster uses the microphone for the voice clips that you record.',
    ),
    NSPhotoLibraryUsageDescription: t('Muster sends only the photos that you choose.'),
    NSPhotoLibraryAddUsageDescription: t('Muster saves the photos that you ask it to.'),
    NSLocationWhenInUseUsageDescription: t(
      'Muster uses your location when you clock in or out, and while you have Track on.',
    ),
    // expo-location links Core Motion, so the App Store wants this though it is never shown.
    NSMotionUsageDescription: t(
      'Muster may use motion to follow your route while you have Track on.',
    ),
  }));

// Phones name Chinese by its script.
const locales = Object.fromEntries(
  Object.keys(LANGUAGES).map((language) => [
    language === 'zh' ? 'zh-Hans' : language,
    { ios: promptsIn(language) },
  ]),
);

const buildNumber = process.env.MUSTER_BUILD_NUMBER ?? '1';

// A phone build carries its settings. The web build fetches them from its own host instead.
function readSettings() {
  const file = process.env.MUSTER_SETTINGS;
  if (file) return JSON.parse(readFileSync(file, 'utf8'));

  // This script of expo-constants is how Xcode and Gradle put the settings into the app.
  if (!process.argv[1]?.endsWith('getAppConfig.js')) return undefined;
  throw new Error(
    'This build has no settings, so nobody could sign in. Xcode and Android Studio do not see your shell’s variables: write MUSTER_SETTINGS=settings.<project-id>.json in .env.local.',
  );
}

const settings = readSettings();

// With these, a link to the web app opens the installed app.
const linkHosts = settings?.appUrl ? [new URL(settings.appUrl).hostname] : [];

// expo-task-manager also asks for background fetch, which Muster does not use.
const withLocationAsOnlyBackgroundMode = (config) =>
  configPlugins.withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['location'];
    return mod;
  });

export default {
  name: 'Muster',
  slug: 'muster',
  scheme: 'muster',
  version: '0.2.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber,
    supportsTablet: true,
    ...(linkHosts.length > 0 && { associatedDomains: linkHosts.map((host) => `applinks:${host}`) }),
    config: { usesNonExemptEncryption: false },
    // Lets urgent alerts and roll-calls through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: promptsIn('en'),
  },
  android: {
    package: APP_ID,
    versionCode: Number(buildNumber),
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND },
    googleServicesFile: process.env.MUSTER_GOOGLE_SERVICES,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      data: [{ scheme: 'https', host }],
      category: ['BROWSABLE', 'DEFAULT'],
    })),
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BRAND },
  plugins: [
    withLocationAsOnlyBackgroundMode,
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND }],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    ['expo-audio', { enableBackgroundPlayback: false }],
    'expo-camera',
    'expo-image-picker',
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND, defaultChannel: 'work' }],
  ],
  extra: { settings },
};
