import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import plist from '@expo/plist';
import { type InfoPlist, IOSConfig } from 'expo/config-plugins';

/** docs/phone-builds.md gives the reason for each. */
const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

export function checkIosProject(projectDirectory: string): void {
  const infoPath = IOSConfig.Paths.getInfoPlistPath(projectDirectory);
  const info = plist.parse(readFileSync(infoPath, 'utf8')) as InfoPlist;
  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  const linkedModules = execSync('npx expo-modules-autolinking resolve --platform apple --json');

  assert.deepEqual(
    {
      usageKeys,
      keysWithDefaultText: usageKeys.filter((key) => !String(info[key]).startsWith('Watchdesk')),
      backgroundModes: info.UIBackgroundModes,
      transportSecurity: { ...(info.NSAppTransportSecurity as object) },
      hasSceneManifest: 'UIApplicationSceneManifest' in info,
      hasBackupExclusion: linkedModules.includes('BackupExclusionSubscriber'),
    },
    {
      usageKeys: EXPECTED_USAGE_KEYS,
      keysWithDefaultText: [],
      backgroundModes: ['location'],
      transportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      hasSceneManifest: true,
      hasBackupExclusion: true,
    },
  );
  console.log(`ios: ${usageKeys.join(', ')}`);
}
