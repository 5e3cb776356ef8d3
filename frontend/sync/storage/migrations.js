import { uniqBy } from "es-toolkit";
import { withCodedReason } from "./codedReasons.js";

/*
 * A step never changes, so it calls none of the app's rules. A kill can come with only some
 * rows rewritten, so each step must also leave alone what it or a later one has changed.
 */

// What was done stays done, though a new driver would now have to try a closed stop again.
const takenOver = (entries, { status, driverId }) =>
	entries.map(entry =>
		status === "done" && entry.driverId && entry.driverId !== driverId
			? { ...entry, takenOver: true }
			: entry,
	);

const withLists = (rows, heads) => {
	const transports = new Map(heads.map(({ id, fields }) => [id, fields]));
	return rows.map(({ stop, tasks, ...row }) => {
		const transport = transports.get(row.transportId) ?? {};
		return {
			...row,
			...(stop && {
				stop: {
					...{ reopenings: [], takeBacks: [], damages: [], extras: [] },
					driverId: transport.driverId,
					...stop,
					visits: takenOver(stop.visits, transport),
					undos: takenOver(stop.undos, transport),
				},
			}),
			tasks: tasks.map(task => ({
				...task,
				results: takenOver(task.results, transport),
			})),
		};
	});
};

// A notice of format 1 does not know the plan that the driver last saw, so no later change may rewrite it.
const keptApart = notice =>
	notice.seen ? notice : { ...notice, id: notice.id.replace(/^plan /, "earlier plan ") };

const copyOfFormat2 = ({ cursor, ...rest }) => ({
	...rest,
	stops: withLists(rest.stops, rest.transports),
	notices: uniqBy(rest.notices.map(keptApart), ({ id }) => id),
	cursor:
		cursor?.since === undefined
			? (cursor ?? null)
			: { byVehicle: { [cursor.vehicleId ?? ""]: cursor.since }, isAtEnd: true },
});

const withGoodsLeft = row =>
	row.stop && !row.stop.goodsLeft
		? { ...row, stop: { ...row.stop, goodsLeft: [] } }
		: row;

// What each format after the first changes, by slice. Add one whenever a row changes shape.
const STEPS = [
	{ copy: copyOfFormat2 },
	{
		copy: copy => ({ ...copy, stops: copy.stops.map(withGoodsLeft) }),
		drafts: slice => ({ ...slice, drafts: slice.drafts.map(withCodedReason) }),
	},
];

/** Stored in each slice's `_persist` row. */
export const FORMAT_VERSION = STEPS.length + 1;

export const migrated = (name, stored, version) =>
	STEPS.slice(version - 1).reduce((slice, step) => step[name]?.(slice) ?? slice, stored);
