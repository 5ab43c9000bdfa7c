const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.blockList = [config.resolver.blockList, /[\\/]\.muster[\\/]/].flat();

// A module runs when it is first used, which keeps start-up to what the first screen needs.
// Expo's own import support makes a getter of every export, at half a megabyte of bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

function contextFor(name, context) {
  // These would otherwise be bundled twice, as an ES module and as CommonJS.
  if (/^(@reduxjs\/|immer$|react-hook-form$|reselect$)/.test(name))
    return { ...context, isESMImport: true };
  // Its React Native build overflows the stack on bytes of 128 KiB or more. The browser's does not.
  if (name === '@firebase/firestore/lite') return { ...context, unstable_conditionsByPlatform: {} };
  return context;
}

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(contextFor(name, context), name, platform);

module.exports = config;
