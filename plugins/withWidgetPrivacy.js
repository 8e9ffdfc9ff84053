const { writeFileSync } = require('node:fs');
const path = require('node:path');
const plist = require('@expo/plist').default;
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET = 'ExpoWidgetsTarget';
const MANIFEST = 'PrivacyInfo.xcprivacy';

/**
 * Gives the widget extension the app's privacy manifest: Apple wants one in each bundle, and
 * expo-widgets writes none. Plugins run last to first, so this one is listed before it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withWidgetPrivacy(config) {
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const file = path.join(mod.modRequest.platformProjectRoot, TARGET, MANIFEST);
    writeFileSync(file, plist.build(mod.ios.privacyManifests));
    if (project.hasFile(MANIFEST)) return mod;

    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      groupName: TARGET,
      filepath: MANIFEST,
      isBuildFile: true,
    });
    return mod;
  });
};
