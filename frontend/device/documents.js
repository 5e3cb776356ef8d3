import { getDocumentAsync } from "expo-document-picker";
import { oneAtATime } from "./oneAtATime.js";

export const pickDocument = oneAtATime(async () => {
	const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
	if (!assets?.length) return null;
	const [{ uri, name, mimeType }] = assets;
	return { uri, name, mime: mimeType || "application/octet-stream" };
});
