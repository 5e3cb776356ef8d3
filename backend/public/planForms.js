import { isEqual, sortBy } from "es-toolkit";
import { repeat } from "lit-html/directives/repeat.js";
import { call, get, loadPlan, planText, transportPath } from "./api.js";
import { actions, drafts, keptForm, labelled, submitButton } from "./forms.js";
import { box, button, card, html, list } from "./parts.js";
import { goTo } from "./route.js";
import { state } from "./state.js";
import { muted, paragraph, strong } from "./texts.js";

const CHANGED_MEANWHILE = 412;
const ENDINGS = {
	withdrawn: "It has been withdrawn",
	rejected: "The driver has rejected it",
};

const textBoxOf = draft => draft.form.elements.json;

const question = (title, ...content) =>
	html`<div class="notice amber entry" role="alert">${strong(title)}${content}</div>`;

const doubtLink = (field, { message, start, end }) => {
	const select = event => {
		event.preventDefault();
		// A text box scrolls to its caret when it gains the focus, and never to a selection.
		field.setSelectionRange(start, start);
		field.focus();
		field.setSelectionRange(start, end);
	};
	return html`<li><a href="#send" @click=${select}>${message}</a></li>`;
};

/** Notes what looks wrong in the plan, unless the dispatcher has been shown just that and `insists`. */
const hasDoubts = async (draft, json, insists, id = "") => {
	const check = await call("POST", `plan-check?${new URLSearchParams({ id })}`, json);
	const named = one => one?.doubts.map(({ message }) => message);
	const isWaved = insists && isEqual(named(check), named(draft.check));
	draft.check = check;
	draft.isDoubted = check.doubts.length > 0 && !isWaved;
	return draft.isDoubted;
};

const planBox = (draft, { label, hint, text = "", sendAnyway }) => [
	muted([hint, " ", html`<a href="fields" target="_blank">See every field</a>`]),
	labelled(
		label,
		html`<textarea
			name="json"
			class="code"
			spellcheck="false"
			.value=${text}
		></textarea>`,
	),
	draft.isDoubted &&
		question(
			"Not sent. Check these first:",
			list(draft.check.doubts.map(doubt => doubtLink(textBoxOf(draft), doubt))),
			draft.check.more > 0 && paragraph(`And ${draft.check.more} more.`),
			submitButton("Send it as it is", sendAnyway),
		),
];

const sendNew = async plan => {
	const headers = { "If-None-Match": "*" };
	goTo("transport", (await call("POST", "transports", plan, { headers })).id);
};

const sampleForm = draft => {
	// The first choice is a driver who can try every feature.
	const drivers = sortBy(state.overview.drivers, [
		({ tier }) => tier !== "paid",
		({ allowRouteReject }) => !allowRouteReject,
	]);
	const option = ({ id, name }) => html`<option value=${id}>${name} (${id})</option>`;
	const choice = html`<select name="driverId">
		${repeat(drivers, ({ id }) => id, option)}
	</select>`;
	const sampleFor = fields => {
		draft.isAsking = false;
		return get(`sample?${new URLSearchParams(fields)}`);
	};
	const textBox = () => textBoxOf(drafts.get("plan"));
	const send = fields => sampleFor(fields).then(sendNew);
	const paste = async fields => {
		textBox().value = draft.sample = planText(await sampleFor(fields));
	};
	const edit = async fields => {
		draft.isAsking = textBox().value.trim() !== "" && textBox().value !== draft.sample;
		if (!draft.isAsking) await paste(fields);
	};
	return [
		muted("Hamburg to Lübeck: two stops, with six kinds of task."),
		labelled("Driver", choice),
		actions(
			draft,
			submitButton("Send sample transport", send, "main"),
			submitButton("Edit the sample first", edit),
		),
		draft.isAsking &&
			question(
				"The sample would replace the text below, which has not been sent.",
				submitButton("Keep my text", () => (draft.isAsking = false)),
				submitButton("Replace it with the sample", paste),
			),
	];
};

const newPlanForm = draft => {
	const send = async ({ json }, insists) => {
		if (await hasDoubts(draft, json, insists)) return;
		await sendNew(json);
		draft.form.reset();
	};
	return [
		planBox(draft, {
			label: "Transport JSON",
			hint: "It needs an id that no transport has.",
			sendAnyway: fields => send(fields, true),
		}),
		actions(draft, submitButton("Send transport", send, "main")),
	];
};

export const sendView = () => [
	html`<h2>New transport</h2>`,
	card("Send a sample", keptForm("sample", sampleForm)),
	card("Or paste your own", keptForm("plan", newPlanForm)),
];

const conflict = ({ text, version }, replace) => {
	const ending = ENDINGS[/[a-z]{2,}/.exec(version)];
	return question(
		"Not sent. This transport has changed since you opened it.",
		ending && paragraph(`${ending}, so sending yours offers it again.`),
		paragraph("Your text is kept above. Copy into it whatever should stay."),
		labelled(
			"The plan as it is now",
			html`<textarea readonly class="code" .value=${text}></textarea>`,
		),
		submitButton("Replace it with mine", replace),
	);
};

const changeForm = (draft, id, plan) => {
	// A change that was begun earlier stays as it is, with the version that it began from.
	if (!draft.base || draft.base.text === textBoxOf(draft).value) draft.base = plan;
	const leave = () => {
		drafts.delete(draft.key);
		goTo("transport", id);
	};
	const send = async ({ json }, insists) => {
		if (await hasDoubts(draft, json, insists, id)) return;
		const headers = { "If-Match": draft.version ?? draft.base.version };
		await call("PUT", transportPath(id), json, { headers }).then(leave, async failure => {
			if (failure.status !== CHANGED_MEANWHILE) throw failure;
			draft.rival = await loadPlan(id);
		});
	};
	const replace = fields => {
		draft.version = draft.rival.version;
		return send(fields, true);
	};
	return [
		planBox(draft, {
			label: "Changed JSON",
			hint: "Keep the ids of the stops and tasks that stay. To reassign it, change driverId. Work that is already done is kept.",
			text: draft.base.text,
			sendAnyway: fields => send(fields, true),
		}),
		draft.rival && conflict(draft.rival, replace),
		actions(draft, submitButton("Send change", send, "main"), button("Cancel", leave)),
	];
};

export const changeView = ({ id, plan }) => {
	const form = keptForm(`change/${id}`, draft => changeForm(draft, id, plan));
	return [html`<h2>Change transport</h2>`, box("card", form)];
};
