const { existsSync } = require('node:fs');
const { join } = require('node:path');

const dependencies = {
  // Its ML Kit pods do not link for the arm64 simulator, and iOS has a barcode decoder of its own.
  'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
};

// Crashlytics adds an Xcode build phase that fails without GoogleService-Info.plist.
if (!existsSync(join(__dirname, 'ios/GoogleService-Info.plist'))) {
  dependencies['@react-native-firebase/crashlytics'] = {
    platforms: { ios: { scriptPhases: [] } },
  };
}

module.exports = { dependencies };
