import { EMPTY_LISTS } from "../../../contract/apply/settleStop.js";
import { indexById } from "../../../contract/indexById.js";

/*
 * How each slice that was stored in format 1 is read. A kill can come with only some rows
 * rewritten, so each function must also leave alone what it has already changed.
 */

// What was done stays done, though a new driver would now have to try a closed stop again.
const takenOver = (entries, { status, driverId }) =>
	entries.map(entry =>
		status === "done" && entry.driverId && entry.driverId !== driverId
			? { ...entry, takenOver: true }
			: entry,
	);

const withHistories = (rows, heads) => {
	const transports = new Map(heads.map(({ id, fields }) => [id, fields]));
	return rows.map(({ stop, tasks, ...row }) => {
		const transport = transports.get(row.transportId) ?? {};
		return {
			...row,
			...(stop && {
				stop: {
					...EMPTY_LISTS,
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

const copy = ({ cursor, ...rest }) => ({
	...rest,
	stops: withHistories(rest.stops, rest.transports),
	notices: [...indexById(rest.notices.map(keptApart)).values()],
	cursor:
		cursor?.since === undefined
			? (cursor ?? null)
			: { byVehicle: { [cursor.vehicleId ?? ""]: cursor.since }, isAtEnd: true },
});

export const FROM_FORMAT_1 = { copy };
