const fs = require("node:fs");
const path = require("node:path");
const { withSettingsGradle } = require("expo/config-plugins");
const MENDS = require("./androidMends.cjs");
const addLines = require("./addLines.cjs");

/** The mended text of each file. It throws if a library is not the one that its mend was read against. */
const mendedFiles = () =>
	MENDS.map(({ library, version, file, edits }) => {
		const manifest = require.resolve(`${library}/package.json`);
		const where = path.join(path.dirname(manifest), "android/src/main/java", file);
		const text = edits.reduce(
			(source, [fault, mend]) => source.replaceAll(fault, mend),
			fs.readFileSync(where, "utf8"),
		);
		const isMended = edits.every(([, mend]) => text.includes(mend));
		if (require(manifest).version !== version || !isMended)
			throw new Error(
				`${library} is no longer ${version} as published. Check its mend in plugins/androidMends.cjs.`,
			);
		return { where, text };
	});

// Gradle runs this file before each build, so a fresh `npm ci` cannot bring a fault back.
if (require.main === module)
	for (const { where, text } of mendedFiles()) fs.writeFileSync(where, text);

const MEND_BEFORE_BUILD = `providers.exec {
  workingDir(rootDir)
  commandLine("node", "../plugins/${path.basename(__filename)}")
}.result.get().assertNormalExitValue()`;

module.exports = config =>
	withSettingsGradle(config, mod => {
		mendedFiles();
		return addLines(mod, "mended-libraries", /useExpoModules\(\)/, MEND_BEFORE_BUILD);
	});
