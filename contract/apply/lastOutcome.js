import { group, max } from "d3-array";
import { isEqual } from "es-toolkit";
import { definedFields } from "../definedFields.js";

export const outcomesIn = records =>
	records.flatMap(({ payload }) => payload.outcome ?? []);

export const highestOf = outcomes =>
	definedFields({
		revision: max(outcomes, outcome => outcome?.revision),
		version: max(outcomes, outcome => outcome?.version),
	});

/** A stop keeps no outcome, only as its `lastOutcome` the highest `revision` and `version` seen. */
export const withLastOutcomes = (transport, outcomes) => {
	if (outcomes.length === 0) return transport;
	const byStop = group(outcomes, outcome => outcome.stopId);
	const noted = stop => {
		const lastOutcome =
			byStop.has(stop.id) && highestOf([stop.lastOutcome, ...byStop.get(stop.id)]);
		return !lastOutcome || isEqual(lastOutcome, stop.lastOutcome)
			? stop
			: { ...stop, lastOutcome };
	};
	return { ...transport, stops: transport.stops.map(noted) };
};
