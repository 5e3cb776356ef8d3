import { isDecision, KIND } from "../vocabulary.js";
import { addEntries, compact, groupBy } from "./entries.js";
import { settleStop } from "./settleStop.js";
import { settleTransport } from "./settleTransport.js";

const DECISIONS = { [KIND.accepted]: "accepted", [KIND.rejected]: "rejected" };
const STEPS = { [KIND.arrived]: "arrived", [KIND.departed]: "departed" };

const entryOf = ({ id, payload, driverId, late }, fields) =>
	compact({
		...payload,
		transportId: undefined,
		stopId: undefined,
		id,
		driverId,
		late,
		...fields,
	});

const resultOf = record =>
	entryOf(record, { doneAt: record.at, mediaIds: record.payload.mediaIds ?? [] });
const visitOf = record => entryOf(record, { at: record.at, step: STEPS[record.kind] });
const undoOf = record => entryOf(record, { at: record.at });
const decisionOf = record =>
	entryOf(record, { at: record.at, status: DECISIONS[record.kind] });

const applyToStop = (stop, records) => {
	const ofKind = (...kinds) => records.filter(record => kinds.includes(record.kind));
	const results = groupBy(ofKind(KIND.result).map(resultOf), result => result.taskId);
	const visits = ofKind(KIND.arrived, KIND.departed).map(visitOf);
	return settleStop({
		...stop,
		visits: addEntries(stop.visits, visits, "at"),
		undos: addEntries(stop.undos, ofKind(KIND.undone).map(undoOf), "at"),
		damages: addEntries(stop.damages, ofKind(KIND.damage).map(resultOf), "doneAt"),
		tasks:
			results.size === 0
				? stop.tasks
				: stop.tasks.map(task =>
						results.has(task.id)
							? {
									...task,
									results: addEntries(task.results, results.get(task.id), "doneAt"),
								}
							: task,
					),
	});
};

const applyToTransport = (transport, records) => {
	const stopIds = new Set(transport.stops.map(stop => stop.id));
	const taskIds = new Set(records.map(record => record.payload.taskId));
	const stopIdByTask = new Map();
	for (const stop of transport.stops) {
		for (const { id } of stop.tasks) if (taskIds.has(id)) stopIdByTask.set(id, stop.id);
	}
	const plannedStopId = ({ kind, payload }) => {
		const stopId =
			kind === KIND.result ? stopIdByTask.get(payload.taskId) : payload.stopId;
		return stopIds.has(stopId) ? stopId : undefined;
	};

	const decisions = records.filter(isDecision).map(decisionOf);
	const work = records.filter(record => !isDecision(record));
	const workByStop = groupBy(work, plannedStopId);
	return settleTransport({
		...transport,
		decisions: addEntries(transport.decisions, decisions, "at"),
		offPlan: addEntries(transport.offPlan, workByStop.get(undefined) ?? [], "at"),
		stops: transport.stops.map(stop =>
			workByStop.has(stop.id) ? applyToStop(stop, workByStop.get(stop.id)) : stop,
		),
	});
};

export const applyToTransports = (transports, records) => {
	const byTransport = groupBy(records, record => record.payload.transportId);
	return transports.map(transport =>
		byTransport.has(transport.id)
			? applyToTransport(transport, byTransport.get(transport.id))
			: transport,
	);
};
