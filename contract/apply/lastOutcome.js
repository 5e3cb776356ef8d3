import { group, max } from "d3-array";
import { isEqual, sortBy } from "es-toolkit";
import { definedFields } from "../definedFields.js";

export const outcomesIn = records =>
	records.flatMap(({ payload }) => payload.outcome ?? []);

const waitsOf = ({ attempts = [], waits = attempts }) =>
	waits.flatMap(({ arrivedAt, waitedMin }) =>
		arrivedAt && waitedMin > 0 ? { arrivedAt, waitedMin } : [],
	);

export const highestOf = given => {
	const outcomes = given.filter(Boolean);
	const inOrder = sortBy(outcomes, [
		({ version }) => version ?? 0,
		one => JSON.stringify(waitsOf(one)),
	]);
	const waits = waitsOf(inOrder.at(-1));
	return definedFields({
		revision: max(outcomes, ({ revision }) => revision),
		version: inOrder.at(-1).version,
		waits: waits.length > 0 ? waits : undefined,
	});
};

/**
 * A stop keeps no outcome. Its `lastOutcome` has the highest `revision` and `version` seen,
 * and that version's `waits`, since a driver who takes over is not sent another's statuses.
 */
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
