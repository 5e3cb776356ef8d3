import { request } from "./api.js";
import { el } from "./dom.js";
import { badge, row } from "./parts.js";

const SHOWN_AS_PICTURE = /^image\/(jpeg|png|webp|gif)$/;

// A file needs the token, which an <img> or a link cannot send.
const blobUrls = new Map();

export const blobUrlOf = ({ id, sizeBytes }) => {
	if (!blobUrls.has(id)) {
		const loading = request("GET", `/media/${id}`, {
			bytes: sizeBytes,
			read: response => response.blob(),
		});
		blobUrls.set(
			id,
			loading.then(({ data }) => URL.createObjectURL(data)),
		);
		loading.catch(() => blobUrls.delete(id));
	}
	return blobUrls.get(id);
};

export const forgetFiles = () => {
	blobUrls.forEach(url => url.then(URL.revokeObjectURL, () => {}));
	blobUrls.clear();
};

const showFailure = (element, drawAgain) => error => {
	const click = () => failure.replaceWith(drawAgain());
	const failure = row(
		badge("red", `The file can't be loaded. ${error.message}`),
		el("button", { type: "button", click }, "Load it again"),
	);
	element.replaceWith(failure);
};

const pictureOf = (file, description) => {
	const image = el("img", { class: "picture", alt: description });
	const link = el("a", { target: "_blank" }, image);
	blobUrlOf(file).then(
		url => (link.href = image.src = url),
		showFailure(link, () => pictureOf(file, description)),
	);
	return link;
};

const downloadOf = file => {
	const save = url => el("a", { href: url, download: file.name }).click();
	const click = () =>
		blobUrlOf(file).then(
			save,
			showFailure(button, () => downloadOf(file)),
		);
	const button = el(
		"button",
		{ type: "button", click, class: "file" },
		`Save ${file.name}`,
	);
	return button;
};

/** `files` are those that have arrived. A record may come before its files. */
export const attachments = (ids, files, description) =>
	ids?.length > 0 &&
	row(
		ids.map((id, index) => {
			const file = files.find(each => each.id === id);
			if (!file) return badge("grey", "File has not arrived yet");
			return SHOWN_AS_PICTURE.test(file.mime)
				? pictureOf(file, ids.length > 1 ? `${description} ${index + 1}` : description)
				: downloadOf(file);
		}),
	);
