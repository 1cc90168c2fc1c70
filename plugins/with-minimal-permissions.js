/** Narrows what libraries request. It is first in app.json, because mods run in reverse order. */

const { withAndroidManifest, withInfoPlist, withPlugins } = require('expo/config-plugins');

/** expo-image-picker opens the camera only with this permission up to Android 9 (API 28). */
function withLegacyStoragePermission(config) {
  return withAndroidManifest(config, (modConfig) => {
    const permission = modConfig.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    permission.$['android:maxSdkVersion'] = '28';
    return modConfig;
  });
}

/** expo-task-manager adds `fetch`, which the location task does not use. */
function withLocationBackgroundModeOnly(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['location'];
    return modConfig;
  });
}

module.exports = (config) =>
  withPlugins(config, [withLegacyStoragePermission, withLocationBackgroundModeOnly]);
