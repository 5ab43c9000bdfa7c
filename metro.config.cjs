const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.blockList = [config.resolver.blockList, /[\\/]\.muster[\\/]/].flat();

// A module runs when it is first used, which keeps start-up to what the first screen needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Redux Toolkit and its parts would otherwise be bundled twice, as an ES module and as CommonJS.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    /^(@reduxjs\/|immer$|reselect$)/.test(name) ? { ...context, isESMImport: true } : context,
    name,
    platform,
  );

module.exports = config;
