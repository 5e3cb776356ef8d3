import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { isStorageFull, throwSaveFailure } from "../utils/words/saveFailure.js";
import { discardCacheCopy } from "./cacheCopy.js";
import { mayOpenPicker } from "./mayOpenPicker.js";
import { askIfOpen } from "./permission.js";

const USUAL_PIXELS = 1600 * 1200;
// A long screenshot or till roll may have more, so that its lines stay wide enough to read.
const READABLE_SIDE = 720;
const MOST_PIXELS = 6_000_000;
const JPEG = { format: SaveFormat.JPEG, compress: 0.7 };
const PICKER = { mediaTypes: ["images"], quality: 1 };
const DENIED = { denied: true };

const scaleFor = ({ width, height }) => {
	const toPixels = pixels => Math.sqrt(pixels / (width * height));
	const readable = Math.min(
		READABLE_SIDE / Math.min(width, height),
		toPixels(MOST_PIXELS),
	);
	return Math.max(toPixels(USUAL_PIXELS), readable);
};

// The picker hands over full-size files, some of them HEIC or with a location inside.
const toSmallJpeg = async uri => {
	const context = ImageManipulator.manipulate(uri);
	const held = [context];
	const render = async () => {
		held.push(await context.renderAsync());
		return held.at(-1);
	};
	try {
		const { width, height } = await render();
		// A JPEG has no transparency. Only a browser has this step: Android's library is mended.
		context.extent?.({ width, height, backgroundColor: "white" });
		const scale = scaleFor({ width, height });
		if (scale < 1) context.resize({ width: Math.round(width * scale) });
		return (await (await render()).saveAsync(JPEG)).uri;
	} catch (cause) {
		if (isStorageFull(cause)) throwSaveFailure(cause);
		throw new Error("This picture cannot be read. Take or pick another.", { cause });
	} finally {
		held.forEach(native => native.release());
	}
};

const toPhoto = async result => {
	const original = result?.assets?.[0]?.uri;
	if (!original) return null;
	const uri = await toSmallJpeg(original);
	discardCacheCopy(original);
	return { uri, fileName: "photo.jpg", mime: "image/jpeg" };
};

export const takePhoto = async () => {
	const { granted } = await askIfOpen(
		ImagePicker.getCameraPermissionsAsync,
		ImagePicker.requestCameraPermissionsAsync,
	);
	if (!granted) return DENIED;
	if (!mayOpenPicker()) return null;
	return ImagePicker.launchCameraAsync(PICKER).then(toPhoto, error =>
		// Up to Android 9, it also asks for storage.
		error.code === "ERR_USER_REJECTED_PERMISSIONS" ? DENIED : Promise.reject(error),
	);
};

export const pickPhoto = async () =>
	mayOpenPicker() ? toPhoto(await ImagePicker.launchImageLibraryAsync(PICKER)) : null;

/** The photo that was being taken when Android ended the app. It comes once. */
export const recoverPhoto = async () =>
	toPhoto(await ImagePicker.getPendingResultAsync());
