const { getDefaultConfig } = require('expo/metro-config');

exports.metroConfigFor = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // A module runs when it is first used, so launch pays only for what Today needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
