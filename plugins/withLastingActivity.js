const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const CHANGES = ['fontScale', 'density', 'smallestScreenSize'];

/**
 * Android recreates the activity for a new text size or display size, and expo-av then stays paused
 * for good. This has the running activity take those changes itself.
 */
module.exports = function withLastingActivity(config) {
  return withAndroidManifest(config, (mod) => {
    const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const taken = $['android:configChanges'].split('|');
    $['android:configChanges'] = [...new Set([...taken, ...CHANGES])].join('|');
    return mod;
  });
};
