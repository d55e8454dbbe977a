const { AndroidConfig } = require('expo/config-plugins');

/** On Android, AsyncStorage holds 6 MB in all, which twenty children's drawings would outgrow. */
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin([
  { propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '64' },
]);
