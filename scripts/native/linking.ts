import {readdirSync} from 'node:fs';
import {differences, findAll, reactNative, read} from './support';

export type Libraries = Record<
  string,
  {platforms: {ios: object | null; android: {sourceDir: string} | null}}
>;

export const readLibraries = (): Libraries =>
  JSON.parse(reactNative('config')).dependencies;

const hasNativeCode = (name: string): boolean =>
  name !== 'react-native' &&
  readdirSync(`node_modules/${name}`).some(file =>
    /^(android|ios)$|\.podspec$/.test(file),
  );

export function checkLinking(libraries: Libraries): string[] {
  const native = Object.keys(
    JSON.parse(read('package.json')).dependencies,
  ).filter(hasNativeCode);
  return (['android', 'ios'] as const).flatMap(platform =>
    differences(
      `The ${platform} project`,
      Object.keys(libraries).filter(
        name => libraries[name].platforms[platform],
      ),
      native,
    ),
  );
}

/** The command reports a failure in its output, and may still exit with 0. */
export function checkCodegen(scratch: string): string[] {
  const output = reactNative(
    'codegen',
    '--platform',
    'ios',
    '--outputPath',
    scratch,
  );
  return output.split('\n').filter(line => /\berror\b/i.test(line));
}

export function checkOwnModule(): string[] {
  const called = findAll(read('src/devices/nativePhone.ts'), /^ {2}(\w+)\(/gm);
  const kotlin = read(
    'android/app/src/main/java/com/plantertracker/app/PlanterPhoneModule.kt',
  );
  const objectiveC = read('ios/PlanterTracker/PlanterPhone.m');
  return [
    ...differences(
      'PlanterPhoneModule.kt',
      findAll(kotlin, /@ReactMethod.*\s+fun (\w+)/g),
      called,
    ),
    ...differences(
      'PlanterPhone.m',
      findAll(objectiveC, /RCT_EXPORT_\w*METHOD\((\w+)/g),
      called,
    ),
  ];
}

/** An app built with the iOS 27 SDK is stopped at launch without one. */
export function checkScene(): string[] {
  const declared = findAll(
    read('ios/PlanterTracker/AppDelegate.swift'),
    /class (\w+):.*UIWindowSceneDelegate/g,
  );
  const named = findAll(
    read('ios/PlanterTracker/Info.plist'),
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
  );
  return named.some(name => declared.includes(name))
    ? []
    : ['Info.plist names no scene delegate of AppDelegate.swift'];
}
