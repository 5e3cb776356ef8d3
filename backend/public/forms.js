import { render } from "lit-html";
import { alert, html } from "./parts.js";
import { update } from "./state.js";

const LABELS = {
	companyCode: "Company code",
	username: "Username",
	password: "Password",
	text: "Message",
	attachmentIds: "Files",
	position: "Position",
	stationName: "Station",
	lat: "Latitude",
	lon: "Longitude",
	maxLitres: "Most litres",
	validUntil: "Valid until",
};

// The service's sentences begin with a field's name in JSON.
const withLabels = message =>
	message.replace(
		/(?<=^|; )(?:position\.)?(\w+)(?= )/g,
		(name, field) => LABELS[field] ?? name,
	);

/** Each form by its key, with its element, which keeps what was typed while it is off the page. */
export const drafts = new Map();

const send = async (draft, event, submit) => {
	event.preventDefault();
	if (draft.isBusy) return;
	const fields = Object.fromEntries(new FormData(draft.form));
	Object.assign(draft, { isBusy: true, error: undefined });
	update();
	try {
		await submit(draft, fields, event.submitter?.name);
	} catch ({ message }) {
		draft.error = withLabels(message);
	}
	draft.isBusy = false;
	update();
};

/** `submit(draft, fields, buttonName)` may throw, and `draw(draft)` gives the form's content. */
export const keptForm = (key, submit, draw) => {
	if (!drafts.has(key)) drafts.set(key, { key, form: document.createElement("form") });
	const draft = drafts.get(key);
	draft.form.onsubmit = event => send(draft, event, submit);
	render(draw(draft), draft.form);
	return draft.form;
};

export const labelled = (name, control) =>
	html`<label>${LABELS[name] ?? name}${control}</label>`;

export const submitButton = (text, { name = "", style = "" } = { style: "main" }) =>
	html`<button name=${name} class=${style}>${text}</button>`;

/** A form's end: why it was not sent, and its buttons. */
export const actions = ({ error, isBusy }, ...buttons) => [
	alert(error),
	html`<fieldset class="row" ?disabled=${isBusy}>${buttons}</fieldset>`,
];
