import { mapValues } from "es-toolkit";

/* Up to format 2, a draft held what was picked as its words. These lists are as they were then. */

const FATES = { Refused: "refused", Damaged: "damaged", Missing: "missing" };

const NOT_DONE = {
	"Nothing delivered": "not_delivered",
	"Goods missing": "missing",
	"Label unreadable": "unreadable",
	"Customer refused": "refused",
	"Camera not working": "no_camera",
};

const CHOICES = {
	reject: {
		"Not enough driving time": "no_hours",
		"Wrong vehicle": "wrong_vehicle",
		"Can't make the time window": "no_time",
	},
	block: NOT_DONE,
	depart: NOT_DONE,
	"close stop": {
		Closed: "closed",
		"Nobody there": "nobody_there",
		Refused: "refused",
		"No access": "no_access",
	},
	"accept label": { Relabelled: "relabelled", "Replacement goods": "replacement" },
};

const SEASONS = { "Summer time": "summer", "Winter time": "winter" };

const split = (choices, text) => {
	const words = Object.keys(choices).find(picked => text.startsWith(picked));
	if (!words) return { note: text };
	const added = text.slice(words.length);
	// "Closed until two" is one phrase, and "Closed: gate locked" is two.
	const note = /^\s*($|[.,:;-])/.test(added) ? added.replace(/^[\s.,:;-]+/, "") : text;
	return { reasonCode: choices[words], note };
};

const valuesOf = (form, { values, route }) => {
	const { reason, fate, ...rest } = values;
	if (form === "label" && fate) return { ...rest, reasonCode: FATES[fate] };
	if (CHOICES[form] && reason) return { ...rest, ...split(CHOICES[form], reason) };
	if (form === "activity")
		return mapValues(values, (value, name) =>
			name.endsWith("Season") ? (SEASONS[value] ?? value) : value,
		);
	// The ink is kept while the facts are the same. The arrival and our own id are not among them.
	if (values.statement && !values.facts) {
		const ownId = `Reference: ${route?.params?.transportId}`;
		const facts = values.statement.filter(
			line => !line.startsWith("Arrived ") && line !== ownId,
		);
		return { ...values, facts, language: "en" };
	}
	const isAmount =
		"amount" in values || ["quantity", "weight"].includes(route?.params?.task?.kind);
	return form === "task" && isAmount && values.note
		? { ...values, ...split(FATES, values.note) }
		: values;
};

/** A draft of format 2, with its picked reason as `reasonCode` and the driver's words as `note`. */
export const withCodedReason = draft => ({
	...draft,
	values: valuesOf(/ \["([^"]+)"/.exec(draft.id)?.[1], draft),
});
