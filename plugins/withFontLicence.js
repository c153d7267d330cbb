const { IOSConfig, withXcodeProject } = require('expo/config-plugins');
const path = require('node:path');

const LICENCE = require.resolve('@expo-google-fonts/rubik/LICENSE_FONT');

/** The Open Font License asks that its text travels with every copy of Rubik. */
module.exports = function withFontLicence(config) {
  return withXcodeProject(config, (mod) => {
    IOSConfig.XcodeUtils.ensureGroupRecursively(mod.modResults, 'Resources');
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: path.relative(mod.modRequest.platformProjectRoot, LICENCE),
      groupName: 'Resources',
      project: mod.modResults,
      isBuildFile: true,
    });
    return mod;
  });
};
