import expo from "eslint-config-expo/flat.js";
import globals from "globals";
import { hermesRules, throwingImports } from "./lint/phoneRules.js";
import { hashImportGraph } from "./lint/importGraph.js";
import { layerZones } from "./lint/layers.js";
import { noCycle } from "./lint/noCycle.js";

const TESTS = ["**/tests/**"];
const withoutUi = {
	group: ["react", "react-redux", "react-native*", "@react-native*/*", "expo*"],
	message: "This folder runs without React and without the phone's libraries.",
};

export default [
	{ ignores: ["frontend/{dist,android,ios,.expo}/", "data/", "examples/*/app/"] },
	...expo,
	{
		languageOptions: { ecmaVersion: "latest" },
		plugins: { local: { rules: { "no-cycle": noCycle } } },
		settings: { importGraph: hashImportGraph(import.meta.dirname) },
		rules: {
			"no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
			"prefer-const": "error",
			"local/no-cycle": "error",
			"import/named": "error",
			"import/default": "error",
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
		},
	},
	{
		files: ["{contract,desk,backend,frontend}/**/*.js"],
		ignores: TESTS,
		rules: { "import/no-restricted-paths": ["error", { zones: layerZones }] },
	},
	{
		files: ["{contract,desk,frontend}/**/*.js"],
		ignores: [...TESTS, "**/*.web.js"],
		rules: {
			...hermesRules,
			"no-restricted-imports": [
				"error",
				{ paths: throwingImports, patterns: ["node:*"] },
			],
		},
	},
	{
		files: ["{contract,desk}/**/*.js", "frontend/{store,sync,utils}/**/*.js"],
		ignores: TESTS,
		rules: {
			"no-restricted-imports": [
				"error",
				{ patterns: [withoutUi, { group: ["node:*"] }] },
			],
		},
	},
	{
		files: ["{backend,bench,checker,e2e,lint,scripts}/**", "**/*.cjs", ...TESTS],
		languageOptions: { globals: globals.node },
	},
	{
		// The benchmark installs these itself, so a fresh clone lacks them.
		files: ["bench/outbox/contenders/**"],
		rules: {
			"import/no-unresolved": ["error", { ignore: ["^@(redux-offline|tanstack)/"] }],
		},
	},
	{ files: ["frontend/tests/**"], languageOptions: { globals: globals.jest } },
];
