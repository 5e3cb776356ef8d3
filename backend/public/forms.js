import { render } from "lit-html";
import { guard } from "lit-html/directives/guard.js";
import { html } from "./parts.js";
import { update } from "./state.js";
import { alert } from "./texts.js";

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

const send = async (draft, event) => {
	event.preventDefault();
	if (draft.isBusy) return;
	const fields = Object.fromEntries(new FormData(draft.form));
	Object.assign(draft, { isBusy: true, error: undefined });
	update();
	try {
		await event.submitter.act(fields);
	} catch ({ message }) {
		draft.error = withLabels(message);
	}
	draft.isBusy = false;
	update();
};

/** `draw(draft)` gives the form's content. */
export const keptForm = (key, draw) => {
	if (!drafts.has(key)) drafts.set(key, { key, form: document.createElement("form") });
	const draft = drafts.get(key);
	draft.form.onsubmit = event => send(draft, event);
	render(html`${draw(draft)}`, draft.form);
	return draft.form;
};

export const labelled = (name, control) =>
	html`<label>${LABELS[name] ?? name}${control}</label>`;

/** A labelled input, with these of an input's properties. */
export const field = (name, properties) => {
	const create = () =>
		Object.assign(document.createElement("input"), { name }, properties);
	return labelled(name, guard([name], create));
};

/** `act(fields)` may throw, and the form then says why. */
export const submitButton = (text, act, style) =>
	html`<button class=${style} .act=${act}>${text}</button>`;

/** A form's end: why it was not sent, and its buttons. */
export const actions = ({ error, isBusy }, ...buttons) => [
	alert(error),
	html`<fieldset class="row" ?disabled=${isBusy}>${buttons}</fieldset>`,
];
