import { group } from "d3-array";
import { omit, pick, sumBy, uniq } from "es-toolkit";
import { definedFields } from "../definedFields.js";
import { goodsOf } from "./goods.js";
import { handoversAt, wasServed } from "./handover.js";
import { isHandedOver, linesAt, tidy } from "./lines.js";
import { attemptPlace, visitedPlace } from "./place.js";
import { recordedStopWith, withOffPlanWork } from "./recordedStops.js";
import {
	askedIn,
	findingsAt,
	isQuestion,
	signaturesAt,
	standingResults,
} from "./results.js";
import { timeOnSite } from "./timeOnSite.js";

const LARGEST_BYTES = 4000;
const SHORTENED_TEXT = 120;

/** How far the goods got, whether or not the stop is finished. */
const progressAt = stop => {
	const lines = linesAt(stop);
	const isShort = lines.some(line => line.isShort || line.stays > 0);
	if (lines.some(isHandedOver)) return isShort ? "partly" : "served";
	return wasServed(stop) && !isShort ? "served" : "not_served";
};

const PROOFS = {
	load: {
		served: "collection",
		partly: "part_collection",
		not_served: "attempted_collection",
	},
	unload: {
		served: "delivery",
		partly: "part_delivery",
		not_served: "attempted_delivery",
	},
};
const ANY_PROOF = { served: "stop", partly: "stop", not_served: "attempted_stop" };

const withRemovedTasks = (transport, stop) =>
	withOffPlanWork({ ...recordedStopWith(transport, stop.id), stop });

/** What a stop's receipt proves. It is a return if all the labels that it took were refused elsewhere. */
export const proofKindOf = (transport, stop) => {
	const whole = withRemovedTasks(transport, stop);
	const returned = goodsOf(transport).moves.filter(
		({ toStopId }) => toStopId === stop.id,
	);
	const taken = linesAt(whole).filter(line => line.isLabel && isHandedOver(line));
	if (returned.length > 0 && returned.length === taken.length) return "return";
	return (PROOFS[visitedPlace(stop).kind] ?? ANY_PROOF)[progressAt(whole)];
};

const numbersOf = numberOf => ({
	planned: numberOf("planned"),
	handedOver: numberOf("handedOver"),
	refused: numberOf("refused"),
	missing: numberOf("missing"),
	other: numberOf("other") || undefined,
	open: numberOf("open") || undefined,
	extra: numberOf("extra") || undefined,
	damaged: numberOf("damaged") || undefined,
});

const goodsLineOf = line =>
	definedFields({
		...pick(line, ["taskId", "code", "unit"]),
		...numbersOf(name => line[name]),
	});

// Labels and amounts may be the same goods, so they are never added up.
const totalsOf = lines =>
	[...group(lines, line => (line.isLabel ? "labels" : line.unit))].map(
		([unit, alike]) => {
			const numbers = numbersOf(name => tidy(sumBy(alike, line => line[name])));
			return definedFields({ unit, lines: alike.length, ...numbers });
		},
	);

const isAnswer = ({ task, result: { asked = task, value, number, blockedReason } }) =>
	task && isQuestion(asked) && !blockedReason && (value ?? number) !== undefined;

const isClean = line => line.handedOver === line.planned && !line.extra && !line.damaged;

const cut = value =>
	typeof value === "string" ? [...value].slice(0, SHORTENED_TEXT).join("") : value;

/** With at most `most` of each list. The lines that have no room of their own become totals. */
const shortened = (outcome, lines, most) => {
	const named = new Set(lines.filter(line => !isClean(line)).slice(0, most));
	const lists = {
		place: outcome.place,
		attempts: outcome.attempts.slice(-Math.max(most, 1)).map(one => omit(one, ["place"])),
		goods: [
			...[...named].map(goodsLineOf),
			...totalsOf(lines.filter(line => !named.has(line))).slice(0, Math.max(most, 4)),
		],
		answers: outcome.answers.slice(0, most),
		mediaIds: outcome.mediaIds.slice(0, Math.max(most, 1)),
		leftAt: outcome.leftAt?.slice(0, most),
	};
	return {
		...outcome,
		...JSON.parse(JSON.stringify(lists, (_name, value) => cut(value))),
		shortened: true,
	};
};

const fits = outcome =>
	new TextEncoder().encode(JSON.stringify(outcome)).length <= LARGEST_BYTES;

/**
 * What happened at a stop, for a system that applies no rules; nothing before its first
 * visit. `statuses` are the driver's. Whoever sends it adds its `version`.
 */
export const outcomeOf = (transport, planned, statuses = []) => {
	if (planned.visits.length === 0) return undefined;
	const stop = withRemovedTasks(transport, planned);
	const { attempts, current } = handoversAt(stop);
	const place = attemptPlace(stop, current);
	const lines = linesAt(stop);
	const findings = findingsAt(stop);
	const signatures = signaturesAt(stop);
	const leavings = standingResults(stop.goodsLeft);

	const outcome = definedFields({
		transportId: transport.id,
		stopId: stop.id,
		revision: transport.revision,
		state: stop.status === "done" ? progressAt(stop) : "open",
		place,
		attempts: attempts.map(attempt => {
			const own = attemptPlace(stop, attempt);
			return definedFields({
				arrivedAt: attempt.arrival.at,
				departedAt: attempt.departure?.at,
				waitedMin: timeOnSite(attempt, statuses, { stop }).waitedMin,
				reasonCode: attempt.failure,
				place: own.address === place.address && own.name === place.name ? undefined : own,
			});
		}),
		goods: lines.map(goodsLineOf),
		answers: findings.filter(isAnswer).map(({ task, result }) => {
			const { number, value, unit = askedIn({ task, result }).unit } = result;
			return definedFields({ taskId: task.id, number, value, unit });
		}),
		leftAt: leavings.length > 0 ? uniq(leavings.map(({ where }) => where)) : undefined,
		signerName: signatures.at(-1)?.signerName,
		mediaIds: uniq(
			[
				...signatures,
				...findings.map(({ result }) => result),
				...attempts.flatMap(({ departures }) => departures),
				...leavings,
			].flatMap(({ mediaIds = [] }) => mediaIds),
		),
		problems: uniq(stop.problems.map(({ kind }) => kind)),
	});
	if (fits(outcome)) return outcome;
	for (let most = 32; ; most >>= 1) {
		const shorter = shortened(outcome, lines, most);
		if (most === 0 || fits(shorter)) return shorter;
	}
};
