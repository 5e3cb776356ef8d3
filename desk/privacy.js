import { omit } from "es-toolkit";

const PRIVATE = ["lat", "lon", "accuracyM", "stationName", "receiptMediaId"];

export const isAnothersReading = (driverId, list, entry) =>
	list === "tachoSnapshots" && (entry.driverId ?? driverId) !== driverId;

/** A vehicle's entries go to whoever drives it, without other drivers' places and files. */
export const asSeenBy = ({ store }, driverId, list, entry) => {
	if (list !== "refuels" && list !== "couplings") return entry;
	const seen = part =>
		store.findRecord(part.id)?.driverId === driverId ? part : omit(part, PRIVATE);
	const { uncoupling } = entry;
	return { ...seen(entry), ...(uncoupling && { uncoupling: seen(uncoupling) }) };
};
