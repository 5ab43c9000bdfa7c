import { build } from 'esbuild';
import { fromRoot } from '../../../scripts/paths.js';

const DEVICE_MODULES =
  /(async-storage|expo-crypto|device\/(network|foreground)|config\/settings|notifications\/registration|\/files)$/;

const swapDevice = {
  name: 'device',
  setup: (bundler) =>
    bundler.onResolve({ filter: DEVICE_MODULES }, () => ({
      path: fromRoot('test/faults/app/device.js'),
    })),
};

const witnessListeners = {
  name: 'witness',
  setup: (bundler) =>
    bundler.onResolve({ filter: /^firebase\/firestore$/ }, ({ importer }) =>
      importer.startsWith(fromRoot('src'))
        ? { path: fromRoot('test/faults/app/firestore.js') }
        : null,
    ),
};

/** Bundles the phone's code and its build of Firebase Auth. Node loads the other libraries itself. */
export const bundleApp = (outfile) =>
  build({
    entryPoints: [fromRoot('test/faults/app/main.js')],
    outfile,
    bundle: true,
    format: 'cjs',
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['module', 'main'],
    external: [
      'node:*',
      '@reduxjs/toolkit',
      'react-redux',
      ...['app', 'firestore', 'functions'].map((name) => `firebase/${name}`),
      ...['app', 'component', 'logger', 'util'].map((name) => `@firebase/${name}`),
    ],
    plugins: [swapDevice, witnessListeners],
  });
