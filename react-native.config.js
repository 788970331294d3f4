const { existsSync } = require('node:fs');
const { join } = require('node:path');

const hasIosFirebaseConfig = existsSync(
  join(__dirname, 'ios/GoogleService-Info.plist'),
);

// Crashlytics adds an Xcode build phase that fails without GoogleService-Info.plist.
const withoutCrashlyticsBuildPhase = {
  '@react-native-firebase/crashlytics': {
    platforms: { ios: { scriptPhases: [] } },
  },
};

module.exports = {
  dependencies: hasIosFirebaseConfig ? {} : withoutCrashlyticsBuildPhase,
};
