const { existsSync } = require('node:fs');
const { join } = require('node:path');

const hasFirebaseFiles = ['google-services.json', 'GoogleService-Info.plist'].every((file) =>
  existsSync(join(__dirname, file)),
);
const unlinked = { platforms: { ios: null, android: null } };

// Firebase's native modules fail at launch without their configuration files.
module.exports = {
  dependencies: hasFirebaseFiles
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
