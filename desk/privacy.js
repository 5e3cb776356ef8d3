const PRIVATE = new Set(["lat", "lon", "accuracyM", "stationName", "receiptMediaId"]);

const withoutPrivate = entry =>
	Object.fromEntries(Object.entries(entry).filter(([field]) => !PRIVATE.has(field)));

/** A vehicle's entries go to whoever drives it, without other drivers' places and files. */
export const asSeenBy = ({ store }, driverId, list, entry) => {
	if (list !== "refuels" && list !== "couplings") return entry;
	const seen = part =>
		store.ownerOfRecord(part.id) === driverId ? part : withoutPrivate(part);
	const { uncoupling } = entry;
	return { ...seen(entry), ...(uncoupling && { uncoupling: seen(uncoupling) }) };
};
