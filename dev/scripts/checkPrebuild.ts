import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import appConfig from '@/app.json';
import { WIDGET_NAME } from '@/widgets/widgetStyle';

import { REPOSITORY_ROOT, runCommand, runExpo } from './runCommand';

const COPIED_PATHS = ['app.json', 'package.json', 'assets', 'plugins'];
const ANDROID_SOURCES = 'android/app/src/main';
const ANDROID_MANIFEST = `${ANDROID_SOURCES}/AndroidManifest.xml`;
const APP_GROUP_PATTERN = /application-groups<\/key>\s*<array>\s*<string>group\.app\.armband</;

/** What is checked, the generated file and the pattern that it must match. */
const EXPECTED_CONTENTS: [description: string, filePath: string, pattern: RegExp][] = [
  ['iOS widget target', 'ios/Armband.xcodeproj/project.pbxproj', /product-type\.app-extension/],
  ['iOS widget pods', 'ios/Podfile', /target ["']ExpoWidgetsTarget["']/],
  [
    'iOS widget sizes',
    `ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`,
    /\[\.systemSmall, \.systemMedium, \.systemLarge\]/,
  ],
  ['app group of the app', 'ios/Armband/Armband.entitlements', APP_GROUP_PATTERN],
  [
    'app group of the widget',
    'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements',
    APP_GROUP_PATTERN,
  ],
  [
    'iOS background mode',
    'ios/Armband/Info.plist',
    /UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>processing</,
  ],
  ['iOS background task', 'ios/Armband/Info.plist', /backgroundtask\.processing/],
  [
    'Android widget receiver',
    ANDROID_MANIFEST,
    new RegExp(`<receiver android:name="\\.widget\\.${WIDGET_NAME}"`),
  ],
  [
    'Android widget class',
    `${ANDROID_SOURCES}/java/app/armband/widget/${WIDGET_NAME}.java`,
    /extends RNWidgetProvider/,
  ],
  [
    'Android widget update period',
    `${ANDROID_SOURCES}/res/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`,
    /updatePeriodMillis="1800000"/,
  ],
  ['Android backup is off', ANDROID_MANIFEST, /android:allowBackup="false"/],
  ['left-to-right layout', ANDROID_MANIFEST, /android:supportsRtl="false"/],
  ['iOS privacy manifest covers the app group', 'ios/Armband/PrivacyInfo.xcprivacy', /1C8F\.1/],
  ['deep link scheme', ANDROID_MANIFEST, /android:scheme="armband"/],
];

/** The app's own manifest. Gradle later merges in those of the libraries. */
const EXPECTED_ANDROID_PERMISSIONS = {
  requested: ['android.permission.INTERNET', 'android.permission.VIBRATE'],
  removed: [...appConfig.expo.android.blockedPermissions].sort(),
};

function listAndroidPermissions(manifest: string): typeof EXPECTED_ANDROID_PERMISSIONS {
  const permissions: typeof EXPECTED_ANDROID_PERMISSIONS = { requested: [], removed: [] };
  for (const [element, name = ''] of manifest.matchAll(
    /<uses-permission android:name="([^"]+)"[^>]*>/g,
  )) {
    permissions[element.includes('tools:node="remove"') ? 'removed' : 'requested'].push(name);
  }
  return { requested: permissions.requested.sort(), removed: permissions.removed.sort() };
}

function checkProjects(projectDirectory: string): void {
  const readText = (filePath: string): string =>
    readFileSync(path.join(projectDirectory, filePath), 'utf8');
  for (const [description, filePath, pattern] of EXPECTED_CONTENTS) {
    assert.match(
      readText(filePath),
      pattern,
      `${description}: ${filePath} does not match ${pattern}`,
    );
    console.log(`ok: ${description}`);
  }
  assert.deepEqual(
    listAndroidPermissions(readText(ANDROID_MANIFEST)),
    EXPECTED_ANDROID_PERMISSIONS,
  );
  console.log('ok: Android permissions');
  assert.deepEqual(readText('ios/Armband/Info.plist').match(/\w+UsageDescription/g) ?? [], []);
  console.log('ok: no iOS usage descriptions');
  assert.doesNotMatch(readText('ios/Armband/Armband.entitlements'), /aps-environment/);
  assert.doesNotMatch(readText('ios/Armband/Info.plist'), /LiveActivities/);
  console.log('ok: no push or Live Activities capability');
}

/** Generates both native projects in a temporary directory, without a platform SDK. */
async function checkPrebuild(): Promise<number> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'armband-prebuild-'));
  try {
    for (const name of COPIED_PATHS) {
      cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
        recursive: true,
      });
    }
    symlinkSync(
      path.join(REPOSITORY_ROOT, 'node_modules'),
      path.join(projectDirectory, 'node_modules'),
    );
    // The Android widget plugin writes its files relative to the working directory.
    const exitCode = await runExpo(['prebuild', '--no-install'], { CI: '1' }, projectDirectory);
    if (exitCode === 0) checkProjects(projectDirectory);
    return exitCode;
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

runCommand(checkPrebuild);
