import { isDecision } from "../../../contract/vocabulary.js";

/*
 * An item is one record and the files that it brought, in one row so that they are
 * saved together or not at all:
 *
 *   {id, kind, at, payload, owner, seq, state, lastError?, fetchedAt?, files: [
 *     {id, name, fileName, mime, sizeBytes, isSignature?, state, lastError?, partUrl?}]}
 *
 * A `state` is "pending", "sent" or "failed". `fetchedAt` is set once the phone's copy
 * of the service's data holds the record. A record or file is marked `redone` once a
 * later record has taken its place, and its failure then needs no more attention. A file's
 * `partUrl` is where the service has the part of it that has arrived.
 */

export const isWholeItem = item =>
	typeof item.kind === "string" &&
	typeof item.owner === "string" &&
	Number.isInteger(item.seq) &&
	Boolean(item.payload) &&
	Array.isArray(item.files) &&
	item.files.every(file => typeof file?.name === "string");

export const recordOf = ({ id, kind, at, payload }) => ({ id, kind, at, payload });

export const isPending = part => part.state === "pending";

export const savedItemsOf = ({ items, unsavedIds }, owner) =>
	items.filter(item => item.owner === owner && !unsavedIds.includes(item.id));

const failedPart = item =>
	[item, ...item.files].find(part => part.state === "failed" && !part.redone);

export const failureOf = item => failedPart(item)?.lastError;

/** An item is delivered only once its files are too. */
export const deliveryOf = item => {
	if (failedPart(item)) return "failed";
	return [item, ...item.files].some(isPending) ? "pending" : "sent";
};

/** Marks the items whose place `later` takes: what it corrects or undoes, or decides anew. */
export const markRedone = (items, later) => {
	const { replaces, targetId = replaces, transportId, mediaIds = [] } = later.payload;
	if (!targetId && !isDecision(later)) return items;
	const isRedone = item =>
		isDecision(later)
			? isDecision(item) &&
				item.seq < later.seq &&
				item.payload.transportId === transportId
			: item.id === targetId;
	const mark = file => (mediaIds.includes(file.id) ? file : { ...file, redone: true });
	return items.map(item =>
		item.owner === later.owner && isRedone(item)
			? { ...item, redone: true, files: item.files.map(mark) }
			: item,
	);
};
