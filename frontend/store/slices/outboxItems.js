import { fileIdsIn, isDecision } from "../../../contract/vocabulary.js";

/*
 * An item is one record and the files that it brought, in one row so that they are
 * saved together or not at all:
 *
 *   {id, kind, at, payload, owner, seq, state, lastError?, fetchedAt?, files: [
 *     {id, name, fileName, mime, sizeBytes, isSignature?, state, lastError?, partUrl?}]}
 *
 * A `state` is "pending", "sent" or "failed". `fetchedAt` is set once the phone's copy
 * of the service's data holds the record. A record or file is marked `redone` once a
 * later record has taken its place, and `setAside` once the driver has given it up; its
 * failure then needs no more attention. A file's `partUrl` is where the service has the
 * part of it that has arrived.
 */

export const isWholeItem = item =>
	typeof item.kind === "string" &&
	typeof item.owner === "string" &&
	Number.isInteger(item.seq) &&
	Boolean(item.payload) &&
	Array.isArray(item.files) &&
	item.files.every(file => typeof file?.name === "string");

export const recordOf = ({ id, kind, at, payload }) => ({ id, kind, at, payload });

export const namesIn = holders =>
	holders.flatMap(({ files }) => files.map(file => file.name));

export const isPending = part => part.state === "pending";

export const savedItemsOf = ({ items, unsavedIds }, owner) =>
	items.filter(item => item.owner === owner && !unsavedIds.includes(item.id));

/** In the order in which they need the driver's attention. */
const DELIVERIES = ["failed", "pending", "aside", "sent"];

export const worseDelivery = (a, b) => DELIVERIES.find(one => one === a || one === b);

/** Of a record alone, a file or a row of positions. */
export const deliveryOfPart = ({ state, redone, setAside }) => {
	if (state !== "failed") return state;
	if (redone) return "sent";
	return setAside ? "aside" : "failed";
};

/** An item is delivered only once its files are too. */
export const deliveryOf = item =>
	item.files.map(deliveryOfPart).reduce(worseDelivery, deliveryOfPart(item));

export const failureOf = item =>
	[item, ...item.files].find(part => deliveryOfPart(part) === deliveryOf(item))
		?.lastError;

/** Marks what `later` takes the place of: what it corrects, undoes or decides anew, and the files that it drops. */
export const markRedone = (items, later) => {
	const { replaces, targetId = replaces, transportId } = later.payload;
	if (!targetId && !isDecision(later)) return items;
	const isRedone = item =>
		item.owner === later.owner &&
		(isDecision(later)
			? isDecision(item) &&
				item.seq < later.seq &&
				item.payload.transportId === transportId
			: item.id === targetId);
	// A correction carries files over, and they stay in the item that brought them.
	const shown = items
		.filter(isRedone)
		.flatMap(({ payload, files }) => [
			...fileIdsIn(payload),
			...files.map(file => file.id),
		]);
	const kept = fileIdsIn(later.payload);
	const isDropped = ({ id }) => shown.includes(id) && !kept.includes(id);
	const mark = file => (isDropped(file) ? { ...file, redone: true } : file);
	return items.map(item => {
		if (isRedone(item)) return { ...item, redone: true, files: item.files.map(mark) };
		return item.files.some(isDropped) ? { ...item, files: item.files.map(mark) } : item;
	});
};
