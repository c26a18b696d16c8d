const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB";

/** Raises the size limit of AsyncStorage's database on Android from its default of 6 MB to `sizeMegabytes`. */
module.exports = function withAsyncStorageSize(config, { sizeMegabytes }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter((property) => property.key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: String(sizeMegabytes) },
    ];
    return modConfig;
  });
};
