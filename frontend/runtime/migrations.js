/*
 * How each slice that was stored in format 1 is read. iOS can be killed with only some rows
 * rewritten, so each function must also leave alone what it has already changed.
 */

const copy = ({ cursor, ...rest }) => ({
	...rest,
	cursor:
		cursor?.since === undefined
			? (cursor ?? null)
			: { byVehicle: { [cursor.vehicleId ?? ""]: cursor.since }, isAtEnd: true },
});

export const FROM_FORMAT_1 = { copy };
