import { partition, pick } from "es-toolkit";
import { currentAttempt } from "../apply/attempts.js";
import { cargoOf, goodsOf } from "../rules/goods.js";
import { handoversAt } from "../rules/handover.js";
import { linesAt } from "../rules/lines.js";
import { visitedPlace } from "../rules/place.js";
import { askedIn, isOpen, isQuestion, signaturesOf } from "../rules/results.js";
import { timeOnSite } from "../rules/timeOnSite.js";
import { isLabel } from "../taskKinds/barcode.js";
import { rulesOf } from "../taskKinds/kinds.js";
import { isSignature } from "../taskKinds/signature.js";
import { say } from "../words/catalogue.js";
import { bracketed, isolated, joined } from "../words/direction.js";
import { describeAmount, describeLabels } from "../words/goods.js";
import { formatMinutes } from "../words/numbers.js";
import { describeFinding, stopTitle, taskTitle } from "../words/results.js";
import { formatRecorded } from "../words/times.js";
import { titledFinding } from "../words/trouble.js";
import { forSigner, unfailedFindingsAt } from "./signersView.js";

/*
 * A statement is lines of plain text, so that any service can show it as it was signed.
 * A line that starts with "! " is a problem. One with "- " is an item of the line above.
 */

const PROBLEM = "! ";
const ITEM = "- ";

// A dispatcher's label that starts like a mark is not one.
const unmarked = text => text.replace(/^([!-])\s/, "$1\u00a0");

const toLines = ({ text, isProblem, items = [] }) =>
	[
		isProblem ? PROBLEM + text : unmarked(text),
		...items.map(item => ITEM + isolated(item)),
	].map(line => line.replace(/[\r\n\u2028\u2029]+/g, " "));

/** A statement's lines as `{text, isProblem, items, isFolded}`, to show them. */
export const readStatement = lines => {
	const facts = [];
	for (const line of lines) {
		const [above, isProblem] = [facts.at(-1), line.startsWith(PROBLEM)];
		const text = isProblem ? line.slice(PROBLEM.length) : line;
		if (above && line.startsWith(ITEM)) {
			above.items.push(line.slice(ITEM.length));
			above.isFolded = !above.isProblem;
		} else facts.push({ text, isProblem, items: [], isFolded: false });
	}
	return facts;
};

const describeAnswer = (finding, language) => {
	const { result, problem } = finding;
	const asked = askedIn(finding);
	if (rulesOf(asked).input !== "damage" || result.blockedReason)
		return titledFinding(finding, language);
	const count = result.mediaIds.length;
	const text = describeFinding(finding, language);
	const untitled = problem ? say("statement.damage", { text }, language) : text;
	return bracketed(
		asked.label ? titledFinding(finding, language) : untitled,
		count > 0 && say("result.photos", { count }, language),
	);
};

/** What was done at the stop, less what was signed for at an earlier attempt. */
const workAt = (transport, stop, { asSigned, language }) => {
	const { current, attemptOf } = handoversAt(stop);
	const isEarlier = result => attemptOf(result) !== current;
	const signed = stop.tasks.flatMap(signaturesOf).filter(isEarlier);
	const covered = new Set(signed.flatMap(({ covers = [] }) => covers));
	// Each arrival blocks what was not loaded anew.
	const wasSignedFor = ({ task, result, notLoaded }) =>
		notLoaded
			? task.results.some(({ id }) => covered.has(id))
			: covered.has(result?.id) && isEarlier(result);
	const toSign = findings => forSigner(findings).filter(one => !wasSignedFor(one));

	const { notLoaded, returning } = goodsOf(transport);
	const [labels, amounts] = partition(
		toSign(
			linesAt(stop, { asSigned }).map(line =>
				!line.result && notLoaded.has(line.taskId) ? { ...line, notLoaded: true } : line,
			),
		).filter(line => line.result || line.notLoaded || line.task.required),
		line => line.isLabel,
	);
	const { kind } = visitedPlace(stop);
	const contextOf = ({ taskId }) => (returning.has(taskId) ? "return" : kind);
	const isUndone = task =>
		task.required && isOpen(task) && !isLabel(task) && !isSignature(task);
	return [
		...describeLabels(labels, contextOf, language),
		...amounts
			.filter(line => line.result)
			.map(line => describeAmount(line, language, { namesEarlier: signed.length === 0 })),
		...toSign(unfailedFindingsAt(stop).filter(one => isQuestion(askedIn(one)))).map(
			finding => ({
				text: describeAnswer(finding, language),
				isProblem: Boolean(finding.problem),
			}),
		),
		...forSigner(stop.tasks.filter(isUndone).map(task => ({ task }))).map(({ task }) => ({
			text: say("statement.notDone", { title: taskTitle(task, language) }, language),
			isProblem: true,
		})),
	];
};

/** A statement with no times: where, then the problems, then the rest. */
export const factsAt = (transport, stop, options) => {
	const told = (key, values) => ({ text: say(key, values, options.language) });
	const { name, address, kind, cargo, ...visited } = visitedPlace(stop);
	const reference = visited.reference ?? transport.reference;
	const place = joined([name, address], ", ") || stopTitle(stop, options.language);
	const goods = cargoOf(transport, { ...stop, kind, cargo });
	const labels = stop.tasks.filter(isLabel);
	const { returning } = goodsOf(transport);
	const isReturn = labels.length > 0 && labels.every(({ id }) => returning.has(id));
	const [problems, clean] = partition(
		workAt(transport, stop, options),
		({ isProblem }) => isProblem,
	);
	return [
		told("statement.heading", { place, context: isReturn ? "return" : kind }),
		...problems,
		reference && told("statement.reference", { reference }),
		goods && told("statement.goods", { goods }),
		...clean,
	]
		.filter(Boolean)
		.flatMap(toLines);
};

/** The same in any language and at any time, for as long as a signature would confirm the same. */
export const factsToSign = (transport, stop) =>
	factsAt(transport, stop, { asSigned: true, language: "en" });

/** The times that a signer confirms. They are plain data, so that a draft can freeze them. */
export const timesToSign = (stop, statuses, now) => {
	const attempt = currentAttempt(stop);
	if (!attempt?.arrival.at) return undefined;
	return {
		arrival: pick(attempt.arrival, ["at", "enteredAt", "clockErrorMs"]),
		...timeOnSite(attempt, statuses, { until: now }),
	};
};

export const describeArrival = (arrival, zone, language) =>
	say("statement.arrived", { time: formatRecorded(arrival, zone, language) }, language);

const describeStay = ({ onSiteMin, waitedMin }, language) => {
	const onSite = formatMinutes(onSiteMin, language);
	const key = waitedMin > 0 ? "statement.onSiteWaiting" : "statement.onSite";
	return say(key, { onSite, waited: formatMinutes(waitedMin, language) }, language);
};

/** What a signature at this stop would confirm now. `times` are from `timesToSign`. */
export const statementOf = (transport, stop, options = {}) => {
	const { language = stop.language, times } = options;
	const { arrival } = times ?? currentAttempt(stop) ?? {};
	return [
		...factsAt(transport, stop, { asSigned: true, language }),
		arrival?.at && describeArrival(arrival, stop.timeZone, language),
		times && describeStay(times, language),
	].filter(Boolean);
};
