import { isEqual, sortBy } from "es-toolkit";
import { repeat } from "lit-html/directives/repeat.js";
import { call, get, request, transportPath } from "./api.js";
import { actions, drafts, keptForm, labelled, submitButton } from "./forms.js";
import { box, card, html, muted, notice, strong, typed } from "./parts.js";
import { goTo } from "./route.js";
import { state } from "./state.js";

const CHANGED_MEANWHILE = 412;
const ENDINGS = {
	withdrawn: "It has been withdrawn",
	rejected: "The driver has rejected it",
};

const asText = plan => JSON.stringify(plan, null, 2);
const textBoxOf = draft => draft?.form.elements.json;

export const loadPlan = async (id, signal) => {
	const path = `/dispatch/${transportPath(id)}/plan`;
	const { data, headers } = await request("GET", path, { signal });
	return { text: asText(data), version: headers.get("ETag") };
};

/** Notes what looks wrong in the plan, unless the dispatcher has just waved that through. */
const hasDoubts = async (draft, json, button, id = "") => {
	const check = await call("POST", `plan-check?${new URLSearchParams({ id })}`, json);
	const named = one => one?.doubts.map(({ message }) => message);
	const isWaved = button && isEqual(named(check), named(draft.waved ?? draft.check));
	draft.waved = isWaved ? check : undefined;
	draft.check = check.doubts.length > 0 && !isWaved ? check : undefined;
	return Boolean(draft.check);
};

const question = (title, ...content) =>
	html`<div class="question" role="alert">
		${notice("amber", strong(title), content)}
	</div>`;

const doubtLink = (field, { message, start, end }) => {
	const select = event => {
		event.preventDefault();
		// A text box scrolls to its caret when it gains the focus, and never to a selection.
		field.setSelectionRange(start, start);
		field.focus();
		field.setSelectionRange(start, end);
	};
	return html`<li>
		<a href=${location.hash || "#send"} @click=${select}>${message}</a>
	</li>`;
};

const planBox = (draft, label, hint, text = "") => [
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
	draft.check &&
		question(
			"Not sent. Check these first:",
			html`<ul>
				${draft.check.doubts.map(doubt => doubtLink(textBoxOf(draft), doubt))}
			</ul>`,
			draft.check.more > 0 && typed(`And ${draft.check.more} more.`),
			submitButton("Send it as it is", { name: "anyway" }),
		),
];

const sendNew = async plan => {
	const headers = { "If-None-Match": "*" };
	goTo("transport", (await call("POST", "transports", plan, { headers })).id);
};

const submitSample = async (draft, fields, button) => {
	const textBox = textBoxOf(drafts.get("plan"));
	const isTyped = textBox.value.trim() !== "" && textBox.value !== draft.sample;
	draft.isAsking = button === "edit" && isTyped;
	if (draft.isAsking || button === "keep") return;
	const sample = await get(`sample?${new URLSearchParams(fields)}`);
	if (button) textBox.value = draft.sample = asText(sample);
	else await sendNew(sample);
};

const sampleForm = draft => {
	// The first choice is a driver who can try every feature.
	const drivers = sortBy(state.overview.drivers, [
		({ tier }) => tier !== "paid",
		({ allowRouteReject }) => !allowRouteReject,
	]);
	const option = ({ id, name }) => html`<option value=${id}>${name} (${id})</option>`;
	const options = repeat(drivers, ({ id }) => id, option);
	return [
		muted("Hamburg to Lübeck: two stops, with six kinds of task."),
		labelled(
			"Driver",
			html`<select name="driverId">
				${options}
			</select>`,
		),
		actions(
			draft,
			submitButton("Send sample transport"),
			submitButton("Edit the sample first", { name: "edit" }),
		),
		draft.isAsking &&
			question(
				"The sample would replace the text below, which has not been sent.",
				submitButton("Keep my text", { name: "keep" }),
				submitButton("Replace it with the sample", { name: "replace" }),
			),
	];
};

const submitNew = async (draft, { json }, button) => {
	if (await hasDoubts(draft, json, button)) return;
	await sendNew(json);
	draft.form.reset();
};

const newPlanForm = draft => [
	planBox(draft, "Transport JSON", "It needs an id that no transport has."),
	actions(draft, submitButton("Send transport")),
];

export const sendView = () => [
	html`<h2>New transport</h2>`,
	card("Send a sample", keptForm("sample", submitSample, sampleForm)),
	card("Or paste your own", keptForm("plan", submitNew, newPlanForm)),
];

const submitChange =
	id =>
	async (draft, { json }, button) => {
		if (button === "replace") draft.version = draft.rival.version;
		if (button !== "cancel") {
			if (await hasDoubts(draft, json, button, id)) return;
			const headers = { "If-Match": draft.version ?? draft.base.version };
			try {
				await call("PUT", transportPath(id), json, { headers });
			} catch (failure) {
				if (failure.status !== CHANGED_MEANWHILE) throw failure;
				draft.rival = await loadPlan(id);
				return;
			}
		}
		drafts.delete(draft.key);
		goTo("transport", id);
	};

const conflict = ({ text, version }) => {
	const ending = ENDINGS[/[a-z]{2,}/.exec(version)];
	return question(
		"Not sent. This transport has changed since you opened it.",
		ending && typed(`${ending}, so sending yours offers it again.`),
		typed("Your text is kept above. Copy into it whatever should stay."),
		labelled(
			"The plan as it is now",
			html`<textarea readonly class="code" .value=${text}></textarea>`,
		),
		submitButton("Replace it with mine", { name: "replace" }),
	);
};

const CHANGE_HINT =
	"Keep the ids of the stops and tasks that stay. To reassign it, change driverId. Work that is already done is kept.";

export const changeView = ({ id, plan }) => {
	const changeForm = draft => {
		// A change that was begun earlier stays as it is, with the version that it began from.
		if (!draft.base || draft.base.text === textBoxOf(draft).value) draft.base = plan;
		return [
			planBox(draft, "Changed JSON", CHANGE_HINT, draft.base.text),
			draft.rival && conflict(draft.rival),
			actions(
				draft,
				submitButton("Send change"),
				submitButton("Cancel", { name: "cancel" }),
			),
		];
	};
	return [
		html`<h2>Change transport</h2>`,
		box("card", keptForm(`change/${id}`, submitChange(id), changeForm)),
	];
};
