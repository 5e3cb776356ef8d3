import { omit, pick } from "es-toolkit";
import { readChanges } from "../../../../contract/schemas/protocol.js";

const RESULT = ["id", "value", "number", "unit", "mediaIds", "doneAt"];

/** A transport as a service sends it that keeps only plain statuses, times and results. */
export const plainTransport = transport => ({
	...pick(transport, ["id", "driverId", "status", "rejectReason", "cargo", "createdAt"]),
	stops: transport.stops.map(stop => ({
		...pick(stop, [
			"id",
			"seq",
			"address",
			"lat",
			"lon",
			"status",
			"arrivedAt",
			"departedAt",
		]),
		tasks: stop.tasks.map(task => ({
			...pick(task, ["id", "kind", "required", "expectedCode"]),
			results: task.results.map(result => pick(result, RESULT)),
		})),
	})),
});

/** The phone is sent every transport whole each time, as `rewrite` leaves it, and no `history`. */
export const sendWhole = (phone, rewrite = transport => transport) => {
	phone.network = async (operation, proceed, token, query) => {
		if (operation !== "fetchChanges") return proceed();
		const page = await proceed(token, { vehicleId: query.vehicleId });
		const transports = page.transports.map(one => (one.stops ? rewrite(one) : one));
		const sent = { ...omit(page, ["history", "resendSince"]), transports, records: [] };
		return readChanges(JSON.parse(JSON.stringify(sent))).value;
	};
};
