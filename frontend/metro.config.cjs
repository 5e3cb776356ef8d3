const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

const isOurs = file => !/^\.\.|node_modules/.test(path.relative(__dirname, file));

// Metro looks for a `.web.js` twin only when an import has no extension.
config.resolver.resolveRequest = (context, name, platform) => {
	const mayHaveTwin = name.startsWith(".") && isOurs(context.originModulePath);
	const request = mayHaveTwin ? name.replace(/\.js$/, "") : name;
	return context.resolveRequest(context, request, platform);
};

config.resolver.assetExts.push("wasm");

// Settings are written into the code, so one build must not reuse another's.
config.cacheVersion = JSON.stringify(
	Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_")),
);

module.exports = config;
