import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';

import { AndroidConfig } from 'expo/config-plugins';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

/** docs/phone-builds.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE up to API 28',
];

function listLibraryManifests(): string[] {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8')) as {
    packages: object;
  };
  return Object.keys(packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Merges as Gradle does: the first declaration of a permission decides, and may remove it. */
function mergePermissions(manifests: AndroidConfig.Manifest.AndroidManifest[]): string[] {
  const declarations = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }): typeof $ & { 'android:maxSdkVersion'?: string } => $);
  const declarationsByName = new Map(
    declarations.reverse().map((attributes) => [attributes['android:name'], attributes]),
  );
  return [...declarationsByName]
    .filter(([, attributes]) => attributes['tools:node'] !== 'remove')
    .map(([name, { 'android:maxSdkVersion': maxSdkVersion }]) => {
      const shortName = name.replace('android.permission.', '');
      return maxSdkVersion ? `${shortName} up to API ${maxSdkVersion}` : shortName;
    })
    .sort();
}

async function checkMainActivity(projectDirectory: string) {
  const { contents } = await AndroidConfig.Paths.getMainActivityAsync(projectDirectory);
  assert.match(
    contents,
    /intent\.data = null[^}]*super\.onCreate\(/,
    'MainActivity must clear the link of a restored intent before super.onCreate',
  );
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appManifest = await readAndroidManifestAsync(
    await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory),
  );
  const libraryManifests = await Promise.all(listLibraryManifests().map(readAndroidManifestAsync));
  const permissions = mergePermissions([appManifest, ...libraryManifests]);
  const application = getMainApplicationOrThrow(appManifest).$;

  assert.deepEqual(
    {
      permissions,
      allowBackup: application['android:allowBackup'],
      usesCleartextTraffic: application['android:usesCleartextTraffic'],
    },
    { permissions: EXPECTED_PERMISSIONS, allowBackup: 'false', usesCleartextTraffic: 'false' },
  );
  await checkMainActivity(projectDirectory);
  console.log(`android, with ${libraryManifests.length} libraries: ${permissions.join(', ')}`);
}
