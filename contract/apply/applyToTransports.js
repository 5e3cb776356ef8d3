import { group } from "d3-array";
import { indexById } from "../indexById.js";
import { atOnce, mapInSteps } from "../steps.js";
import { isDecision, KIND } from "../vocabulary.js";
import { applyToStop } from "./applyToStop.js";
import { entryOf } from "./entries.js";
import { outcomesIn, withLastOutcomes } from "./lastOutcome.js";
import { mergeInOrder } from "./mergeInOrder.js";
import { settleTransport } from "./settleTransport.js";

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

/** A status bears on a transport only by the outcome that it carries. */
export const isStatus = ({ kind }) => kind.startsWith("status.");

export const transportIdOf = record =>
	(isStatus(record) ? record.payload.outcome : record.payload)?.transportId;

export function* applyInSteps(given, bearing) {
	const transport = withLastOutcomes(given, outcomesIn(bearing));
	const withOffer = record =>
		record.payload.revision < transport.offerRevision && !record.takenOver
			? { ...record, earlierOffer: true }
			: record;
	const records = bearing.filter(record => !isStatus(record)).map(withOffer);
	if (records.length === 0) return transport;
	const decisions = records.filter(record => isDecision(record) && !record.earlierOffer);
	const work = records.filter(record => !isDecision(record));
	yield;
	const workByStop = group(work, createStopFinder(transport));
	return settleTransport({
		...transport,
		decisions: mergeInOrder(transport.decisions, decisions.map(entryOf)),
		offPlan: mergeInOrder(transport.offPlan, workByStop.get(undefined) ?? []),
		stops: yield* mapInSteps(transport.stops, stop =>
			workByStop.has(stop.id) ? applyToStop(stop, workByStop.get(stop.id)) : stop,
		),
	});
}

export const applyToTransports = (transports, records) => {
	const byTransport = group(records, transportIdOf);
	return transports.map(transport =>
		byTransport.has(transport.id)
			? atOnce(applyInSteps(transport, byTransport.get(transport.id)))
			: transport,
	);
};
