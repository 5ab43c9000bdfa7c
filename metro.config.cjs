const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.blockList = [config.resolver.blockList, /[\\/]\.muster[\\/]/].flat();

// A module runs when it is first used, which keeps start-up to what the first screen needs.
// Expo's own import support makes a getter of every export, at half a megabyte of bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

// These would otherwise be bundled twice, as an ES module and as CommonJS.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    /^(@reduxjs\/|immer$|react-hook-form$|reselect$)/.test(name)
      ? { ...context, isESMImport: true }
      : context,
    name,
    platform,
  );

module.exports = config;
