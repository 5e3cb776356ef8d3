import { setImmediate as nextTurn } from "node:timers/promises";
import {
	codedError,
	IS_ANDROID,
	nativeCall,
	never,
	presentSystemScreen,
	world,
} from "../hardware.js";

const { run } = world;
const RENDER_MS = 50;

const open = (app, entry) => {
	if (app === "share") presentSystemScreen("The share sheet");
	if (world.hardware.missingApps.includes(app)) throw new Error(`No app can open ${app}`);
	world.hardware.opened.push(entry);
};

// On Android these answer only once the driver is back. As mended, they refuse no later call.
const forResult = start =>
	nativeCall(run, async (...args) => {
		start(...args);
		await (IS_ANDROID && world.hardware.losesResults ? never() : nextTurn());
	});

const contentOf = uri => {
	const content = world.hardware.files.get(uri);
	if (!content) throw new Error(`${uri} is not a local file`);
	return content;
};

export const speech = {
	speak: text => void (run.isAlive && world.hardware.spoken.push(text)),
	stop: nativeCall(run, () => {}),
};

export const haptics = {
	NotificationFeedbackType: { Success: "success", Warning: "warning" },
	notificationAsync: nativeCall(run, type => void world.hardware.vibrated.push(type)),
};

export const print = {
	// The "PDF" holds what the print view was given. That view loads no local files.
	printToFileAsync: nativeCall(run, async options => {
		await new Promise(resolve => setTimeout(resolve, RENDER_MS));
		if (/src="(?!data:)/.test(options.html)) throw new Error("The page names a file.");
		const uri = `${world.hardware.container}cache/Print/page.pdf`;
		world.hardware.files.set(uri, Buffer.from(JSON.stringify(options)));
		return { uri, numberOfPages: 1 };
	}),

	printAsync: nativeCall(run, ({ html }) => {
		presentSystemScreen("The print dialogue");
		world.hardware.printed.push(html);
		if (world.hardware.cancelsPrint && !IS_ANDROID) {
			throw codedError("ERR_PRINT_INCOMPLETE", "Printing did not complete");
		}
	}),
};

export const sharing = {
	shareAsync: forResult((uri, { mimeType }) =>
		open("share", {
			kind: "file",
			via: "share",
			uri,
			mime: mimeType,
			content: contentOf(uri),
		}),
	),
};

export const intentLauncher = {
	startActivityAsync: forResult((_action, { data, type, flags }) => {
		if (!data.startsWith("content://") || !(flags & 1))
			throw new Error("The viewer may not read it.");
		const uri = data.replace("content://", "file://");
		open("viewer", {
			kind: "file",
			via: "viewer",
			uri,
			mime: type,
			content: contentOf(uri),
		});
	}),
};

export const linking = {
	openURL: nativeCall(run, url => open(url.split(":")[0], { kind: "url", url })),
	openSettings: nativeCall(run, () => open("settings", { kind: "settings" })),
	sendIntent: nativeCall(run, action => {
		if (!IS_ANDROID) throw new Error("Unsupported");
		open("settings", { kind: "intent", action });
	}),
	getInitialURL: async () => null,
	addEventListener: () => ({ remove: () => {} }),
};

export const share = {
	share: nativeCall(run, content => {
		open("share", { kind: "share", ...content });
		return { action: "sharedAction" };
	}),
};
