import { group } from "d3-array";
import { definedFields } from "../definedFields.js";
import { KIND } from "../vocabulary.js";
import { addInOrder } from "./order.js";
import { settleStop } from "./settleStop.js";

const STEPS = { [KIND.arrived]: "arrived", [KIND.departed]: "departed" };

/** A record as an entry of a transport's history, with what the service stamped on it. */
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

export const applyToStop = (stop, records) => {
	const byList = group(records, listOf);
	const added = (list, makeEntry) => (byList.get(list) ?? []).map(makeEntry);
	const withSteps = list => addInOrder(stop[list], added(list, stepOf), "at");
	const withResults = list =>
		addInOrder(stop[list] ?? [], added(list, resultOf), "doneAt");
	const results = group(added("results", resultOf), result => result.taskId);
	return settleStop({
		...stop,
		visits: withSteps("visits"),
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
									results: addInOrder(task.results, results.get(task.id), "doneAt"),
								}
							: task,
					),
	});
};
