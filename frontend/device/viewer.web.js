import { files } from "./files.js";

// Downloaded, not opened: a file from someone else must not run as the app's own page.
export const openFile = async (name, { fileName } = {}) => {
	const href = await files.uri(name);
	if (!href) throw new Error("The file is no longer on this device.");
	Object.assign(document.createElement("a"), {
		href,
		download: fileName || name,
	}).click();
};
