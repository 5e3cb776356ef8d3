const path = require("node:path");

const PUBLISHED_AS_MODULES = [
	"react-native",
	"@react-native",
	"expo",
	"@expo",
	"@googlemaps",
	"@react-navigation",
	"standard-navigation",
	"react-redux",
	"@reduxjs",
	"immer",
	"suncalc",
	"p-limit",
	"yocto-queue",
];

const double = name => path.join(__dirname, "tests/doubles", name);
const support = name => path.join(__dirname, "tests/phone/support", name);
const inPackage = (name, file) =>
	path.join(path.dirname(require.resolve(`${name}/package.json`)), file);

const project = platform => {
	const preset = require(`jest-expo/${platform}/jest-preset`);
	const [, babelOptions] = preset.transform["\\.[jt]sx?$"];
	const { watchPlugins, ...settings } = preset;
	return {
		...settings,
		displayName: platform,
		rootDir: __dirname,
		roots: ["<rootDir>/tests/phone"],
		testMatch: ["**/*.test.js"],
		transform: {
			...preset.transform,
			"\\.[jt]sx?$": [
				support("compileOnce.cjs"),
				{
					...babelOptions,
					// As Metro. With no engine, Babel also rewrites syntax that today's Hermes has.
					caller: {
						...babelOptions.caller,
						engine: "hermes",
						supportsReactCompiler: true,
					},
					configFile: path.join(__dirname, "babel.config.cjs"),
				},
			],
		},
		transformIgnorePatterns: [`/node_modules/(?!${PUBLISHED_AS_MODULES.join("|")})`],
		moduleNameMapper: {
			...preset.moduleNameMapper,
			// This build has the app's XHR adapter, and Node's for a test's own dispatcher.
			"^axios$": inPackage("axios", "dist/node/axios.cjs"),
			"^d3-array$": path.join(path.dirname(require.resolve("d3-array")), "d3-array.js"),
			"^tus-js-client$": inPackage("tus-js-client", "lib.es5/browser/index.js"),
			// What Metro picks for socket.io on a phone: XMLHttpRequest and WebSocket.
			"^(\\.{1,2}/(?:transports/)?(?:globals|polling-xhr|websocket))\\.node\\.js$":
				"$1.js",
		},
		runtime: support("keepLibraries.cjs"),
		setupFiles: [double("keepNodeGlobals.js"), ...preset.setupFiles],
		setupFilesAfterEnv: [double("install.js")],
	};
};

module.exports = {
	projects: ["ios", "android"].map(project),
	maxWorkers: "100%",
	// On a fresh machine, a file's first test also waits for Babel to compile the app.
	testTimeout: 480_000,
};
