const { withAppDelegate } = require("expo/config-plugins");
const addLines = require("./addLines.cjs");

/** Adds Swift to the app delegate's launch, once `factory` exists. */
module.exports = (config, tag, swift) =>
	withAppDelegate(config, mod =>
		addLines(mod, tag, /reactNativeDelegate = delegate/, swift),
	);
