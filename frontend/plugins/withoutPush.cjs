const { withEntitlementsPlist } = require("expo/config-plugins");

// expo-notifications always adds the push entitlement, and the app's alerts are local.
// Plugins run last to first, so this one stands before it in app.json.
module.exports = config =>
	withEntitlementsPlist(config, mod => {
		delete mod.modResults["aps-environment"];
		return mod;
	});
