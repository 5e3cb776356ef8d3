const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";
// Android's default, 6 MB, is less than three weeks of unsent positions.
const MEGABYTES = 200;

module.exports = config =>
	withGradleProperties(config, mod => {
		mod.modResults = [
			...mod.modResults.filter(({ key }) => key !== KEY),
			{ type: "property", key: KEY, value: String(MEGABYTES) },
		];
		return mod;
	});
