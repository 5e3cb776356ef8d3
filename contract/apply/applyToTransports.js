import { isDecision, KIND } from "../vocabulary.js";
import { applyToStop, entryOf } from "./applyToStop.js";
import { addEntries, groupBy } from "./entries.js";
import { settleTransport } from "./settleTransport.js";

const DECISIONS = { [KIND.accepted]: "accepted", [KIND.rejected]: "rejected" };

const decisionOf = record =>
	entryOf(record, { at: record.at, status: DECISIONS[record.kind] });

const applyToTransport = (transport, records) => {
	const stopIds = new Set(transport.stops.map(stop => stop.id));
	const taskIds = new Set(records.map(record => record.payload.taskId));
	const stopIdByTask = new Map();
	for (const stop of transport.stops) {
		for (const { id } of stop.tasks) if (taskIds.has(id)) stopIdByTask.set(id, stop.id);
	}
	const plannedStopId = ({ kind, payload: { stopId, taskId, asked } }) => {
		if (kind !== KIND.result) return stopIds.has(stopId) ? stopId : undefined;
		// A task that has moved to another stop was not done there.
		const planned = stopIdByTask.get(taskId);
		return asked && stopId && stopId !== planned ? undefined : planned;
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
