import { createRequire } from 'node:module';
import { fromRoot } from '../../../scripts/paths.js';

// Metro is taken from Expo, so that it is the copy that makes a release.
const requireOfExpo = createRequire(fromRoot('node_modules', 'expo', 'package.json'));

const NATIVE_SIDE = fromRoot('test/phone/app/nativeModules.js');

const STAND_INS = {
  '@react-native-async-storage/async-storage': fromRoot('test/phone/app/asyncStorage.js'),
  '@react-native-community/netinfo': fromRoot('test/phone/app/netInfo.js'),
  '@react-native/assets-registry/registry': NATIVE_SIDE,
  'expo-file-system': fromRoot('test/native/support/fileSystem.js'),
};

function standInFor(name, importer) {
  const isExpoFetch = name === './fetch' && /expo[\\/]src[\\/]winter/.test(importer);
  const isNative = /^(react-native($|\/)|expo($|-))/.test(name) || isExpoFetch;
  return STAND_INS[name] ?? (isNative ? NATIVE_SIDE : null);
}

/** The store and services as a release for `platform` holds them, without the native modules. */
export async function bundleApp(platform) {
  const metro = requireOfExpo('@expo/metro/metro');
  const project = await metro.loadConfig({ cwd: fromRoot(), config: fromRoot('metro.config.cjs') });

  function resolveRequest(context, name) {
    const filePath = standInFor(name, context.originModulePath);
    if (filePath) return { type: 'sourceFile', filePath };
    return project.resolver.resolveRequest(context, name, platform);
  }

  const config = metro.mergeConfig(project, {
    reporter: { update() {} },
    resolver: { resolveRequest },
    serializer: { getModulesRunBeforeMainModule: () => [] },
  });
  const { code } = await metro.runBuild(config, {
    entry: fromRoot('test/phone/app/main.js'),
    platform,
    dev: false,
    minify: false,
    unstable_transformProfile: 'hermes-stable',
    customTransformOptions: { engine: 'hermes' },
  });
  return code;
}
