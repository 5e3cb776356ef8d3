import { isRefusal } from "../../../contract/apiError.js";
import { isPending, savedRecordsOf } from "../../store/slices/outboxRecords.js";
import { outboxActions } from "../../store/slices/outboxSlice.js";

// A try that is over so soon has found no signal, and cost none.
const FAILS_AT_ONCE_MS = 1000;

export const waitingFiles = (outbox, owner) =>
	savedRecordsOf(outbox, owner).flatMap(record =>
		record.files.filter(isPending).map(file => ({ ...file, record })),
	);

/**
 * The file's form part, or nothing once it has been failed for being gone or cut short. To
 * the network layer, a missing file looks the same as no signal.
 */
export const openFile = async ({ files, dispatch }, { id, name, record, ...file }) => {
	const part = (await files.exists(name)) && (await files.formPart(name, file));
	const isEmptyPicture = file.sizeBytes === 0 && file.mime?.startsWith("image/");
	if (part && part.size === file.sizeBytes && !isEmptyPicture) return part;
	const error = part
		? "The file was damaged on this phone, as by a power cut. Take it again."
		: "The file is no longer on this phone.";
	dispatch(outboxActions.fileAnswered({ recordId: record.id, fileId: id, error }));
	return undefined;
};

export const fileLane = (parts, { signatures }) => {
	const { dispatch, getOutbox, commit, clock, way } = parts;
	const getUploadUrl = () => (way.goesWhole ? undefined : parts.getUploadUrl());

	const send = async ([waiting], { link, size, onMoved }) => {
		const { id, sizeBytes, wasSent, record } = waiting;
		const which = { recordId: record.id, fileId: id };
		const [uploadUrl, learnFrom] = [getUploadUrl(), way.startTry(id)];
		let { partUrl } = waiting;
		let piece;
		const startedAt = clock.now();

		const onPartUrl = url => {
			if (url === partUrl) return;
			partUrl = url;
			dispatch(outboxActions.uploadBegun({ ...which, partUrl }));
			// If this write is lost, a kill costs the bytes sent so far and nothing else.
			commit().catch(() => {});
		};

		const pieceAt = offset => {
			const percent = Math.floor((100 * offset) / sizeBytes);
			if (percent > 0 && percent !== getOutbox().percentSent[id])
				dispatch(outboxActions.uploadProgressed({ fileId: id, percent }));
			if (piece) way.pieceAnswered(piece, offset);
			else way.resumed(id, offset);
			if (offset > piece?.offset) onMoved();
			// A creation that is cut leaves no address to resume at.
			const isKeptIfCut = Boolean(partUrl) && way.keepsCutPieces;
			const bytes = Math.min(size(sizeBytes - offset, isKeptIfCut), way.largestPiece);
			piece = { offset, bytes, isPatch: Boolean(partUrl) };
			return bytes;
		};

		try {
			const file = await openFile(parts, waiting);
			if (!file) return {};
			// Quick tries on a link that is down must not each read and encode a photo.
			const startsWithBytes =
				way.startsWithBytes && (!link.isLooking() || waiting.isSignature);
			const resume = { partUrl, startsWithBytes, pieceAt, onPartUrl };
			const owner = { ownerType: record.kind, ownerId: record.id };
			await link.uploadMedia({
				id,
				...owner,
				file,
				sizeBytes,
				wasSent,
				uploadUrl,
				resume,
			});
			dispatch(outboxActions.fileAnswered(which));
			return {};
		} catch (failure) {
			if (parts.getUploadUrl() && learnFrom(failure, piece, () => link.sendRecords([])))
				return { failure: Object.assign(failure, { retryInMs: 1 }) };
			const wasCutOff = !uploadUrl && clock.now() - startedAt > FAILS_AT_ONCE_MS;
			if (!isRefusal(failure))
				return { later: new Map([[id, failure.message]]), failure, wasCutOff };
			dispatch(outboxActions.fileAnswered({ ...which, error: failure.message }));
			return {};
		}
	};

	return {
		waiting: (outbox, owner) =>
			waitingFiles(outbox, owner).filter(
				file => Boolean(file.isSignature) === signatures,
			),
		// Android opens five connections to a host, and one stays free for records.
		atOnce: 4,
		leastBytes: ({ sizeBytes }) => (getUploadUrl() ? 0 : sizeBytes),
		take: files => files.slice(0, 1),
		send,
	};
};
