import {
	hasReceipt,
	receiptHtml,
	receiptPictureIds,
} from "../../contract/proof/receipt.js";
import { stopTitle } from "../../contract/words/results.js";
import { blobUrlOf } from "./attachments.js";
import { byId, el } from "./dom.js";

const dialog = byId("receipt");
const error = dialog.querySelector(".error");
const printButton = byId("print-receipt");
let frame;

const picturesFor = async (transport, stop) => {
	const wanted = new Set(receiptPictureIds(transport, stop));
	const loads = await Promise.allSettled(
		transport.files
			.filter(({ id }) => wanted.has(id))
			.map(async file => [file.id, await blobUrlOf(file)]),
	);
	return {
		pictures: new Map(loads.filter(({ value }) => value).map(({ value }) => value)),
		failure: loads.find(({ reason }) => reason)?.reason,
	};
};

const showReceipt = async ({ transport, nameOf, plateOf }, stop) => {
	// It runs no script. It shares our origin so that it can be printed and show our pictures.
	const own = el("iframe", {
		title: "Receipt",
		sandbox: "allow-same-origin allow-modals",
	});
	frame = own;
	printButton.disabled = true;
	error.textContent = "";
	byId("receipt-page").replaceChildren(own);
	dialog.showModal();

	const { pictures, failure } = await picturesFor(transport, stop);
	if (frame !== own) return;
	if (failure) error.textContent = `A picture can't be loaded. ${failure.message}`;
	own.addEventListener("load", () => (printButton.disabled = false));
	const names = { driver: nameOf, vehicle: plateOf };
	own.srcdoc = receiptHtml({ transport, stop, pictures, names });
};

/** A stop with no results still has its times to prove. */
export const receiptButton = (view, { stop }, style) =>
	(stop.attempts.length > 0 || hasReceipt(stop)) &&
	el(
		"button",
		{
			type: "button",
			class: `${style ?? ""} screen-only`,
			click: () => showReceipt(view, stop),
		},
		"Receipt",
		el("span", { class: "spoken" }, ` for ${stopTitle(stop)}`),
	);

const print = () => frame.contentWindow.print();

printButton.addEventListener("click", print);
dialog.addEventListener("keydown", event => {
	if (event.key !== "p" || !(event.ctrlKey || event.metaKey)) return;
	event.preventDefault();
	print();
});
dialog.addEventListener("close", () => dialog.open || frame.remove());
