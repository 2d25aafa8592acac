const { withGradleProperties } = require("expo/config-plugins")

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB"

/** Raises the total size of Android's AsyncStorage database from its default of 6 MB to `sizeMb`. */
function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter((property) => property.key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: String(sizeMb) },
    ],
  }))
}

module.exports = withAsyncStorageSize
