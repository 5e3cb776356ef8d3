import { groupBy } from "../apply/entries.js";
import { isOpen, stopOutcomes } from "../results.js";
import { isNone, TASK } from "../taskKinds.js";
import { countOf } from "./format.js";
import { cargoOf } from "./onBoard.js";
import { formatInFull } from "./times.js";
import {
	askedIn,
	describeOutcome,
	printableCode,
	standInOf,
	stopTitle,
	taskTitle,
} from "./words.js";

/*
 * A statement is lines of plain text, so that any service can show it as it was signed.
 * A line that starts with "! " is a problem. One with "- " is an item of the line above.
 */

const PROBLEM = "! ";
const ITEM = "- ";
const LABELS_NAMED_SINGLY = 3;
const WORDS = {
	load: { heading: "Collection from", handedOver: "loaded" },
	unload: { heading: "Delivery to", handedOver: "delivered" },
};
const ANY_STOP = { heading: "Stop at", handedOver: "scanned" };

const bracketed = (text, note) => (note ? `${text} (${note})` : text);

// A dispatcher's label that starts like a mark is not one.
const unmarked = text => text.replace(/^([!-])\s/, "$1\u00a0");

const nameOfLabel = ({ label, expectedCode }, { value } = {}) => {
	const code = printableCode(expectedCode ?? value ?? "").trim();
	if (!code) return label ?? "with no code given";
	return label?.includes(code) ? label : bracketed(code, label);
};

const fateOf = (outcome, handedOver) => {
	const { result, problem } = outcome;
	const swap = `not ${handedOver}; ${printableCode(result.value ?? "another")} came in its place`;
	const isSwapped = Boolean(standInOf(outcome));
	const fates = {
		refused: isSwapped ? `${swap}, and was refused` : "refused",
		missing: "missing",
		damage: `${isSwapped ? `${swap},` : handedOver} with damage`,
		blocked: bracketed("not scanned", result.blockedReason),
		mismatch: swap,
		extra: `${handedOver}, and not on the list`,
	};
	return bracketed(fates[problem] ?? handedOver, result.note);
};

const labelLines = (stop, outcomes, handedOver) => {
	const labels = [
		...outcomes.map(outcome => ({
			name: nameOfLabel(outcome.isExtra ? {} : askedIn(outcome), outcome.result),
			fate: fateOf(outcome, handedOver),
			mark: outcome.problem ? PROBLEM : "",
		})),
		...stop.tasks
			.filter(task => task.kind === TASK.barcode && task.required && isOpen(task))
			.map(task => ({ name: nameOfLabel(task), fate: "not scanned", mark: PROBLEM })),
	];
	return [...groupBy(labels, ({ mark, fate }) => mark + fate).values()].flatMap(group => {
		const [{ mark, fate }] = group;
		return group.length > LABELS_NAMED_SINGLY
			? [
					[
						`${mark}${countOf(group.length, "label")} ${fate}`,
						...group.map(({ name }) => ITEM + name),
					],
				]
			: group.map(({ name }) => [`${mark}Label ${name}: ${fate}`]);
	});
};

const resultLine = outcome => {
	const { result, problem } = outcome;
	const asked = askedIn(outcome);
	const mark = problem ? PROBLEM : "";
	if (asked.kind !== TASK.damage || result.blockedReason)
		return [`${mark}${unmarked(taskTitle(asked))}: ${describeOutcome(outcome)}`];
	const photos = result.mediaIds.length > 0 && countOf(result.mediaIds.length, "photo");
	return [
		bracketed(
			`${mark}${isNone(result) ? "" : "Damage: "}${describeOutcome(outcome)}`,
			photos,
		),
	];
};

/** What a signature at this stop would confirm now, problems first. */
export const statementOf = (transport, stop) => {
	const { heading, handedOver } = WORDS[stop.kind] ?? ANY_STOP;
	const byKind = groupBy(stopOutcomes(stop), outcome => askedIn(outcome).kind);
	const hasOwnLine = kind => kind !== TASK.barcode && kind !== TASK.signature;
	const facts = [
		...labelLines(stop, byKind.get(TASK.barcode) ?? [], handedOver),
		...[...byKind].flatMap(([kind, outcomes]) =>
			hasOwnLine(kind) ? outcomes.map(resultLine) : [],
		),
		...stop.tasks
			.filter(task => hasOwnLine(task.kind) && task.required && isOpen(task))
			.map(task => [`${PROBLEM}${taskTitle(task)}: not done`]),
	];
	const isProblem = ([line]) => line.startsWith(PROBLEM);
	const cargo = cargoOf(transport, stop);
	return [
		`${heading} ${[stop.name, stop.address].filter(Boolean).join(", ") || stopTitle(stop)}`,
		...facts.filter(isProblem).flat(),
		`Reference: ${stop.reference ?? transport.reference ?? transport.id}`,
		cargo && `Goods: ${cargo}`,
		...facts.filter(fact => !isProblem(fact)).flat(),
		stop.arrivedAt && `Arrived ${formatInFull(stop.arrivedAt, stop.timeZone)}`,
	]
		.filter(Boolean)
		.map(line => line.replace(/[\r\n]+/g, " "));
};

/** A statement's lines as `{text, isProblem, items}`, to show them. */
export const readStatement = lines => {
	const facts = [];
	for (const line of lines) {
		const isProblem = line.startsWith(PROBLEM);
		if (line.startsWith(ITEM) && facts.length > 0)
			facts.at(-1).items.push(line.slice(ITEM.length));
		else
			facts.push({
				text: isProblem ? line.slice(PROBLEM.length) : line,
				isProblem,
				items: [],
			});
	}
	return facts;
};
