const { withAppBuildGradle } = require('expo/config-plugins');

const EXCLUSIONS = `
// Added by plugins/withoutMp3Codecs.js
configurations.configureEach {
    exclude group: 'com.github.kaushik-naik', module: 'TAndroidLame'
    exclude group: 'javazoom', module: 'jlayer'
}
`;

/**
 * Keeps react-native-compressor's LGPL audio codecs out of the Android app. The library still
 * compiles against them, and only its `Audio.compress` loads their classes.
 */
module.exports = function withoutMp3Codecs(config) {
  return withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(EXCLUSIONS)) {
      modConfig.modResults.contents += EXCLUSIONS;
    }
    return modConfig;
  });
};
