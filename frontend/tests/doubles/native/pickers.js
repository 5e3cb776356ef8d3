import { randomUUID } from "node:crypto";
import {
	askPermission,
	IS_ANDROID,
	nativeCall,
	never,
	presentSystemScreen,
	readPermission,
	world,
} from "../hardware.js";
import { readPicture, writePicture } from "../pictures.js";

const { run } = world;
const CANCELLED = { canceled: true, assets: null };

const putInCache = (bytes, extension) => {
	const uri = `${world.hardware.container}cache/${randomUUID()}.${extension}`;
	world.hardware.files.set(uri, Buffer.from(bytes));
	return uri;
};

const picked = asset => ({ canceled: false, assets: [asset] });

const toPhotoResult = photo => {
	if (!photo) return CANCELLED;
	if (photo.staysOpen) return never();
	return picked({
		uri: putInCache(photo.bytes ?? writePicture(photo), "heic"),
		mimeType: "image/heic",
	});
};

export const imagePicker = {
	getCameraPermissionsAsync: nativeCall(run, () => readPermission("camera")),
	requestCameraPermissionsAsync: nativeCall(run, () => askPermission("camera")),

	launchCameraAsync: nativeCall(run, () => {
		presentSystemScreen("The camera");
		const { granted } = (IS_ANDROID ? askPermission : readPermission)("camera");
		if (!granted) throw new Error("Missing camera permission");
		return toPhotoResult(world.hardware.photos.shift());
	}),

	launchImageLibraryAsync: nativeCall(run, () => {
		presentSystemScreen("The gallery");
		return toPhotoResult(world.hardware.photos.shift());
	}),

	getPendingResultAsync: nativeCall(run, () => {
		const { pendingPhoto } = world.hardware;
		world.hardware.pendingPhoto = null;
		return IS_ANDROID && pendingPhoto ? toPhotoResult(pendingPhoto) : null;
	}),
};

// Like the real one, it enlarges a small picture, and distorts if given both sides.
const resized = (picture, { width, height }) => ({
	...picture,
	width: width ?? Math.round((picture.width * height) / picture.height),
	height: height ?? Math.round((picture.height * width) / picture.width),
});

const manipulate = uri => {
	const sizes = [];
	const context = {
		resize: size => {
			sizes.push(size);
			return context;
		},
		release: () => {},
		renderAsync: nativeCall(run, () => {
			const picture = sizes.reduce(resized, readPicture(world.hardware.files.get(uri)));
			return {
				...picture,
				release: () => {},
				saveAsync: nativeCall(run, ({ format }) => ({
					uri: putInCache(writePicture(picture), format),
				})),
			};
		}),
	};
	return context;
};

export const imageManipulator = {
	SaveFormat: { JPEG: "jpeg" },
	ImageManipulator: { manipulate },
};

export const documentPicker = {
	getDocumentAsync: nativeCall(run, () => {
		presentSystemScreen("The file picker");
		const next = world.hardware.documents.shift();
		return next
			? picked({
					uri: putInCache(next.content, "bin"),
					name: next.name,
					mimeType: next.mime,
				})
			: CANCELLED;
	}),
};
