import { fileIdsIn, isDecision } from "../../../contract/vocabulary.js";

/*
 * A record and the files that it brought share a row of the table `items`, so that they
 * are saved together or not at all:
 *
 *   {id, kind, at, payload, owner, seq, state, lastError?, fetchedAt?, files: [
 *     {id, name, fileName, mime, sizeBytes, isSignature?, state, lastError?, partUrl?}]}
 *
 * A `state` is "pending", "sent" or "failed". `fetchedAt` is set once the phone's copy
 * of the service's data holds the record. A record or file is marked `redone` once a
 * later record has taken its place, and `setAside` once the driver has given it up; its
 * failure then needs no more attention. A file's `partUrl` is where the service has the
 * part of it that has arrived, and `wasSent` says that the service once had all of it.
 * `keptWords` is what a record was called when its driver's plans left the phone.
 * `wasResent` says that it went again because dispatch might have lost it, and `wasRetried`
 * that it was refused and has had its one more try.
 */

export const onTheWire = ({ id, kind, at, payload }) => ({ id, kind, at, payload });

export const namesIn = holders =>
	holders.flatMap(({ files }) => files.map(file => file.name));

export const isPending = part => part.state === "pending";

export const savedRecordsOf = ({ items, unsavedIds }, owner) =>
	items.filter(record => record.owner === owner && !unsavedIds.includes(record.id));

/** In the order in which they need the driver's attention. */
const SYNC_STATES = ["failed", "pending", "aside", "sent"];

export const worseSyncState = (a, b) => SYNC_STATES.find(one => one === a || one === b);

/** Of a record alone, a file or a row of positions. */
export const syncStateOfPart = ({ state, redone, setAside }) => {
	if (state !== "failed") return state;
	if (redone) return "sent";
	return setAside ? "aside" : "failed";
};

/** A record is sent only once its files are too. */
export const syncStateOf = record =>
	record.files.map(syncStateOfPart).reduce(worseSyncState, syncStateOfPart(record));

export const failureOf = record =>
	[record, ...record.files].find(part => syncStateOfPart(part) === syncStateOf(record))
		?.lastError;

/** Marks what `later` takes the place of: what it corrects, undoes or decides anew, and the files that it drops. */
export const markRedone = (items, later) => {
	const { replaces, targetId = replaces, transportId } = later.payload;
	if (!targetId && !isDecision(later)) return items;
	const isRedone = record =>
		record.owner === later.owner &&
		(isDecision(later)
			? isDecision(record) &&
				record.seq < later.seq &&
				record.payload.transportId === transportId
			: record.id === targetId);
	// A correction carries files over, and they stay in the record that brought them.
	const shown = items
		.filter(isRedone)
		.flatMap(({ payload, files }) => [
			...fileIdsIn(payload),
			...files.map(file => file.id),
		]);
	const kept = fileIdsIn(later.payload);
	const isDropped = ({ id }) => shown.includes(id) && !kept.includes(id);
	const mark = file => (isDropped(file) ? { ...file, redone: true } : file);
	return items.map(record => {
		if (isRedone(record))
			return { ...record, redone: true, files: record.files.map(mark) };
		return record.files.some(isDropped)
			? { ...record, files: record.files.map(mark) }
			: record;
	});
};
