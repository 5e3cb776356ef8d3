import isEqual from "fast-deep-equal";
import { indexById } from "../../contract/apply/entries.js";
import { settleTransport } from "../../contract/apply/settleTransport.js";
import { isFinished } from "../utils/transportRules.js";

/*
 * A transport is stored as a head, `{id, fields, stopIds, finishedAt?}`, and one row
 * per stop, `{id, transportId, stop}`. No row grows large, and a change rewrites little.
 */

const stopRowId = (transportId, stopId) => JSON.stringify([transportId, stopId]);

export const mergeTransports = (copy, transports, now) => {
	if (transports.length === 0) return {};
	const heads = indexById(copy.transports);
	const stopRows = indexById(copy.stops);

	for (const { stops, ...fields } of transports) {
		const old = heads.get(fields.id);
		const stopIds = stops.map(stop => stopRowId(fields.id, stop.id));
		const kept = new Set(stopIds);
		for (const id of old?.stopIds ?? []) if (!kept.has(id)) stopRows.delete(id);

		const changedRows = stops
			.map((stop, index) => ({ id: stopIds[index], transportId: fields.id, stop }))
			.filter(row => !isEqual(row, stopRows.get(row.id)));
		for (const row of changedRows) stopRows.set(row.id, row);

		const finishedAt = isFinished(fields) ? (old?.finishedAt ?? now) : null;
		const head = { id: fields.id, fields, stopIds, finishedAt };
		if (changedRows.length > 0 || !isEqual(head, old)) heads.set(head.id, head);
	}
	return { stops: [...stopRows.values()], transports: [...heads.values()] };
};

export const dropTransports = (copy, shouldGo) => {
	const transports = copy.transports.filter(head => !shouldGo(head));
	const kept = new Set(transports.map(head => head.id));
	return { transports, stops: copy.stops.filter(row => kept.has(row.transportId)) };
};

// A head is replaced whenever one of its stops is, so it can stand for the whole.
const assembled = new WeakMap();

export const assembleTransports = (heads, stops) => {
	const stopRows = indexById(stops);
	const assemble = ({ fields, stopIds }) => {
		// A kill in mid-write can leave a stop missing until the next fetch.
		const found = stopIds.flatMap(id => stopRows.get(id)?.stop ?? []);
		return found.length > 0 ? [settleTransport({ ...fields, stops: found })] : [];
	};
	return heads.flatMap(head => {
		if (!assembled.has(head)) assembled.set(head, assemble(head));
		return assembled.get(head);
	});
};
