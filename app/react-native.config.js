module.exports = {
	dependencies: {
		// It brings ML Kit, which on iOS sends metrics to Google and does not build for the simulator.
		'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
	},
}
