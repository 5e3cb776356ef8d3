import { call, request, transportPath } from "./api.js";
import { el } from "./dom.js";
import { dropDraft, showDraft } from "./drafts.js";
import { notice } from "./parts.js";
import { goTo } from "./route.js";

const CHANGED_MEANWHILE = 412;
const ENDINGS = {
	withdrawn: "It has been withdrawn",
	rejected: "The driver has rejected it",
};

// By form: the plan that a change starts from, and a newer one that it would replace.
const bases = new WeakMap();
const rivals = new WeakMap();

export const asText = plan => JSON.stringify(plan, null, 2);

export const loadPlan = async (id, signal) => {
	const { data, headers } = await request("GET", `/dispatch/${transportPath(id)}/plan`, {
		signal,
	});
	return { text: asText(data), version: headers.get("ETag") };
};

/** A change that was begun earlier stays as it is, with the version that it began from. */
export const openChange = (id, plan) => {
	const form = showDraft("change-json", id);
	if (bases.has(form) && bases.get(form).text !== form.elements.json.value) return;
	bases.set(form, plan);
	form.elements.json.value = plan.text;
};

const show = (form, slot, ...content) =>
	form.querySelector(slot).replaceChildren(...content);

const linkToField = (field, { message, start, end }) => {
	const click = event => {
		event.preventDefault();
		// A text box scrolls to its caret when it gains the focus, and never to a selection.
		field.setSelectionRange(start, start);
		field.focus();
		field.setSelectionRange(start, end);
	};
	return el("li", {}, el("a", { href: location.hash || "#send", click }, message));
};

/** Shows what looks wrong in the plan, unless the dispatcher has just waved that through. */
const hasDoubts = async ({ form, fields, button }) => {
	const { doubts, more } = await call("POST", "plan-check", fields.json);
	const named = JSON.stringify(doubts.map(({ message }) => message));
	const isWaved = button && form.dataset.doubts === named;
	if (doubts.length === 0 || isWaved) {
		show(form, ".doubts");
		return false;
	}
	form.dataset.doubts = named;
	show(
		form,
		".doubts",
		notice(
			"amber",
			el("strong", {}, "Not sent. Check these first:"),
			el(
				"ul",
				{},
				doubts.map(doubt => linkToField(form.elements.json, doubt)),
			),
			more > 0 && el("p", {}, `And ${more} more.`),
			el("button", { name: "anyway" }, "Send it as it is"),
		),
	);
	return true;
};

export const sendNewTransport = async plan => {
	const headers = { "If-None-Match": "*" };
	goTo("transport", (await call("POST", "transports", plan, { headers })).id);
};

export const submitNewPlan = async submission => {
	if (await hasDoubts(submission)) return;
	await sendNewTransport(submission.fields.json);
	submission.form.reset();
};

const showConflict = (form, rival) => {
	const ending = ENDINGS[/[a-z]{2,}/.exec(rival.version)];
	rivals.set(form, rival);
	show(
		form,
		".conflict",
		notice(
			"amber",
			el("strong", {}, "Not sent. This transport has changed since you opened it."),
			ending && el("p", {}, `${ending}, so sending yours offers it again.`),
			el("p", {}, "Your text is kept above. Copy into it whatever should stay."),
			el(
				"label",
				{},
				"The plan as it is now",
				el("textarea", { rows: 14, readonly: "", class: "code" }, rival.text),
			),
			el("button", { name: "replace" }, "Replace it with mine"),
		),
	);
};

export const submitChange = async submission => {
	const { form, owner: id, fields, button } = submission;
	if (button === "replace") bases.set(form, rivals.get(form));
	if (button !== "cancel") {
		if (await hasDoubts(submission)) return;
		const headers = { "If-Match": bases.get(form).version };
		try {
			await call("PUT", transportPath(id), fields.json, { headers });
		} catch (failure) {
			if (failure.status !== CHANGED_MEANWHILE) throw failure;
			showConflict(form, await loadPlan(id));
			return;
		}
	}
	dropDraft("change-json", id);
	goTo("transport", id);
};
