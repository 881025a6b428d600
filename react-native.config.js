module.exports = {
  dependencies: {
    // ML Kit's pod has no arm64 simulator slice. iOS scans with VisionCamera's own object output.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
