import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { discardCacheCopy } from "./cacheCopy.js";
import { files } from "./files.js";
import { oneAtATime } from "./oneAtATime.js";
import { A4 } from "./paper.js";
import { copyForViewing } from "./viewer.js";

const PNG_IN_BASE64 = "iVBOR";

/** A kept picture as a page's `src`. The print views load no local files. */
export const pictureSource = async name => {
	const base64 = await new File(await files.uri(name)).base64();
	return `data:image/${base64.startsWith(PNG_IN_BASE64) ? "png" : "jpeg"};base64,${base64}`;
};

export const shareAsPdf = oneAtATime(async (html, title) => {
	const { uri } = await printToFileAsync({ html, ...A4 });
	const copy = await copyForViewing(uri, `${title}.pdf`);
	discardCacheCopy(uri);
	await shareAsync(copy.uri, {
		mimeType: "application/pdf",
		UTI: "com.adobe.pdf",
		dialogTitle: title,
	});
});
