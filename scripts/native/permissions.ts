import {existsSync} from 'node:fs';
import type {Libraries} from './linking';
import {differences, findAll, read} from './support';

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  'WAKE_LOCK',
];

const IOS_PURPOSES = [
  'NSBluetoothAlwaysUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // Never asked for. The App Store wants a text for each permission that a linked library could ask for.
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const IOS_BACKGROUND_MODES = ['bluetooth-central', 'location'];

/** What a manifest asks for, or what it strikes from the manifests merged into it. */
function permissionsIn(path: string, struck: boolean): string[] {
  return findAll(read(path), /<uses-permission\s([^>]*)>/g)
    .filter(attributes => attributes.includes('tools:node="remove"') === struck)
    .flatMap(attributes =>
      findAll(attributes, /android:name="(?:android\.permission\.)?([^"]+)"/g),
    );
}

/** Libraries that Gradle downloads have manifests too, which only a real build can show. */
export function checkAndroidPermissions(libraries: Libraries): string[] {
  const own = 'android/app/src/main/AndroidManifest.xml';
  const allowed = [...ANDROID_PERMISSIONS, ...permissionsIn(own, true)];
  const merged = Object.entries(libraries).flatMap(([name, {platforms}]) =>
    ['AndroidManifest.xml', 'AndroidManifestNew.xml']
      .map(file => `${platforms.android?.sourceDir}/src/main/${file}`)
      .filter(existsSync)
      .flatMap(path => permissionsIn(path, false))
      .filter(permission => !allowed.includes(permission))
      .map(permission => `${name} merges in ${permission}`),
  );
  return [
    ...differences(
      'AndroidManifest.xml',
      permissionsIn(own, false),
      ANDROID_PERMISSIONS,
    ),
    ...merged,
  ];
}

export function checkIosPermissions(): string[] {
  const plist = read('ios/PlanterTracker/Info.plist');
  const [modes = ''] = findAll(
    plist,
    /<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/gs,
  );
  return [
    ...differences(
      'Info.plist',
      findAll(plist, /<key>(\w+UsageDescription)<\/key>\s*<string>[^<]/g),
      IOS_PURPOSES,
    ),
    ...differences(
      'UIBackgroundModes',
      findAll(modes, /<string>([^<]+)/g),
      IOS_BACKGROUND_MODES,
    ),
  ];
}
