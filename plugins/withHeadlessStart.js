const { IOSConfig } = require('expo/config-plugins');
const { readFileSync } = require('node:fs');

/** The file goes in the app's own target, the only one that can see its AppDelegate. */
module.exports = function withHeadlessStart(config) {
  return IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: 'HeadlessStart.swift',
    contents: readFileSync(require.resolve('./HeadlessStart.swift'), 'utf8'),
    overwrite: true,
  });
};
