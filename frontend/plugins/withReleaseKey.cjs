const { withAppBuildGradle } = require("expo/config-plugins");
const addLines = require("./addLines.cjs");

const SIGN_OR_STOP = `def releaseKey = ["FLEET_KEYSTORE", "FLEET_KEYSTORE_PASSWORD", "FLEET_KEY_ALIAS", "FLEET_KEY_PASSWORD"]
    .collectEntries { name -> [name, findProperty(name) ?: providers.environmentVariable(name).orNull] }
def missingForKey = releaseKey.findAll { !it.value }.keySet().join(", ")
android.buildTypes.release.signingConfig = null
if (!missingForKey) {
    def operator = android.signingConfigs.create("operator")
    operator.storeFile = file(releaseKey.FLEET_KEYSTORE)
    operator.storePassword = releaseKey.FLEET_KEYSTORE_PASSWORD
    operator.keyAlias = releaseKey.FLEET_KEY_ALIAS
    operator.keyPassword = releaseKey.FLEET_KEY_PASSWORD
    android.buildTypes.release.signingConfig = operator
} else if (!findProperty("android.injected.signing.store.file")) {
    tasks.matching { it.name == "preReleaseBuild" }.configureEach {
        doFirst {
            throw new GradleException("A release build needs your own signing key. Set " + missingForKey + ". See docs/phone.md.")
        }
    }
}
`;

// The template signs a release with Android's public debug key. Gradle reads the settings as
// it builds, so that no password is written to android/. Android Studio injects its own key.
module.exports = config =>
	withAppBuildGradle(config, mod =>
		addLines(mod, "release-key", /^dependencies \{/, SIGN_OR_STOP),
	);
