import { LIMITS } from "../contract/limits.js";
import { ofDriver, OFFICE } from "./audiences.js";
import { Refusal, tooLarge } from "./refusal.js";
import { recordsOfTransport } from "./transportViews.js";

const findFile = ({ store }, id) => store.get(OFFICE, "files", id);
const noSuchFile = id => new Refusal(404, `There is no file "${id}".`);

export const describeFile = ({ id, name, mime, sizeBytes }) => ({
	id,
	name,
	mime,
	sizeBytes,
	remoteUrl: `media/${id}`,
});

/** Leaves out the files that have not arrived yet. */
export const describeFiles = (desk, ids) =>
	[...new Set(ids)].flatMap(id => findFile(desk, id) ?? []).map(describeFile);

export const findOwnFile = (desk, id, driverId) => {
	const file = findFile(desk, id);
	return file?.driverId === driverId ? file : undefined;
};

/** Refuses a file that would not be taken. An upload in pieces asks before its first byte. */
export const admitFile = (desk, file) => {
	if (file.sizeBytes > LIMITS.fileBytes) throw tooLarge("A file", LIMITS.fileBytes);
	const known = findFile(desk, file.id);
	if (known && known.driverId !== file.driverId) {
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

export const shareFile = (desk, driverId, id) => {
	const file = findFile(desk, id);
	if (!file) throw noSuchFile(id);
	desk.store.put(OFFICE, `sharedWith:${driverId}`, id, true);
	return describeFile(file);
};

// Only the uploader's own record counts, so naming a file's id gives no access to it.
const isOnTransportOf = (desk, driverId, file) =>
	desk.store
		.list(ofDriver(driverId), "transports")
		.filter(transport => !transport.withdrawnAt)
		.flatMap(transport => recordsOfTransport(desk, transport.id))
		.some(
			({ driverId: madeBy, payload }) =>
				madeBy === file.driverId && payload.mediaIds?.includes(file.id),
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
