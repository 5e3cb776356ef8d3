const { CodeGenerator } = require("expo/config-plugins");

/** Puts `lines` above the one that `anchor` finds in a generated file, or throws. `tag` names the block. */
module.exports = (mod, tag, anchor, lines) => {
	mod.modResults.contents = CodeGenerator.mergeContents({
		src: mod.modResults.contents,
		newSrc: lines,
		tag,
		anchor,
		offset: 0,
		comment: "//",
	}).contents;
	return mod;
};
