// Checks all of the phone builds that can be checked without Xcode or the Android SDK.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {checkBundle} from './native/bundle';
import {
  checkCodegen,
  checkLinking,
  checkOwnModule,
  checkScene,
  readLibraries,
} from './native/linking';
import {
  checkAndroidPermissions,
  checkIosPermissions,
} from './native/permissions';

const scratch = mkdtempSync(join(tmpdir(), 'planter-native-'));
const libraries = readLibraries();

/** Each gives its faults. */
const CHECKS: Record<string, () => string[]> = {
  'Every native library links on both platforms': () => checkLinking(libraries),
  "The libraries' native specs generate": () => checkCodegen(scratch),
  "The app's own module is the same on both platforms": checkOwnModule,
  'iOS has a scene to launch in': checkScene,
  'Android declares the needed permissions and no others': () =>
    checkAndroidPermissions(libraries),
  'iOS declares the needed permissions and no others': checkIosPermissions,
  'The Android release bundle is fit to ship': () =>
    checkBundle('android', scratch),
  'The iOS release bundle is fit to ship': () => checkBundle('ios', scratch),
};

try {
  for (const [claim, check] of Object.entries(CHECKS)) {
    const faults = check();
    console.log(`${faults.length ? 'FAIL' : 'ok  '} ${claim}`);
    for (const fault of faults) {
      console.log(`       ${fault}`);
      process.exitCode = 1;
    }
  }
} finally {
  rmSync(scratch, {recursive: true});
}
