import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { files } from "./files.js";

const GRANT_READ_URI_PERMISSION = 1;
const LONGEST_NAME = 60;

const toSafeName = text =>
	[...text.replace(/[\\/:*?"<>|%#[\]^\s]+/g, " ").trim()]
		.slice(-LONGEST_NAME)
		.join("")
		.replace(/^\.+/, "") || "file";

// The other app gets a copy under the sender's name; iOS goes by its extension alone.
export const copyForViewing = async (uri, fileName) => {
	const folder = new Directory(Paths.cache, "viewing");
	if (folder.exists) folder.delete();
	folder.create();
	const copy = new File(folder, toSafeName(fileName));
	await new File(uri).copy(copy);
	return copy;
};

export const openFile = async (name, { mime, fileName } = {}) => {
	const copy = await copyForViewing(await files.uri(name), fileName || name);
	const share = () => shareAsync(copy.uri, { mimeType: mime });
	if (Platform.OS !== "android") return share();
	// Android's share sheet only sends, so it is for a file that no app can show.
	await startActivityAsync("android.intent.action.VIEW", {
		data: copy.contentUri,
		type: mime,
		flags: GRANT_READ_URI_PERMISSION,
	}).catch(share);
};
