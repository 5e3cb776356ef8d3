import { group } from "d3-array";
import { partition } from "es-toolkit";
import {
	askedIn,
	everyFinding,
	signaturesAt,
	standInOf,
	troubledFindings,
} from "../rules/results.js";
import { waitsGivenSince } from "../rules/signedWait.js";
import { isLabel } from "../taskKinds/barcode.js";
import { askedOf } from "../taskKinds/kinds.js";
import { say } from "./catalogue.js";
import { joined } from "./direction.js";
import {
	describeExpected,
	describeFinding,
	describeProblem,
	describeReason,
	dotted,
	findingTitle,
	labelName,
	problemName,
	taskTitle,
	voidedName,
} from "./results.js";

/* What a reader of the record must know of a stop, beyond its times. */

export const OFF_PLAN = "Removed from the plan";
export const NOT_SIGNED_FOR = "Not signed for";
export const BY_HAND = "Entered by hand";

const NAMED_SINGLY = 3;
const OF_WHOLE_STOP = new Set(["conflict", "misplaced"]);
const TOLD_BY_VALUE = new Set(["amount", "changed", "extra"]);

/** A finding, with the name of its problem where its title and own words leave that out. */
export const describeInFull = (finding, language) => {
	const { problem, result } = finding;
	if (problem === "remark") {
		const signed = describeFinding({
			...finding,
			result: { ...result, note: undefined },
		});
		return say("crew.withReservation", { signed, note: result.note });
	}
	const isToldByTitle = problem === "damage" && !askedIn(finding).label;
	const isTold = result.blockedReason || TOLD_BY_VALUE.has(problem) || isToldByTitle;
	return dotted(
		!isTold && problemName(problem, language),
		describeFinding(finding, language),
	);
};

/** A label's code is its title and its result, and is said once. */
export const titledFinding = (finding, language) => {
	const { problem, result } = finding;
	const standIn = standInOf(finding);
	if (standIn || (isLabel(askedIn(finding)) && !problem && !result.blockedReason)) {
		const key = standIn ? "standIn.handedOver" : "label.handedOver";
		return dotted(
			say(key, { name: labelName(finding, language), standIn }, language),
			problem === "mismatch" && problemName(problem, language),
			describeReason(result, language),
		);
	}
	if (problem === "remark" && !result.voided)
		return say("result.reservation", { note: result.note }, language);
	const title = findingTitle(finding, language);
	return say(
		"result.titled",
		{ title, text: describeInFull(finding, language) },
		language,
	);
};

/** What the driver was asked, if the plan asks something else now. */
export const describeAsked = ({ task, result: { asked } }) =>
	asked && JSON.stringify(askedOf(asked)) !== JSON.stringify(askedOf(task))
		? say("crew.askedThen", { asked: dotted(taskTitle(asked), describeExpected(asked)) })
		: undefined;

const countOfTasks = findings => {
	const noun = findings.every(finding => isLabel(askedIn(finding))) ? "label" : "result";
	return say(`crew.count.${noun}`, { count: findings.length });
};

const inBrief = (findings, note) =>
	[...group(findings, ({ problem }) => problem)].flatMap(([problem, alike]) =>
		(alike.length > NAMED_SINGLY
			? [say("result.titled", { title: problemName(problem), text: countOfTasks(alike) })]
			: alike.map(titledFinding)
		).map(text => dotted(text, note)),
	);

const troubleAt = (stop, { isOwn, isLast }, note) => {
	const ofResults = troubledFindings(stop).filter(({ result }) => isOwn(result));
	const ofStop = stop.problems.filter(({ kind }) => isLast && OF_WHOLE_STOP.has(kind));
	return [
		...inBrief(ofResults, note),
		...ofStop.map(problem => dotted(describeProblem(stop, problem), note)),
	];
};

/**
 * One attempt's results that were not clean, in a few lines: the `trouble` that stands, and
 * what a later attempt has `settled`. `isOwn(result)` picks the attempt's results.
 */
export const troubleIn = ({ stop, offPlan }, attempt) => {
	const own = everyFinding(stop).filter(({ result }) => attempt.isOwn(result));
	const changed = new Set(stop.changedAfterSigning);
	const [renamed, unsigned] = partition(
		own.filter(({ result }) => changed.has(result.id)),
		({ result }) => result.signedAt,
	);
	const titles =
		unsigned.length > NAMED_SINGLY
			? countOfTasks(unsigned)
			: joined(unsigned.map(findingTitle), ", ");
	const isRetimed =
		stop.visits.some(one => changed.has(one.id) && attempt.isOwn(one)) ||
		waitsGivenSince(stop, signaturesAt(stop).filter(attempt.isOwn), attempt.statuses)
			.length > 0;
	const isSettled = ({ result, problem }) =>
		problem && result.voided === "reopened" && !result.departureId;
	return {
		trouble: [
			...troubleAt(stop, attempt),
			...(offPlan ? troubleAt(offPlan, attempt, OFF_PLAN) : []),
			titles && say("crew.notSignedFor", { titles }),
			renamed.length > 0 && say("crew.renamed"),
			isRetimed && say("crew.retimed"),
		].filter(Boolean),
		settled: inBrief(own.filter(isSettled), voidedName({ voided: "reopened" })),
	};
};
