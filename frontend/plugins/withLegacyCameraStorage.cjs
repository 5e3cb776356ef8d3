const { withAndroidManifest } = require("expo/config-plugins");

const WRITE_STORAGE = "android.permission.WRITE_EXTERNAL_STORAGE";
const ANDROID_9 = "28";

// expo-image-picker opens no camera without this up to Android 9. Nothing else needs it.
module.exports = config =>
	withAndroidManifest(config, mod => {
		const permissions = mod.modResults.manifest["uses-permission"];
		const { $ } = permissions.find(({ $ }) => $["android:name"] === WRITE_STORAGE);
		$["android:maxSdkVersion"] = ANDROID_9;
		return mod;
	});
