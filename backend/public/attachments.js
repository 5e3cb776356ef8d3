import { throttle } from "es-toolkit";
import { request } from "./api.js";
import { button, html, row } from "./parts.js";
import { update } from "./state.js";
import { badge } from "./texts.js";

const SHOWN_AS_PICTURE = /^image\/(jpeg|png|webp|gif)$/;

// A file needs the token, which an <img> or a link cannot send.
const loads = new Map();
const drawSoon = throttle(() => update(), 100);

/** Has a `url` or a `failure` once it has `ended`. */
export const loadOf = ({ id, sizeBytes }) => {
	if (!loads.has(id)) {
		const load = {};
		const read = response => response.blob();
		load.ended = request("GET", `/media/${id}`, { bytes: sizeBytes, read })
			.then(({ data }) => (load.url = URL.createObjectURL(data)))
			.catch(failure => (load.failure = failure))
			.then(drawSoon);
		loads.set(id, load);
	}
	return loads.get(id);
};

export const forgetFailures = () => {
	for (const [id, { failure }] of loads) if (failure) loads.delete(id);
	update();
};

export const forgetFiles = () => {
	loads.forEach(load => load.ended.then(() => URL.revokeObjectURL(load.url)));
	loads.clear();
};

const save = async file => {
	const load = loadOf(file);
	await load.ended;
	const link = { href: load.url, download: file.name };
	if (load.url) Object.assign(document.createElement("a"), link).click();
};

const attachment = (file, description) => {
	if (!file) return badge("grey", "File has not arrived yet");
	const { failure } = loads.get(file.id) ?? {};
	if (failure)
		return [
			badge("red", `The file can't be loaded. ${failure.message}`),
			button("Load it again", forgetFailures),
		];
	if (!SHOWN_AS_PICTURE.test(file.mime))
		return button(`Save ${file.name}`, () => save(file));
	const { url = false } = loadOf(file);
	const picture = html`<img class="picture" src=${url} alt=${description} />`;
	return html`<a href=${url} target="_blank">${picture}</a>`;
};

/** `files` are those that have arrived. A record may come before its files. */
export const attachments = (ids = [], files, description) => {
	const shown = ids.map((id, index) => {
		const file = files.find(one => one.id === id);
		return attachment(file, ids.length > 1 ? `${description} ${index + 1}` : description);
	});
	return shown.length > 0 && row(shown);
};
