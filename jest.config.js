import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';

// These ship as ES modules or untranspiled source.
const TO_TRANSPILE = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@legendapp',
  '@reduxjs',
  'react-redux',
  'immer',
  'react-error-boundary',
  'p-limit',
  'p-timeout',
  'yocto-queue',
  'dinero.js',
];

const shared = {
  transformIgnorePatterns: [
    `/node_modules/(?!${TO_TRANSPILE.join('|')})`,
    '/react-native-reanimated/plugin/',
    '/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/.muster', '<rootDir>/dist', '<rootDir>/test-results'],
  setupFilesAfterEnv: ['<rootDir>/test/unit/support/warnings.js'],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.{js,jsx}'],
  setupFilesAfterEnv: [
    ...shared.setupFilesAfterEnv,
    ...readdirSync('test/native/setup').map((name) => `<rootDir>/test/native/setup/${name}`),
  ],
});

export default {
  testTimeout: 120_000,
  // By default, a machine with two cores would use one.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    { ...shared, displayName: 'unit', testMatch: ['<rootDir>/test/unit/**/*.test.js'] },
    phone('ios'),
    phone('android'),
  ],
};
