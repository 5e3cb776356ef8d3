/* Whose an entry of a stop is. `stop.driverId` is the transport's driver now. */

export const isAnothers = (stop, { driverId, takenOver }) =>
	!takenOver && Boolean(driverId && stop.driverId) && driverId !== stop.driverId;

// The phone's own records name no driver until dispatch has them.
export const makerOf = (stop, entry) => (isAnothers(stop, entry) ? entry.driverId : "");

export const isOfEarlierOffer = (stop, entry) =>
	entry.earlierOffer || isAnothers(stop, entry);

export const cameLate = entry => entry.late === "reassigned";

/** What a former driver sends late can correct or undo their own work, and no other. */
export const mayOverrule = (stop, entry, target) =>
	!cameLate(entry) || makerOf(stop, entry) === makerOf(stop, target);
