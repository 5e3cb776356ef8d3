import isEqual from "fast-deep-equal";
import { groupBy, indexById } from "../../../contract/apply/entries.js";
import { settleStop } from "../../../contract/apply/settleStop.js";
import { settleTransport } from "../../../contract/apply/settleTransport.js";
import { isFinished } from "../../utils/rules/transportRules.js";

/*
 * A transport is stored as a head, `{id, fields, rowIds, finishedAt}`, and rows of a few
 * tasks each, `{id, transportId, stopId, tasks}`. A stop's first row also has its own
 * fields, as `stop`. No row grows large, and a change rewrites little.
 */

const TASKS_PER_ROW = 10;

const rowsOfStop = (transportId, { tasks, problems, changedAfterSigning, ...stop }) =>
	Array.from({ length: Math.ceil(tasks.length / TASKS_PER_ROW) || 1 }, (_, part) => ({
		id: JSON.stringify([transportId, stop.id, part]),
		transportId,
		stopId: stop.id,
		...(part === 0 && { stop }),
		tasks: tasks.slice(part * TASKS_PER_ROW, (part + 1) * TASKS_PER_ROW),
	}));

export const mergeTransports = (copy, transports, now) => {
	if (transports.length === 0) return {};
	const heads = indexById(copy.transports);
	const stopRows = indexById(copy.stops);

	for (const { stops, ...fields } of transports) {
		const old = heads.get(fields.id);
		const rows = indexById(stops.flatMap(stop => rowsOfStop(fields.id, stop)));
		for (const id of old?.rowIds ?? []) if (!rows.has(id)) stopRows.delete(id);

		const changedRows = [...rows.values()].filter(
			row => !isEqual(row, stopRows.get(row.id)),
		);
		for (const row of changedRows) stopRows.set(row.id, row);

		const finishedAt = isFinished(fields) ? (old?.finishedAt ?? now) : null;
		const head = { id: fields.id, fields, rowIds: [...rows.keys()], finishedAt };
		if (changedRows.length > 0 || !isEqual(head, old)) heads.set(head.id, head);
	}
	return { stops: [...stopRows.values()], transports: [...heads.values()] };
};

export const dropTransports = (copy, shouldGo) => {
	const transports = copy.transports.filter(head => !shouldGo(head));
	const kept = new Set(transports.map(head => head.id));
	return { transports, stops: copy.stops.filter(row => kept.has(row.transportId)) };
};

// Keyed by a stop's first row, so that a stop that has not changed stays the same object.
const joined = new WeakMap();

const joinStop = rows => {
	const known = joined.get(rows[0]);
	if (
		known?.rows.length === rows.length &&
		known.rows.every((row, i) => row === rows[i])
	) {
		return known.stop;
	}
	const stop = settleStop({ ...rows[0].stop, tasks: rows.flatMap(row => row.tasks) });
	joined.set(rows[0], { rows, stop });
	return stop;
};

// A head is replaced whenever one of its rows is, so it can stand for the whole.
const assembled = new WeakMap();

export const assembleTransports = (heads, stopRows) => {
	const rowsById = indexById(stopRows);
	const assemble = ({ fields, rowIds }) => {
		// A kill in mid-write can leave a row missing until the next fetch.
		const found = rowIds.flatMap(id => rowsById.get(id) ?? []);
		const stops = [...groupBy(found, row => row.stopId).values()]
			.filter(([first]) => first.stop)
			.map(joinStop);
		return stops.length > 0 ? [settleTransport({ ...fields, stops })] : [];
	};
	return heads.flatMap(head => {
		if (!assembled.has(head)) assembled.set(head, assemble(head));
		return assembled.get(head);
	});
};
