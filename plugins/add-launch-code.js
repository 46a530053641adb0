const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** Inserts `swiftCode` at the end of the iOS app's launch method. It throws if that is not found. */
module.exports = function addLaunchCode(config, tag, swiftCode) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: swiftCode,
      tag,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
