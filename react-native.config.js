module.exports = {
  dependencies: {
    // iOS reads QR codes by itself, and this package's ML Kit cannot be built for Apple silicon simulators.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
