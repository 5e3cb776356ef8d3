import { EMPTY_HISTORY } from "../../contract/apply/settleStop.js";

/*
 * How each slice that was stored in format 1 is read. iOS can be killed with only some rows
 * rewritten, so each function must also leave alone what it has already changed.
 */

const withHistories = (rows, heads) => {
	const drivers = new Map(heads.map(({ id, fields }) => [id, fields.driverId]));
	return rows.map(row =>
		row.stop
			? {
					...row,
					stop: { ...EMPTY_HISTORY, driverId: drivers.get(row.transportId), ...row.stop },
				}
			: row,
	);
};

// A notice of format 1 does not know the plan that the driver last saw, so no later change may rewrite it.
const keptApart = notice =>
	notice.seen ? notice : { ...notice, id: notice.id.replace(/^plan /, "earlier plan ") };

const copy = ({ cursor, ...rest }) => ({
	...rest,
	stops: withHistories(rest.stops, rest.transports),
	notices: rest.notices.map(keptApart),
	cursor:
		cursor?.since === undefined
			? (cursor ?? null)
			: { byVehicle: { [cursor.vehicleId ?? ""]: cursor.since }, isAtEnd: true },
});

export const FROM_FORMAT_1 = { copy };
