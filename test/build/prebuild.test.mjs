import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { npx, temporaryFolder } from './run.mjs';

const { IOSConfig } = configPlugins;

// In a copy, so that a developer's own ios/ is left alone.
const copy = temporaryFolder();
for (const input of ['package.json', 'app.json', 'app.config.ts', 'assets', 'plugins', 'src']) {
  cpSync(input, path.join(copy, input), { recursive: true });
}
symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'));
npx(['expo', 'prebuild', '--platform', 'ios', '--no-install'], copy);

const read = (file) => readFileSync(path.join(copy, 'ios', file), 'utf8');
const readPlist = (file) => plist.default.parse(read(file));
const info = readPlist('GoOClock/Info.plist');
const project = read('GoOClock.xcodeproj/project.pbxproj');

test('the widget extension hosts the Live Activity', () => {
  assert.match(project, /ExpoWidgetsTarget\.appex/);
  assert.match(read('ExpoWidgetsTarget/index.swift'), /WidgetLiveActivity\(\)/);
});

test('Live Activities are declared', () => {
  assert.equal(info.NSSupportsLiveActivities, true);
});

test('the background modes are the refresh, the idle task and location', () => {
  assert.deepEqual(info.UIBackgroundModes.sort(), ['fetch', 'location', 'processing']);
});

test('both kinds of wake have a permitted identifier', () => {
  const swift = readFileSync('modules/apple-services/ios/DepartureRefresh.swift', 'utf8');

  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    swift.match(/refreshIdentifier = "(.+)"/)[1],
    'com.expo.modules.backgroundtask.processing',
  ]);
});

test('the app’s own target can start React with no screen', () => {
  assert.match(project, /HeadlessStart\.swift in Sources/);
  assert.match(
    read('GoOClock/AppDelegate.swift'),
    /var reactNativeFactory: RCTReactNativeFactory\?/,
  );
});

test('the app has a scene manifest', () => {
  assert.ok(info.UIApplicationSceneManifest.UISceneConfigurations);
});

test('the entitlements are time-sensitive alerts and the widget’s group, with no push', () => {
  assert.deepEqual(Object.keys(readPlist('GoOClock/GoOClock.entitlements')).sort(), [
    'com.apple.developer.usernotifications.time-sensitive',
    'com.apple.security.application-groups',
  ]);
});

test('location while in use is the only permission declared for the app’s own sake', () => {
  assert.deepEqual(
    Object.keys(info)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    [
      'NSLocalNetworkUsageDescription', // expo-dev-client's, which it strips from release builds.
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription', // Never requested: see app.config.ts.
    ],
  );
});

test('the location prompt is in all 36 languages', () => {
  assert.equal(info.CFBundleLocalizations.length, 36);
  for (const language of info.CFBundleLocalizations) {
    assert.match(
      read(`GoOClock/Supporting/${language}.lproj/InfoPlist.strings`),
      /^"?NSLocationWhenInUseUsageDescription"? = "[^"]+";$/,
    );
  }
});

test('the privacy manifest declares no tracking and no collected data', () => {
  const manifest = readPlist('GoOClock/PrivacyInfo.xcprivacy');

  assert.deepEqual([manifest.NSPrivacyTracking, manifest.NSPrivacyCollectedDataTypes], [false, []]);
});

test('Rubik ships in one weight, with its licence', () => {
  assert.deepEqual(info.UIAppFonts, ['Rubik_600SemiBold.ttf']);
  assert.match(project, /LICENSE_FONT in Resources/);
});

test('the app may ask whether Google Maps and Waze are installed', () => {
  assert.deepEqual(info.LSApplicationQueriesSchemes, ['comgooglemaps', 'waze']);
});

test('the widget extension’s privacy manifest gives its reason for reading UserDefaults', () => {
  const [userDefaults] = readPlist(
    'ExpoWidgetsTarget/PrivacyInfo.xcprivacy',
  ).NSPrivacyAccessedAPITypes;

  assert.ok(userDefaults.NSPrivacyAccessedAPITypeReasons.includes('1C8F.1'));
});

test('the app and the widget extension each ship one privacy manifest', () => {
  const xcode = IOSConfig.XcodeUtils.getPbxproj(copy);

  for (const name of ['GoOClock', 'ExpoWidgetsTarget']) {
    const [, target] = IOSConfig.Target.findNativeTargetByName(xcode, name);
    const { value } = target.buildPhases.find(({ comment }) => comment === 'Resources');
    const { files } = xcode.hash.project.objects.PBXResourcesBuildPhase[value];

    assert.equal(files.filter(({ comment }) => comment.startsWith('PrivacyInfo')).length, 1, name);
  }
});
