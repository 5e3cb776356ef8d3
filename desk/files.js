import { pick, uniqBy } from "es-toolkit";
import { LIMITS } from "../contract/limits.js";
import { fileIdsIn } from "../contract/vocabulary.js";
import { OFFICE } from "./audiences.js";
import { Refusal, tooLarge } from "./refusal.js";
import { findOffer } from "./transportViews.js";

const findFile = ({ store }, id) => store.get(OFFICE, "files", id);
const noSuchFile = id => new Refusal(404, `There is no file "${id}".`);

// Whose records name a file, as `{driverId, transportId}`, the earliest first.
const usesOf = ({ store }, id) => store.get(OFFICE, "fileUses", id) ?? [];

export const describeFile = file => ({
	...pick(file, ["id", "name", "mime", "sizeBytes"]),
	remoteUrl: `media/${file.id}`,
});

/**
 * The files that `records` name, as far as they have arrived. A driver's record shows
 * only that driver's own files. The dispatcher's has no `driverId`, and shows any.
 */
export const describeFiles = (desk, records) => {
	const files = records.flatMap(({ driverId, payload }) =>
		fileIdsIn(payload)
			.flatMap(id => findFile(desk, id) ?? [])
			.filter(file => !driverId || file.driverId === driverId),
	);
	return uniqBy(files, ({ id }) => id).map(describeFile);
};

/** A record may come before its files, and from then on their ids are its driver's. */
export const noteFileUses = (desk, { driverId, payload }) => {
	const { transportId } = payload;
	for (const id of fileIdsIn(payload)) {
		const uses = usesOf(desk, id);
		if (uses.some(use => use.driverId === driverId && use.transportId === transportId))
			continue;
		desk.store.put(OFFICE, "fileUses", id, [...uses, { driverId, transportId }]);
	}
};

/** Refuses a file that could not be kept, so that its bytes need not be sent first. */
export const admitFile = (desk, { id, driverId, sizeBytes }) => {
	if (sizeBytes > LIMITS.fileBytes) throw tooLarge("A file", LIMITS.fileBytes);
	const owner = findFile(desk, id) ?? usesOf(desk, id)[0];
	if (owner && owner.driverId !== driverId) {
		throw new Refusal(409, "Someone else's file has this id.");
	}
};

/**
 * Notes a file whose bytes are stored, and answers the file that has its id from now
 * on: the first one stays. A dispatcher's file has no `driverId`.
 */
export const addFile = (desk, file) => {
	admitFile(desk, file);
	const known = findFile(desk, file.id);
	if (!known) desk.store.put(OFFICE, "files", file.id, file);
	return { file: known ?? file, isNew: !known };
};

export const findOwnFile = (desk, id, driverId) => {
	const file = findFile(desk, id);
	return file?.driverId === driverId ? file : undefined;
};

export const shareFile = (desk, driverId, id) => {
	const file = findFile(desk, id);
	if (!file) throw noSuchFile(id);
	desk.store.put(OFFICE, `sharedWith:${driverId}`, id, true);
	return describeFile(file);
};

const hasTransport = (desk, driverId, id) => {
	const offer = id && findOffer(desk, id);
	return offer?.driverId === driverId && !offer.withdrawnAt;
};

// Only the uploader's own record counts, so naming a file's id gives no access to it.
const isOnTransportOf = (desk, driverId, file) =>
	usesOf(desk, file.id).some(
		use =>
			use.driverId === file.driverId && hasTransport(desk, driverId, use.transportId),
	);

const maySee = (desk, driverId, file) =>
	file.driverId === driverId ||
	desk.store.get(OFFICE, `sharedWith:${driverId}`, file.id) ||
	isOnTransportOf(desk, driverId, file);

/** With no `driverId`, it is the dispatcher who asks. */
export const getFile = (desk, id, driverId) => {
	const file = findFile(desk, id);
	if (!file || (driverId && !maySee(desk, driverId, file))) throw noSuchFile(id);
	return file;
};
