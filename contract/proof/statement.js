import { group } from "d3-array";
import { printableCode } from "../codes/codesMatch.js";
import { cargoOf } from "../rules/goods.js";
import { askedIn, findingsAt, isOpen, standInOf } from "../rules/results.js";
import { TASK } from "../taskKinds/kinds.js";
import { isNone } from "../vocabulary.js";
import { countOf } from "../words/numbers.js";
import { describeFinding, stopTitle, taskTitle } from "../words/results.js";
import { formatInFull } from "../words/times.js";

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

const fateOf = (finding, handedOver) => {
	const { result, problem } = finding;
	const swap = `not ${handedOver}; ${printableCode(result.value ?? "another")} came in its place`;
	const isSwapped = Boolean(standInOf(finding));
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

const labelLines = (stop, findings, handedOver) => {
	const labels = [
		...findings.map(finding => ({
			name: nameOfLabel(finding.isExtra ? {} : askedIn(finding), finding.result),
			fate: fateOf(finding, handedOver),
			mark: finding.problem ? PROBLEM : "",
		})),
		...stop.tasks
			.filter(task => task.kind === TASK.barcode && task.required && isOpen(task))
			.map(task => ({ name: nameOfLabel(task), fate: "not scanned", mark: PROBLEM })),
	];
	return [...group(labels, ({ mark, fate }) => mark + fate).values()].flatMap(group => {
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

const resultLine = finding => {
	const { result, problem } = finding;
	const asked = askedIn(finding);
	const mark = problem ? PROBLEM : "";
	if (asked.kind !== TASK.damage || result.blockedReason)
		return [`${mark}${unmarked(taskTitle(asked))}: ${describeFinding(finding)}`];
	const photos = result.mediaIds.length > 0 && countOf(result.mediaIds.length, "photo");
	return [
		bracketed(
			`${mark}${isNone(result) ? "" : "Damage: "}${describeFinding(finding)}`,
			photos,
		),
	];
};

/** What a signature at this stop would confirm now, problems first. */
export const statementOf = (transport, stop) => {
	const { heading, handedOver } = WORDS[stop.kind] ?? ANY_STOP;
	const byKind = group(findingsAt(stop), finding => askedIn(finding).kind);
	const hasOwnLine = kind => kind !== TASK.barcode && kind !== TASK.signature;
	const facts = [
		...labelLines(stop, byKind.get(TASK.barcode) ?? [], handedOver),
		...[...byKind].flatMap(([kind, findings]) =>
			hasOwnLine(kind) ? findings.map(resultLine) : [],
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
