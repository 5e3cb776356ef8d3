import { LIMITS } from "../../../contract/limits.js";

const KG_PER_UNIT = { g: 0.001, kg: 1, t: 1000, lb: 0.45359237, lbs: 0.45359237 };
const LONGEST_STOP_MS = 12 * 60 * 60 * 1000;
const LARGEST_QUANTITY = 999_999_999;

export const isFinished = ({ status, withdrawnAt }) =>
	Boolean(withdrawnAt) || status === "done" || status === "rejected";

export const isOffer = transport => transport.status === "new" && !transport.withdrawnAt;

export const isUnderWay = transport => !isFinished(transport) && !isOffer(transport);

export const stopAt = (transport, { stopId }) =>
	transport?.stops.find(({ id }) => id === stopId);

export const hasArrived = stop => stop.status !== "pending";

export const isOpen = task => task.results.length === 0;

export const openRequiredTasks = stop =>
	stop.tasks.filter(task => task.required && isOpen(task));

/** A stop stays the driver's business until Departed, even once it is done. */
export const isAtStop = stop => Boolean(stop.arrivedAt) && !stop.departedAt;

/** Where the driver is, or else the first stop that is not done. */
export const currentStop = ({ stops }) => {
	const latestArrival = stops.reduce(
		(latest, stop) => (stop.arrivedAt > latest ? stop.arrivedAt : latest),
		"",
	);
	const here = stops.findLast(stop => isAtStop(stop) && stop.arrivedAt === latestArrival);
	return here ?? stops.find(stop => stop.status !== "done");
};

/** Also a transport that is done, for as long as the driver may still be at its last stop. */
export const needsDriver = (transport, now) =>
	isUnderWay(transport) ||
	(transport.status === "done" &&
		!transport.withdrawnAt &&
		now - Date.parse(currentStop(transport)?.arrivedAt) < LONGEST_STOP_MS);

/** The first stop before this one that the driver has not been to. */
export const skippedStop = ({ stops }, stopId) => {
	const index = stops.findIndex(stop => stop.id === stopId);
	return stops.slice(0, Math.max(index, 0)).find(stop => !hasArrived(stop));
};

/**
 * The task to lead to: the next required one that is open. The signature comes last,
 * since it signs for the others.
 */
export const nextTask = stop => {
	const open = openRequiredTasks(stop);
	return open.find(task => task.kind !== "signature") ?? open[0];
};

/** "ahead", "open" or "missed" at a time in ms; nothing for a stop with no window. */
export const windowState = ({ windowFrom, windowTo }, time) => {
	if (!windowFrom && !windowTo) return undefined;
	if (time < Date.parse(windowFrom)) return "ahead";
	return time > Date.parse(windowTo) ? "missed" : "open";
};

export const unitOf = task => task.unit ?? (task.kind === "weight" ? "kg" : undefined);

export const largestAmount = task =>
	task.kind === "weight"
		? Math.floor(LIMITS.weightKg / (KG_PER_UNIT[unitOf(task).toLowerCase()] ?? 1))
		: LARGEST_QUANTITY;
