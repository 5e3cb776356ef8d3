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
		...[
			"crypto",
			"Temporal",
			"Buffer",
			"document",
			"localStorage",
			"sessionStorage",
			"indexedDB",
		].map(name => ({
			name,
			message: notInHermes,
		})),
		{
			name: "File",
			message: "Import File from expo-file-system; the global is another.",
		},
		{
			name: "fetch",
			message: "Expo's fetch cannot upload a file by its URI. Use the dispatch API.",
		},
		{ name: "parseFloat", message: 'It reads "12,5" as 12. Use readNumber.' },
	],
	"no-restricted-syntax": [
		"error",
		{
			selector:
				"Property[key.name='signDisplay'], Property[key.name='notation'][value.value='compact']",
			message: "On iOS, Hermes's NumberFormat lacks this.",
		},
		{
			selector:
				"NewExpression[callee.name='TextDecoder'] > Literal:not([value=/^utf-?8$/i])",
			message: "The phones' TextDecoder throws for anything but UTF-8.",
		},
		{
			selector:
				"MemberExpression[property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes)$/]",
			message: "After a border, Date keeps the old zone. Use contract/words/zones.js.",
		},
		{
			selector:
				"MemberExpression[property.name=/^(canOpenURL|launchScanner|scanFromURLAsync)$/]",
			message: "This rejects on some phones. See device/links.js and device/Scanner.js.",
		},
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
		allowImportNames: ["File", "FileMode", "Directory", "Paths"],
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
		name: "expo-camera",
		allowImportNames: ["Camera", "CameraView"],
		message: "Its permission functions are not top-level exports. Use device/Scanner.js.",
	},
	{
		name: "@rnmapbox/maps",
		message: "Importing it is fatal without its native half. Use device/MapboxMap.js.",
	},
	{
		name: "react-native",
		importNames: ["Alert", "Modal"],
		message:
			"Alert's prompt does nothing on Android; for Modal, see device/Overlay.js. Use a Sheet.",
	},
];
