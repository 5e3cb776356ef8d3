import { retry, withTimeout } from "es-toolkit";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { SHRINKING_STEPS } from "../../contract/proof/receiptPictures.js";
import { discardCacheCopy } from "./cacheCopy.js";
import { files } from "./files.js";
import { A4 } from "./paper.js";
import { copyForViewing } from "./viewer.js";

const PNG_IN_BASE64 = "iVBOR";
const PRINT_MS = 15_000;

const smallerCopy = async (uri, { scale, compress }) => {
	const context = ImageManipulator.manipulate(uri);
	const whole = await context.renderAsync();
	const image = await context
		.resize({ width: Math.round(whole.width * scale) })
		.renderAsync();
	const copy = await image.saveAsync({ format: SaveFormat.JPEG, compress });
	[context, whole, image].forEach(native => native.release());
	return new File(copy.uri);
};

/** A kept picture as a page's `src`, shrunk towards `mostBytes`. The print views load no local files. */
export const pictureSource = async (name, mostBytes) => {
	const uri = await files.uri(name);
	let file = new File(uri);
	for (const step of SHRINKING_STEPS) {
		if (file.size <= mostBytes) break;
		discardCacheCopy(file.uri);
		file = await smallerCopy(uri, step);
	}
	const base64 = await file.base64();
	discardCacheCopy(file.uri);
	return `data:image/${base64.startsWith(PNG_IN_BASE64) ? "png" : "jpeg"};base64,${base64}`;
};

// The library never answers if the system drops its unseen web view. Each call makes a new one.
const printToFile = html =>
	retry(() => withTimeout(() => printToFileAsync({ html, ...A4 }), PRINT_MS), 1);

export const shareAsPdf = async (html, title) => {
	const { uri } = await printToFile(html);
	const copy = await copyForViewing(uri, `${title}.pdf`);
	discardCacheCopy(uri);
	await shareAsync(copy.uri, {
		mimeType: "application/pdf",
		UTI: "com.adobe.pdf",
		dialogTitle: title,
	});
};
