/*
 * An item is one record and the files that it brought, in one row so that they are
 * saved together or not at all:
 *
 *   {id, kind, at, payload, owner, seq, state, lastError?, fetchedAt?, files: [
 *     {id, name, fileName, mime, sizeBytes, isSignature?, state, lastError?}]}
 *
 * A `state` is "pending", "sent" or "failed". `fetchedAt` is set once the phone's copy
 * of the service's data holds the record.
 */

export const isWholeItem = item =>
	typeof item.kind === "string" &&
	typeof item.owner === "string" &&
	Number.isInteger(item.seq) &&
	Boolean(item.payload) &&
	Array.isArray(item.files) &&
	item.files.every(file => typeof file?.name === "string");

export const recordOf = ({ id, kind, at, payload }) => ({ id, kind, at, payload });

/** An item is delivered only once its files are too. */
export const deliveryOf = item => {
	const parts = [item, ...item.files];
	if (parts.some(part => part.state === "failed")) return "failed";
	return parts.some(part => part.state === "pending") ? "pending" : "sent";
};

export const failureOf = item =>
	[item, ...item.files].find(part => part.state === "failed")?.lastError;
