import { getDocumentAsync } from "expo-document-picker";

export const pickDocument = async () => {
	const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
	if (!assets?.length) return null;
	const [{ uri, name, mimeType }] = assets;
	return { uri, fileName: name, mime: mimeType || "application/octet-stream" };
};
