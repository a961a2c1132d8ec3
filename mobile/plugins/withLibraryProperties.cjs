const { withGradleProperties } = require('expo/config-plugins');

const GRADLE_PROPERTIES = {
  // react-native-geolocation-service crashes unless it compiles against the version that react-native-maps uses.
  playServicesLocationVersion: '21.3.0',
  // The default of 6 MB is too small for the offline cache.
  AsyncStorage_db_size_in_MB: '100',
};

module.exports = function withLibraryProperties(config) {
  return withGradleProperties(config, (modConfig) => {
    for (const [key, value] of Object.entries(GRADLE_PROPERTIES))
      modConfig.modResults.push({ type: 'property', key, value });
    return modConfig;
  });
};
