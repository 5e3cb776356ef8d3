import { group } from "d3-array";
import { definedFields } from "../definedFields.js";
import { KIND } from "../vocabulary.js";
import { mergeInOrder } from "./mergeInOrder.js";
import { settleStop } from "./settleStop.js";

export const secondOf = time => time?.replace(/\.\d+Z$/, "");

const STEPS = { [KIND.arrived]: "arrived", [KIND.departed]: "departed" };

/** A record as an entry of a transport, with what the service stamped on it. */
export const entryOf = ({ kind, at, payload, receivedAt, ...stamps }, fields) =>
	definedFields({
		...payload,
		transportId: undefined,
		stopId: undefined,
		outcome: undefined,
		...stamps,
		...fields,
	});

const resultOf = record =>
	entryOf(record, { doneAt: record.at, mediaIds: record.payload.mediaIds ?? [] });
const stepOf = record =>
	entryOf(record, { at: record.at, step: STEPS[record.kind] ?? record.payload.step });

const LISTS = {
	[KIND.arrived]: "visits",
	[KIND.departed]: "visits",
	[KIND.undone]: "undos",
	[KIND.reopened]: "reopenings",
	[KIND.result]: "results",
	[KIND.damage]: "damages",
	[KIND.extraLabel]: "extras",
	[KIND.goodsLeft]: "goodsLeft",
};

const listOf = ({ kind, payload }) =>
	payload.step === "result" ? "takeBacks" : LISTS[kind];

// A service that keeps only a stop's two times gives visits with no id.
const givesWay = (implied, visits) =>
	visits.some(
		({ id, step, at, follows, arrivalId }) =>
			id &&
			step === implied.step &&
			(secondOf(at) === secondOf(implied.at) || !(follows || arrivalId)),
	);

const withoutImplied = visits =>
	visits.every(({ id }) => id)
		? visits
		: visits.filter(visit => visit.id || !givesWay(visit, visits));

export const applyToStop = (stop, records) => {
	const byList = group(records, listOf);
	const added = (list, makeEntry) => (byList.get(list) ?? []).map(makeEntry);
	const withSteps = list => mergeInOrder(stop[list], added(list, stepOf), "at");
	const withResults = list =>
		mergeInOrder(stop[list] ?? [], added(list, resultOf), "doneAt");
	const results = group(added("results", resultOf), result => result.taskId);
	return settleStop({
		...stop,
		visits: withoutImplied(withSteps("visits")),
		undos: withSteps("undos"),
		reopenings: withSteps("reopenings"),
		takeBacks: withSteps("takeBacks"),
		damages: withResults("damages"),
		extras: withResults("extras"),
		goodsLeft: withResults("goodsLeft"),
		tasks:
			results.size === 0
				? stop.tasks
				: stop.tasks.map(task =>
						results.has(task.id)
							? {
									...task,
									results: mergeInOrder(task.results, results.get(task.id), "doneAt"),
								}
							: task,
					),
	});
};
