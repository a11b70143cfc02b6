const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';

/** Twice the history budget, which leaves room for the index and for a write that precedes an eviction. */
const DATABASE_SIZE_MEGABYTES = 100;

/** Raises Android's 6 MB limit on the AsyncStorage database. */
function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY_NAME),
      { type: 'property', key: PROPERTY_NAME, value: String(DATABASE_SIZE_MEGABYTES) },
    ];
    return gradleConfig;
  });
}

module.exports = withAsyncStorageSize;
