import { group } from "d3-array";
import { indexById } from "../indexById.js";
import { isDecision, KIND } from "../vocabulary.js";
import { applyToStop, entryOf } from "./applyToStop.js";
import { addInOrder } from "./order.js";
import { settleTransport } from "./settleTransport.js";

const DECISIONS = { [KIND.accepted]: "accepted", [KIND.rejected]: "rejected" };

const decisionOf = record =>
	entryOf(record, { at: record.at, status: DECISIONS[record.kind] });

/** The stop of the plan that a record belongs to. Only one that names none needs a search. */
const createStopFinder = ({ stops }) => {
	const byId = indexById(stops);
	let stopIdByTask;
	return ({ kind, payload: { stopId, taskId, asked } }) => {
		const named = byId.get(stopId);
		if (kind !== KIND.result || named?.tasks.some(({ id }) => id === taskId))
			return named?.id;
		// A task that has moved to another stop was not done there.
		if (asked && stopId) return undefined;
		stopIdByTask ??= new Map(
			stops.flatMap(stop => stop.tasks.map(task => [task.id, stop.id])),
		);
		return stopIdByTask.get(taskId);
	};
};

const applyToTransport = (transport, records) => {
	const plannedStopId = createStopFinder(transport);
	const decisions = records.filter(isDecision).map(decisionOf);
	const work = records.filter(record => !isDecision(record));
	const workByStop = group(work, plannedStopId);
	return settleTransport({
		...transport,
		decisions: addInOrder(transport.decisions, decisions, "at"),
		offPlan: addInOrder(transport.offPlan, workByStop.get(undefined) ?? [], "at"),
		stops: transport.stops.map(stop =>
			workByStop.has(stop.id) ? applyToStop(stop, workByStop.get(stop.id)) : stop,
		),
	});
};

export const applyToTransports = (transports, records) => {
	const byTransport = group(records, record => record.payload.transportId);
	return transports.map(transport =>
		byTransport.has(transport.id)
			? applyToTransport(transport, byTransport.get(transport.id))
			: transport,
	);
};
