import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { PRO_PRODUCT_ID } from '../src/services/billing/storeKitBilling';
import { WIDGET_KINDS } from '../src/widgets/snapshot';
import { expo, scratchFolder } from './expo';

// Prebuilds in a copy, so that a developer's own ios/ folder is left alone.
const copy = scratchFolder();
for (const part of ['app.json', 'package.json', 'plugins', 'modules', 'src/assets']) {
  cpSync(part, path.join(copy, part), { recursive: true });
}
symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'));
expo('prebuild', copy, '--platform', 'ios', '--no-install');

const read = (file: string): string => readFileSync(path.join(copy, 'ios', file), 'utf8');
const readPlist = (file: string): Record<string, unknown> => ({
  ...(plist.parse(read(file)) as object),
});

const appGroup = { 'com.apple.security.application-groups': ['group.app.roomfold'] };
assert.deepEqual(readPlist('Roomfold/Roomfold.entitlements'), {
  'com.apple.developer.homekit': true,
  ...appGroup,
});
assert.deepEqual(readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), appGroup);

const info = readPlist('Roomfold/Info.plist');
assert.deepEqual(
  Object.keys(info)
    .filter((key) => /UsageDescription|LiveActivities/.test(key))
    .sort(),
  [
    'NSHomeKitUsageDescription',
    // The development client's. Its own build phase strips it from a release.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ],
);
assert.match(String(info.NSHomeKitUsageDescription), /^Roomfold /);
assert.match(String(info.NSPhotoLibraryUsageDescription), /^Roomfold /);
assert.ok(info.UIApplicationSceneManifest, 'Without scenes, a build for iOS 27 crashes at launch.');

const project = read('Roomfold.xcodeproj/project.pbxproj');
assert.match(project, /ExpoWidgetsTarget\.appex in Embed Foundation Extensions/);
for (const kind of WIDGET_KINDS)
  assert.ok(read('ExpoWidgetsTarget/index.swift').includes(`${kind}()`), kind);

assert.equal(project.match(/PrivacyInfo\.xcprivacy in Resources \*\/,/g)?.length, 2);
for (const target of ['Roomfold', 'ExpoWidgetsTarget']) {
  const manifest = readPlist(`${target}/PrivacyInfo.xcprivacy`);
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  assert.match(JSON.stringify(manifest.NSPrivacyAccessedAPITypes), /1C8F\.1/);
}

assert.ok(
  readFileSync('modules/roomfold-store/Roomfold.storekit', 'utf8').includes(`"${PRO_PRODUCT_ID}"`),
);
console.log('The iOS project has the right entitlements, permissions, widgets and manifests.');
