import {
	hasReceipt,
	receiptHtml,
	receiptLanguage,
	receiptPictureIds,
} from "../../contract/proof/receipt.js";
import { PICTURES_BYTES, SHRINKING_STEPS } from "../../contract/proof/receiptPictures.js";
import { visitedPlace } from "../../contract/rules/place.js";
import { stopTitle } from "../../contract/words/results.js";
import { forgetFailures, loadOf } from "./attachments.js";
import { button, html, row } from "./parts.js";
import { closeDialog, nameOf, openDialog, plateOf, update } from "./state.js";
import { alert } from "./texts.js";

const BYTES_A_CHARACTER = 3 / 4;

const shrunk = async (src, mostBytes) => {
	const image = Object.assign(new Image(), { src });
	await image.decode();
	let copy;
	for (const { scale, compress } of SHRINKING_STEPS) {
		const [width, height] = [image.width * scale, image.height * scale];
		const canvas = Object.assign(document.createElement("canvas"), { width, height });
		const context = canvas.getContext("2d");
		// What is transparent would turn black.
		Object.assign(context, { fillStyle: "#fff" }).fillRect(0, 0, width, height);
		context.drawImage(image, 0, 0, width, height);
		copy = canvas.toDataURL("image/jpeg", compress);
		if (copy.length * BYTES_A_CHARACTER <= mostBytes) break;
	}
	return copy;
};

const picturesFor = async (transport, stop) => {
	const wanted = new Set(receiptPictureIds(transport, stop));
	const files = transport.files.filter(({ id }) => wanted.has(id));
	forgetFailures();
	const loads = files.map(loadOf);
	await Promise.all(loads.map(({ ended }) => ended));
	const share = PICTURES_BYTES / files.length;
	const pictures = new Map();
	for (const [index, { id, sizeBytes }] of files.entries()) {
		const { url } = loads[index];
		const isTooLarge = url && sizeBytes > share;
		pictures.set(id, isTooLarge ? await shrunk(url, share).catch(() => url) : url);
	}
	return { pictures, failure: loads.find(({ failure }) => failure)?.failure };
};

const showReceipt = async ({ transport, statuses }, stop) => {
	const shown = {};
	const print = () => shown.frame?.contentWindow.print();
	const printOnKey = event => {
		if (event.key !== "p" || !(event.ctrlKey || event.metaKey)) return;
		event.preventDefault();
		print();
	};
	const change = changes => {
		Object.assign(shown, changes);
		update();
	};
	const showIn = language => {
		const names = { driver: nameOf, vehicle: plateOf };
		const { pictures } = shown;
		const page = receiptHtml({ transport, stop, pictures, names, statuses, language });
		change({ language, page, frame: undefined });
	};
	const languageButton = () =>
		shown.language
			? button("In the signer's language", () => showIn(undefined))
			: button("In English", () => showIn("en"));
	// It runs no script. It shares our origin so that it can be printed and show our pictures.
	const frame = () =>
		html`<iframe
			class="receipt"
			title="Receipt"
			sandbox="allow-same-origin allow-modals"
			.srcdoc=${shown.page}
			@load=${({ target }) => change({ frame: target })}
		></iframe>`;

	openDialog(() => {
		const content = [
			row(
				html`<h2 id="dialog-title" class="grow">Receipt</h2>`,
				shown.page && receiptLanguage(transport, stop) !== "en" && languageButton(),
				html`<button class="main" ?disabled=${!shown.frame} @click=${print}>
					Print
				</button>`,
				button("Close", closeDialog),
			),
			shown.failure && alert(`A picture can't be loaded. ${shown.failure.message}`),
			shown.page && frame(),
		];
		return html`<div class="card" @keydown=${printOnKey}>${content}</div>`;
	});
	Object.assign(shown, await picturesFor(transport, stop));
	showIn(undefined);
};

/** A stop with no results still has its times to prove. */
export const receiptButton = (view, stop, style) => {
	if (stop.attempts.length === 0 && !hasReceipt(stop)) return undefined;
	const label = `Receipt for ${stopTitle(visitedPlace(stop))}`;
	const show = () => showReceipt(view, stop);
	return html`<button class=${style} aria-label=${label} @click=${show}>Receipt</button>`;
};
