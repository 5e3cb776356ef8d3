const notInHermes = "The phones' JavaScript engine, Hermes, lacks this.";

const MISSING_MEMBERS = {
	Object: ["groupBy"],
	Map: ["groupBy"],
	Array: ["fromAsync"],
	Intl: ["RelativeTimeFormat", "PluralRules", "ListFormat", "DisplayNames", "Segmenter"],
	globalThis: ["crypto", "Temporal"],
};

export const hermesRules = {
	"no-restricted-globals": [
		"error",
		...["crypto", "Temporal", "Buffer", "document", "localStorage"].map(name => ({
			name,
			message: notInHermes,
		})),
		{
			name: "File",
			message: "Import File from expo-file-system; the global is another.",
		},
		{ name: "parseFloat", message: 'It reads "12,5" as 12. Use readNumber.' },
	],
	"no-restricted-properties": [
		"error",
		...["toSorted", "formatToParts"].map(property => ({
			property,
			message: notInHermes,
		})),
		...Object.entries(MISSING_MEMBERS).flatMap(([object, properties]) =>
			properties.map(property => ({ object, property, message: notInHermes })),
		),
	],
};

export const throwingImports = [
	{
		name: "expo-file-system",
		allowImportNames: ["File", "Directory", "Paths"],
		message: "Its older functions are still exported, and throw when called.",
	},
	{
		name: "expo-location",
		importNames: ["getBackgroundPermissionsAsync", "requestBackgroundPermissionsAsync"],
		message: "These throw on Android, since the app does not ask for all-time location.",
	},
	{
		name: "expo-notifications",
		importNames: ["getExpoPushTokenAsync", "getDevicePushTokenAsync"],
		message: "The app uses no push vendor.",
	},
	{
		name: "react-native",
		importNames: ["Alert"],
		message: "Its prompt does nothing on Android. Use a Sheet.",
	},
];
