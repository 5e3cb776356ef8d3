const { AndroidConfig } = require("expo/config-plugins");

// Android's default, 6 MB, is less than three weeks of unsent positions.
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin([
	{ propName: "AsyncStorage_db_size_in_MB", propValueGetter: () => "200" },
]);
