import { randomUUID } from "node:crypto";
import { KIND } from "../../contract/vocabulary.js";

let lastMs = 0;

/** A driver's record. Each one is made at a later time than the one before. */
export const record = (kind, payload, at) => {
	lastMs = Math.max(lastMs + 1, Date.now() + 1);
	return { id: randomUUID(), kind, at: at ?? new Date(lastMs).toISOString(), payload };
};

export const daysAgo = days => new Date(Date.now() - days * 86_400_000).toISOString();

export const DIRECTIVE = {
	stationName: "Autohof",
	lat: 53,
	lon: 10,
	maxLitres: 400,
	validUntil: daysAgo(-1),
};

export const position = (fields, at) =>
	record(KIND.position, { vehicleId: "truck-1", lat: 53.55, lon: 10.01, ...fields }, at);

export const status = (activity, fields, at) =>
	record(KIND.statusOpened, { vehicleId: "truck-1", activity, ...fields }, at);

export const message = (text, fields) => record(KIND.message, { text, ...fields });

export const workOn = transportId => {
	const make = (kind, payload) => record(kind, { transportId, ...payload });
	return {
		accept: () => make(KIND.accepted),
		reject: (reason = "Out of hours") => make(KIND.rejected, { reason }),
		arrive: (stopId, fields) => make(KIND.arrived, { stopId, ...fields }),
		depart: (stopId, fields) => make(KIND.departed, { stopId, ...fields }),
		undo: ({ id, kind, payload }) =>
			make(KIND.undone, {
				stopId: payload.stopId,
				step: kind.split(".")[1],
				targetId: id,
			}),
		result: (taskId, fields) => make(KIND.result, { taskId, ...fields }),
		damage: (stopId, fields) => make(KIND.damage, { stopId, ...fields }),
	};
};
