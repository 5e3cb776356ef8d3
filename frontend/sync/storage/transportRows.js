import { group } from "d3-array";
import { isEqual } from "es-toolkit";
import { hasSameEntries } from "../../utils/hasSameEntries.js";
import { keepingDone } from "../../../contract/apply/adoptTransport.js";
import { settleStop } from "../../../contract/apply/settleStop.js";
import { settleTransport } from "../../../contract/apply/settleTransport.js";
import { indexById } from "../../../contract/indexById.js";
import { mapInSteps } from "../../../contract/steps.js";
import { isFinished } from "../../../contract/vocabulary.js";
import { isOlderThan } from "../../utils/rules/ageing.js";

/*
 * A transport is stored as a head, `{id, fields, rowIds, finishedAt, idleSince?}`, a route,
 * and rows of a few tasks each, `{id, transportId, stopId, tasks}`. A stop's first row also
 * has its own fields, as `stop`. A result rewrites one row, however large the transport.
 */

const TASKS_PER_ROW = 10;
const NO_ROUTE = { routePolyline: "", speedCameras: [] };

// The lists that are left out follow from the rest.
const rowsOfStop = (
	transportId,
	{ tasks, attempts, problems, changedAfterSigning, ...stop },
) =>
	Array.from({ length: Math.ceil(tasks.length / TASKS_PER_ROW) || 1 }, (_, part) => ({
		id: JSON.stringify([transportId, stop.id, part]),
		transportId,
		stopId: stop.id,
		...(part === 0 && { stop }),
		tasks: tasks.slice(part * TASKS_PER_ROW, (part + 1) * TASKS_PER_ROW),
	}));

// Each stop and its rows, looked up by either.
const rowsByStop = new WeakMap();
const stopByFirstRow = new WeakMap();

const remember = (stop, rows) => {
	stopByFirstRow.set(rows[0], stop);
	rowsByStop.set(stop, rows);
};

const splitStop = (transportId, stop) => {
	if (!rowsByStop.has(stop)) remember(stop, rowsOfStop(transportId, stop));
	return rowsByStop.get(stop);
};

const putIfChanged = (rowsById, row) =>
	!isEqual(row, rowsById.get(row.id)) && Boolean(rowsById.set(row.id, row));

export const putTransports = (copy, transports, now) => {
	if (transports.length === 0) return {};
	const heads = indexById(copy.transports);
	const routes = indexById(copy.routes);
	const stopRows = indexById(copy.stops);

	for (const { stops, routePolyline, speedCameras, ...fields } of transports) {
		const { id } = fields;
		const old = heads.get(id);
		const rows = indexById(stops.flatMap(stop => splitStop(id, stop)));
		for (const rowId of old?.rowIds ?? []) if (!rows.has(rowId)) stopRows.delete(rowId);

		const changedRows = [...rows.values()].filter(row => putIfChanged(stopRows, row));
		putIfChanged(routes, { id, routePolyline, speedCameras });

		const finishedAt = isFinished(fields) ? (old?.finishedAt ?? now) : null;
		const head = { id, fields, rowIds: [...rows.keys()], finishedAt };
		const { idleSince, ...before } = old ?? {};
		// A head lists every row, so it is rewritten for its age at most once a day.
		const wasIdle = changedRows.length > 0 && isOlderThan(1, idleSince, now);
		if (wasIdle || !isEqual(head, before)) heads.set(id, head);
	}
	return {
		stops: [...stopRows.values()],
		routes: [...routes.values()],
		transports: [...heads.values()],
	};
};

/** `change(head)` answers the head, another in its place, or nothing to drop the transport. */
export const changeTransports = (copy, change) => {
	const transports = copy.transports.flatMap(head => change(head) ?? []);
	const kept = new Set(transports.map(head => head.id));
	return {
		transports,
		routes: copy.routes.filter(route => kept.has(route.id)),
		stops: copy.stops.filter(row => kept.has(row.transportId)),
	};
};

const joinStop = rows => {
	const known = stopByFirstRow.get(rows[0]);
	if (known && hasSameEntries(rowsByStop.get(known), rows)) return known;
	const stop = keepingDone(settleStop, {
		...rows[0].stop,
		tasks: rows.flatMap(row => row.tasks),
	});
	remember(stop, rows);
	return stop;
};

// A kill in mid-write can leave a row missing until the next fetch.
const rowsNamed = (rowIds, rowsById) =>
	rowIds.flatMap(rowId => rowsById.get(rowId) ?? []);

const byStop = rows =>
	[...group(rows, row => row.stopId).values()].filter(([first]) => first.stop);

/** Steps that spare the first screen most of the work of `assembleTransports`. */
export const joinStopsAhead = ({ transports, stops }) => {
	const rowsById = indexById(stops);
	const groups = transports.flatMap(({ rowIds }) => byStop(rowsNamed(rowIds, rowsById)));
	return mapInSteps(groups, joinStop);
};

// A transport none of whose rows has changed stays the same object.
const assembled = new WeakMap();

export const assembleTransports = (heads, routes, stopRows) => {
	const routesById = indexById(routes);
	const rowsById = indexById(stopRows);
	const assemble = (fields, route, rows) => {
		const stops = byStop(rows).map(joinStop);
		return stops.length > 0 ? [settleTransport({ ...route, ...fields, stops })] : [];
	};
	return heads.flatMap(({ id, fields, rowIds }) => {
		const route = routesById.get(id) ?? NO_ROUTE;
		const rows = rowsNamed(rowIds, rowsById);
		const parts = [route, ...rows];
		if (!hasSameEntries(assembled.get(fields)?.parts ?? [], parts))
			assembled.set(fields, { parts, transports: assemble(fields, route, rows) });
		return assembled.get(fields).transports;
	});
};
