const plist = require('@expo/plist').default;
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const TARGET = 'ExpoWidgetsTarget';
const MANIFEST = 'PrivacyInfo.xcprivacy';

/**
 * The widget extension reads UserDefaults and links React Native, so it declares what the app does.
 * Plugins run last to first, so this one is listed before expo-widgets, which makes the target.
 */
module.exports = function withWidgetPrivacyManifest(config) {
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    writeFileSync(
      path.join(mod.modRequest.platformProjectRoot, TARGET, MANIFEST),
      plist.build(config.ios.privacyManifests),
    );

    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
    if (!target.buildPhases.some(({ comment }) => comment === 'Resources')) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: MANIFEST,
      groupName: TARGET,
      project,
      isBuildFile: true,
      targetUuid,
    });
    return mod;
  });
};
