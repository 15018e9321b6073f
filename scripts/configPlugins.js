const { AndroidConfig, withDangerousMod, withGradleProperties } = require("expo/config-plugins");

/** Raises AsyncStorage's Android limit from its default of 6 MB. */
function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeMb),
    );
    return gradleConfig;
  });
}

/** Fails `expo prebuild` if a variable is unset. Exporting the bundles runs no mod, so it needs no key. */
function withRequiredEnvironment(config, { platform, names }) {
  return withDangerousMod(config, [
    platform,
    (modConfig) => {
      const missingNames = names.filter((name) => !process.env[name]);
      if (missingNames.length > 0) {
        throw new Error(
          `The ${platform} build requires ${missingNames.join(", ")}; see .env.example`,
        );
      }
      return modConfig;
    },
  ]);
}

module.exports = { withAsyncStorageSize, withRequiredEnvironment };
