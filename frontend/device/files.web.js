import { createStore, del, get, keys, set } from "idb-keyval";
import { discardCacheCopy } from "./cacheCopy.js";

const blobs = createStore("fleet-driver-files", "blobs");
const objectUrls = new Map();

const forgetUrl = name => {
	URL.revokeObjectURL(objectUrls.get(name));
	objectUrls.delete(name);
};

// An object URL has the app's origin, so nothing kept may open as a page.
const put = async (name, bytes) => {
	const blob = new Blob([bytes], { type: "application/octet-stream" });
	await set(name, blob, blobs);
	forgetUrl(name);
	return blob.size;
};

const fetchBytes = async (url, headers) => {
	const response = await fetch(url, { headers });
	if (!response.ok) throw new Error(`The download has status ${response.status}.`);
	return response.arrayBuffer();
};

export const files = {
	keep: async (sourceUri, name) => {
		const sizeBytes = await put(name, await fetchBytes(sourceUri));
		discardCacheCopy(sourceUri);
		return sizeBytes;
	},

	keepBase64: async (base64, name) =>
		put(
			name,
			Uint8Array.from(atob(base64), char => char.charCodeAt(0)),
		),

	download: async ({ url, headers, check }, name) => {
		const bytes = await fetchBytes(url, headers);
		await check?.(new Blob([bytes]));
		return put(name, bytes);
	},

	isNearlyFull: async () => false,

	exists: async name => Boolean(await get(name, blobs)),

	remove: async name => {
		await del(name, blobs);
		forgetUrl(name);
	},

	list: () => keys(blobs),

	uri: async name => {
		const blob = await get(name, blobs);
		if (blob && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
		return objectUrls.get(name);
	},

	formPart: async (name, { fileName, mime } = {}) => {
		const blob = await get(name, blobs);
		if (!blob) throw new Error("The file is no longer on this device.");
		return new File([blob], fileName || name, { type: mime || blob.type });
	},
};
