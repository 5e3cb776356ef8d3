const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

/** Adds Swift to the app delegate's launch, once `factory` exists. `tag` names the block. */
module.exports = (config, tag, swift) =>
	withAppDelegate(config, mod => {
		mod.modResults.contents = CodeGenerator.mergeContents({
			src: mod.modResults.contents,
			newSrc: swift,
			tag,
			anchor: /reactNativeDelegate = delegate/,
			offset: 0,
			comment: "//",
		}).contents;
		return mod;
	});
