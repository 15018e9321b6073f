const path = require("node:path");

const { getSentryExpoConfig } = require("@sentry/react-native/metro");

/** Returns the Metro config of the app, or of a dev entry whose directory is `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false });
  config.watchFolders = [path.resolve(__dirname, "..")];
  config.transformer.babelTransformerPath = require.resolve("react-native-svg-transformer/expo");
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== "svg");
  config.resolver.sourceExts.push("svg");
  // Without "module", @hookform/resolvers loads as CommonJS and adds a second react-hook-form.
  config.resolver.resolverMainFields = ["react-native", "browser", "module", "main"];
  return config;
}

module.exports = { createMetroConfig };
