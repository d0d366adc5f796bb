import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/**
 * An import holds two generations of up to 64 MB each, and SQLite adds its own overhead. The
 * value is a ceiling: the database file grows on demand.
 */
const DATABASE_SIZE_MB = 256;

/** Raises AsyncStorage's total size on Android from its default of 6 MB. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
