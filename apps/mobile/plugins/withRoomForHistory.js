const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;

/** On Android, AsyncStorage stops at 6 MB, too little for years of sets and their images. */
module.exports = function withRoomForHistory(config) {
  return withGradleProperties(config, (gradle) => {
    updateAndroidBuildProperty(gradle.modResults, 'AsyncStorage_db_size_in_MB', '1024');
    return gradle;
  });
};
