module.exports = {
  dependencies: {
    // iOS scans with AVFoundation. This package would link ML Kit, which sends telemetry.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
}
