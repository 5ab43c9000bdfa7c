const { dirname, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.blockList = [config.resolver.blockList, /[\\/]\.muster[\\/]/].flat();

config.resolver.sourceExts.push('po');
config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');

// A module runs when it is first used, which keeps start-up to what the first screen needs.
// Expo's own import support makes a getter of every export, at half a megabyte of bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

// These would otherwise be bundled twice, as an ES module and as CommonJS.
const ONLY_AS_ES_MODULE = /^(@reduxjs\/|immer$|react-hook-form$|reselect$)/;

// Its React Native build overflows the stack on bytes of 128 KiB or more, so phones get this one too.
const FIRESTORE_LITE_FOR_BROWSERS = join(
  dirname(require.resolve('@firebase/firestore/package.json')),
  require('@firebase/firestore/package.json').exports['./lite'].default,
);

config.resolver.resolveRequest = (context, name, platform) => {
  if (name === '@firebase/firestore/lite')
    return { type: 'sourceFile', filePath: FIRESTORE_LITE_FOR_BROWSERS };
  const asked = ONLY_AS_ES_MODULE.test(name) ? { ...context, isESMImport: true } : context;
  return context.resolveRequest(asked, name, platform);
};

module.exports = config;
