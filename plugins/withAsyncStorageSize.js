const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's AsyncStorage limit to `sizeMb`. The default of 6 MB is too small for the mirror. */
module.exports = function withAsyncStorageSize(expoConfig, { sizeMb }) {
  return withGradleProperties(expoConfig, (config) => ({
    ...config,
    modResults: [
      ...config.modResults.filter((entry) => entry.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeMb) },
    ],
  }));
};
